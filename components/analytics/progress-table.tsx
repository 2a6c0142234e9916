import type { ReactElement } from "react";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { DataTable } from "@/components/ui/data-table";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Section } from "@/components/ui/section";
import { useStudyContext } from "@/hooks/use-study-context";
import { isExamLocked } from "@/lib/catalog/catalog";
import { formatCorrectPercent } from "@/lib/i18n/format";
import { openPremium } from "@/lib/navigation";
import { summarizeProgress } from "@/lib/study/progress-summary";

export function ProgressTable(): ReactElement {
  const { t } = useTranslation();
  const context = useStudyContext();
  const rows = context.catalog.exams.map((exam) => {
    const summary = summarizeProgress(context, `exam:${exam.id}`);
    return {
      header: t("scope.exam", { id: exam.id }),
      ...(isExamLocked(exam, context.isPremium) && {
        icon: "lock-closed" as const,
        caption: t("analytics.locked"),
      }),
      cells: [
        `${summary.answered}/${summary.total}`,
        formatCorrectPercent(summary),
        String(summary.review),
      ],
    };
  });
  return (
    <Section title={t("analytics.byExam")}>
      <DataTable
        label={t("analytics.byExam")}
        columns={[
          t("analytics.exam"),
          t("analytics.answered"),
          t("analytics.correctRate"),
          t("home.review"),
        ]}
        rows={rows}
      />
      <ListGroup>
        <ListRow
          icon={context.isPremium ? "list" : "lock-closed"}
          title={t("analytics.bySubtopic")}
          caption={t(context.isPremium ? "analytics.bySubtopicCaption" : "premium.title")}
          onPress={context.isPremium ? () => router.navigate("/subtopics") : openPremium}
        />
      </ListGroup>
    </Section>
  );
}
