import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { SplitRow } from "@/components/ui/split-row";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { shiftDay } from "@/lib/study/calendar";
import { updateSettings } from "@/store/slices/settingsSlice";
import type { DayKey } from "@/types/progress";
import { DateField } from "./date-field";

const SUGGESTED_DAYS_AHEAD = 30;

export function TargetDateSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector((state) => state.progress.today);
  const targetDay = useAppSelector((state) => state.settings.targetDay);

  function setTargetDay(day: DayKey | null): void {
    dispatch(updateSettings({ targetDay: day }));
  }

  return (
    <Section title={t("target.date")}>
      {targetDay ? (
        <SplitRow>
          <DateField
            label={t("target.date")}
            day={targetDay}
            minDay={today}
            onChange={setTargetDay}
          />
          <Button
            isCompact
            variant="plain"
            label={t("target.removeDate")}
            onPress={() => setTargetDay(null)}
          />
        </SplitRow>
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon="calendar-outline"
          label={t("target.addDate")}
          onPress={() => setTargetDay(shiftDay(today, SUGGESTED_DAYS_AHEAD))}
        />
      )}
      {targetDay && targetDay < today && (
        <Notice tone="warning" message={t("target.datePassed")} />
      )}
    </Section>
  );
}
