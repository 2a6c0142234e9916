import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui/chip-group";
import { Section } from "@/components/ui/section";
import { SESSION_FILTERS, SESSION_LENGTHS, STREAK_MINIMUMS } from "@/constants/study";
import { useAppDispatch, useAppSelector } from "@/hooks/redux";
import { updatePracticeOptions } from "@/store/slices/practiceOptionsSlice";
import type { PracticeOptions } from "@/store/slices/practiceOptionsSlice";
import type { PracticeMode } from "@/types/progress";

export function PracticeOptionChips({ mode }: { mode: PracticeMode }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const options = useAppSelector((state) => state.practiceOptions[mode]);

  function updateOptions(changes: Partial<PracticeOptions>): void {
    dispatch(updatePracticeOptions({ mode, changes }));
  }

  return (
    <>
      <Section title={t("practice.filter")}>
        <ChipGroup
          label={t("practice.filter")}
          options={SESSION_FILTERS.map((value) => ({
            value,
            label: t(`filter.${value}`, { min: options.streakMin }),
          }))}
          selected={options.filter}
          onSelect={(filter) => updateOptions({ filter })}
        />
      </Section>
      {options.filter === "streak" && (
        <Section title={t("practice.streakMinimum")}>
          <ChipGroup
            label={t("practice.streakMinimum")}
            options={STREAK_MINIMUMS.map((value) => ({ value, label: `≥ ${value}` }))}
            selected={options.streakMin}
            onSelect={(streakMin) => updateOptions({ streakMin })}
          />
        </Section>
      )}
      <Section title={t("practice.length")}>
        <ChipGroup
          label={t("practice.length")}
          options={SESSION_LENGTHS.map((value) => ({
            value,
            label: value === "all" ? t("practice.lengthAll") : String(value),
          }))}
          selected={options.length}
          onSelect={(length) => updateOptions({ length })}
        />
      </Section>
    </>
  );
}
