import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExamChips } from "@/components/practice/exam-chips";
import { TargetDateSection } from "@/components/settings/target-date-section";
import { Button } from "@/components/ui/button";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/screen";
import { StackHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { navigateBack } from "@/lib/navigation";
import { updateSettings } from "@/store/slices/settingsSlice";

export default function TargetScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const targetExamId = useAppSelector((state) => state.settings.targetExamId);
  return (
    <Screen>
      <StackHeader title={t("target.title")} />
      <ScreenBody>
        <Text tone="muted-foreground">{t("target.explanation")}</Text>
        <Section title={t("analytics.exam")}>
          <ExamChips
            selectedId={targetExamId}
            onSelect={(examId) =>
              dispatch(
                updateSettings({ targetExamId: examId, isTargetOfferDismissed: true }),
              )
            }
          />
        </Section>
        {targetExamId && (
          <>
            <TargetDateSection />
            <Button
              isCompact
              variant="neutral"
              label={t("target.clear")}
              onPress={() =>
                dispatch(updateSettings({ targetExamId: null, targetDay: null }))
              }
            />
          </>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button label={t("common.done")} onPress={navigateBack} />
      </ScreenFooter>
    </Screen>
  );
}
