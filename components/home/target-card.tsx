import type { ReactElement } from "react";
import { View } from "react-native";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Text } from "@/components/ui/text";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { useStudyContext } from "@/hooks/use-study-context";
import { findTargetExam } from "@/lib/study/context";
import { getStudyPace } from "@/lib/study/study-pace";
import type { StudyPace } from "@/lib/study/study-pace";
import { updateSettings } from "@/store/slices/settingsSlice";

function openTargetSettings(): void {
  router.navigate("/target");
}

function TargetOffer(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Card>
      <Text tone="muted-foreground">{t("target.offer")}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="secondary"
          label={t("target.set")}
          onPress={openTargetSettings}
        />
        <Button
          isCompact
          variant="plain"
          label={t("target.dismiss")}
          onPress={() => dispatch(updateSettings({ isTargetOfferDismissed: true }))}
        />
      </View>
    </Card>
  );
}

function PaceRow({
  examId,
  pace: { daysLeft, newQuestionsPerDay },
}: {
  examId: string;
  pace: StudyPace;
}): ReactElement {
  const { t } = useTranslation();

  function getTexts(): { title: string; caption: string } {
    if (daysLeft < 0)
      return {
        title: t("target.passed", { id: examId }),
        caption: t("target.passedCaption"),
      };
    if (daysLeft === 0)
      return {
        title: t("target.today", { id: examId }),
        caption: t("target.todayCaption"),
      };
    return {
      title: t("target.daysLeft", { id: examId, count: daysLeft }),
      caption:
        newQuestionsPerDay > 0
          ? t("target.pace", { count: newQuestionsPerDay })
          : t("target.allSeen"),
    };
  }

  return (
    <ListGroup>
      <ListRow icon="calendar" {...getTexts()} onPress={openTargetSettings} />
    </ListGroup>
  );
}

export function TargetCard(): ReactElement | null {
  const context = useStudyContext();
  const targetDay = useAppSelector((state) => state.settings.targetDay);
  const isOfferDismissed = useAppSelector(
    (state) => state.settings.isTargetOfferDismissed,
  );
  const exam = findTargetExam(context);
  if (exam && targetDay)
    return <PaceRow examId={exam.id} pace={getStudyPace(context, exam.id, targetDay)} />;
  return exam || isOfferDismissed ? null : <TargetOffer />;
}
