import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentBar } from "@/components/ui/segment-bar";
import { SplitRow } from "@/components/ui/split-row";
import { Caption } from "@/components/ui/text";
import { useStudyContext } from "@/hooks/use-study-context";
import { formatCorrectPercent } from "@/lib/i18n/format";
import { summarizeProgress } from "@/lib/study/progress-summary";
import type { QuestionKind } from "@/types/content";
import type { ScopeEntry } from "@/types/progress";

export function ScopeProgress({
  entry,
  kind,
}: {
  entry: ScopeEntry;
  kind?: QuestionKind;
}): ReactElement {
  const { t } = useTranslation();
  const summary = summarizeProgress(useStudyContext(), entry, kind);
  const { total, answered, correct } = summary;
  return (
    <>
      <SegmentBar
        segments={[
          { color: "primary", count: correct },
          { color: "destructive", count: answered - correct },
          { color: "border", count: total - answered },
        ]}
      />
      <SplitRow>
        <Caption>{t("practice.answered", { answered, total })}</Caption>
        <Caption>
          {t("practice.correctRate", { percent: formatCorrectPercent(summary) })}
        </Caption>
      </SplitRow>
    </>
  );
}
