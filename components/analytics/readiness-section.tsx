import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { ExamChips } from "@/components/practice/exam-chips";
import { Card } from "@/components/ui/card";
import { ListGroup } from "@/components/ui/list";
import { Pill } from "@/components/ui/pill";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { SplitRow } from "@/components/ui/split-row";
import { Caption, Text } from "@/components/ui/text";
import { READY_RECALL } from "@/constants/study";
import { useChosenExam } from "@/hooks/use-chosen-exam";
import { useStudyContext } from "@/hooks/use-study-context";
import { formatRecall } from "@/lib/i18n/format";
import { summarizeProgress } from "@/lib/study/progress-summary";
import { getExamReadiness } from "@/lib/study/readiness";
import type { QuestionKind } from "@/types/content";
import { ObjectiveRow } from "./objective-row";

function RecallMeter({
  kind,
  recall,
}: {
  kind: QuestionKind;
  recall: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <SplitRow>
        <Text className="font-semibold">{`${t(`kind.${kind}`)} ${formatRecall(recall)}`}</Text>
        <Caption>
          {t("readiness.readyAt", { percent: formatRecall(READY_RECALL[kind]) })}
        </Caption>
      </SplitRow>
      <ProgressBar fraction={recall} marker={READY_RECALL[kind]} />
    </View>
  );
}

/** Readiness and priorities, for one exam at a time. */
export function ReadinessSection(): ReactElement {
  const { t } = useTranslation();
  const context = useStudyContext();
  const [examId, selectExam] = useChosenExam();
  const { recall, isReady, priorities } = getExamReadiness(context, examId);
  return (
    <>
      <Section title={t("readiness.title")}>
        <ExamChips selectedId={examId} onSelect={selectExam} />
        <Card>
          <SplitRow>
            <Text variant="cardTitle">{t("scope.exam", { id: examId })}</Text>
            {isReady ? (
              <Pill icon="checkmark-circle" label={t("readiness.ready")} />
            ) : (
              <Pill tone="warning" label={t("readiness.notReady")} />
            )}
          </SplitRow>
          <RecallMeter kind="choice" recall={recall.choice} />
          <RecallMeter kind="command" recall={recall.command} />
          <Text>
            {t("readiness.coverage", { ...summarizeProgress(context, `exam:${examId}`) })}
          </Text>
          <Caption>{t("readiness.method")}</Caption>
        </Card>
      </Section>
      {priorities.length > 0 && (
        <Section title={t("readiness.priorities")}>
          <ListGroup>
            {priorities.map((objective) => (
              <ObjectiveRow
                key={objective.subtopic.id}
                objective={objective}
                caption={t(`readiness.gain.${objective.weakerKind}`, {
                  points: objective.pointsToGain.toFixed(1),
                })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
