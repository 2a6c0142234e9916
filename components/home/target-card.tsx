import type { ReactElement } from "react";
import { View } from "react-native";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListGroup, ListRow } from "@/components/ui/list";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Caption, Text } from "@/components/ui/text";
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

interface TargetCardProps {
  /** Null when nothing is unanswered. */
  onStartNew: (() => void) | null;
}

function PaceRow({
  examId,
  pace,
  onStartNew,
}: TargetCardProps & { examId: string; pace: StudyPace }): ReactElement {
  const { t } = useTranslation();
  const { daysLeft, newQuestionsPerDay, newQuestionsToday } = pace;
  if (daysLeft <= 0) {
    const state = daysLeft === 0 ? "today" : "passed";
    return (
      <ListRow
        icon="calendar"
        title={t(`target.${state}`, { id: examId })}
        caption={t(`target.${state}Caption`)}
        onPress={openTargetSettings}
      />
    );
  }
  const title = t("target.daysLeft", { id: examId, count: daysLeft });
  if (newQuestionsPerDay === 0 || !onStartNew)
    return <ListRow icon="calendar" title={title} caption={t("target.allSeen")} />;
  return (
    <ListRow
      icon="calendar"
      title={title}
      caption={t("target.pace", { count: newQuestionsPerDay })}
      onPress={onStartNew}
    >
      <View className="gap-1 pt-1">
        <ProgressBar fraction={newQuestionsToday / newQuestionsPerDay} />
        <Caption>
          {t("target.newToday", { done: newQuestionsToday, total: newQuestionsPerDay })}
        </Caption>
      </View>
    </ListRow>
  );
}

export function TargetCard({ onStartNew }: TargetCardProps): ReactElement | null {
  const context = useStudyContext();
  const targetDay = useAppSelector((state) => state.settings.targetDay);
  const isOfferDismissed = useAppSelector(
    (state) => state.settings.isTargetOfferDismissed,
  );
  const exam = findTargetExam(context);
  if (exam && targetDay) {
    return (
      <ListGroup>
        <PaceRow
          examId={exam.id}
          pace={getStudyPace(context, exam.id, targetDay)}
          onStartNew={onStartNew}
        />
      </ListGroup>
    );
  }
  return exam || isOfferDismissed ? null : <TargetOffer />;
}
