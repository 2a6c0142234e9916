import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui/chip-group";
import { useAppSelector } from "@/hooks/redux";
import { isExamLocked } from "@/lib/catalog/catalog";
import { openPremium } from "@/lib/navigation";

interface ExamChipsProps {
  selectedId: string | null;
  onSelect(examId: string): void;
}

/** A locked exam opens Premium instead of being selected. */
export function ExamChips({ selectedId, onSelect }: ExamChipsProps): ReactElement {
  const { t } = useTranslation();
  const exams = useAppSelector((state) => state.catalog.exams);
  const isPremium = useAppSelector((state) => state.settings.isPremium);
  const lockedIds = exams
    .filter((exam) => isExamLocked(exam, isPremium))
    .map(({ id }) => id);
  return (
    <ChipGroup<string>
      label={t("analytics.exam")}
      options={exams.map(({ id }) => ({
        value: id,
        label: id,
        accessibleLabel: t(lockedIds.includes(id) ? "scope.lockedExam" : "scope.exam", {
          id,
        }),
        icon: lockedIds.includes(id) ? "lock-closed" : undefined,
      }))}
      selected={selectedId ?? ""}
      onSelect={(id) => (lockedIds.includes(id) ? openPremium() : onSelect(id))}
    />
  );
}
