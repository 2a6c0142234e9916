import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ObjectiveRow } from "@/components/analytics/objective-row";
import { LockedScreen } from "@/components/app/fault-screens";
import { ExamChips } from "@/components/practice/exam-chips";
import { ScopeProgress } from "@/components/practice/scope-progress";
import { ListGroup } from "@/components/ui/list";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { StackHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { useStudyContext } from "@/hooks/use-study-context";
import { groupBy } from "@/lib/group-by";
import { formatRecall } from "@/lib/i18n/format";
import { chooseExam } from "@/lib/study/context";
import { summarizeProgress } from "@/lib/study/progress-summary";
import { getExamReadiness } from "@/lib/study/readiness";

export default function SubtopicAnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useStudyContext();
  const [preferredExamId, setPreferredExamId] = useState<string>();
  if (!context.isPremium) return <LockedScreen />;

  const examId = chooseExam(context, preferredExamId).id;
  const objectivesByTopicId = groupBy(
    getExamReadiness(context, examId).objectives,
    ({ subtopic }) => subtopic.topicId,
  );
  return (
    <Screen>
      <StackHeader title={t("analytics.bySubtopic")} />
      <ScreenBody>
        <ExamChips selectedId={examId} onSelect={setPreferredExamId} />
        {[...objectivesByTopicId].map(([topicId, objectives]) => (
          <Section key={topicId} title={t("scope.topic", { id: topicId })}>
            <ListGroup>
              {objectives.map((objective) => {
                const entry = `subtopic:${objective.subtopic.id}` as const;
                const caption = t("analytics.subtopicCaption", {
                  choice: formatRecall(objective.recall.choice),
                  typed: formatRecall(objective.recall.command),
                  review: summarizeProgress(context, entry).review,
                });
                return (
                  <ObjectiveRow key={entry} objective={objective} caption={caption}>
                    <ScopeProgress entry={entry} />
                  </ObjectiveRow>
                );
              })}
            </ListGroup>
          </Section>
        ))}
      </ScreenBody>
    </Screen>
  );
}
