import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { ScopeProgress } from "@/components/practice/scope-progress";
import { Pill } from "@/components/ui/pill";
import { READY_RECALL } from "@/constants/study";
import { useStudyContext } from "@/hooks/use-study-context";
import { formatRecall } from "@/lib/i18n/format";
import { summarizeProgress } from "@/lib/study/progress-summary";
import type { ObjectiveReadiness } from "@/lib/study/readiness";
import { ObjectiveRow } from "./objective-row";

export function SubtopicRow({
  objective,
}: {
  objective: ObjectiveReadiness;
}): ReactElement {
  const { t } = useTranslation();
  const entry = `subtopic:${objective.subtopic.id}` as const;
  const { answered, review } = summarizeProgress(useStudyContext(), entry);
  const belowMarkTone = answered > 0 ? "warning" : "muted-foreground";
  return (
    <ObjectiveRow
      objective={objective}
      caption={t("analytics.subtopicCaption", {
        weight: objective.subtopic.weight,
        review,
      })}
    >
      <View className="flex-row flex-wrap gap-1.5 py-1">
        {(["choice", "command"] as const).map((kind) => (
          <Pill
            key={kind}
            label={`${t(`kind.${kind}`)} ${formatRecall(objective.recall[kind])}`}
            tone={
              objective.recall[kind] >= READY_RECALL[kind] ? "primary" : belowMarkTone
            }
          />
        ))}
      </View>
      <ScopeProgress entry={entry} />
    </ObjectiveRow>
  );
}
