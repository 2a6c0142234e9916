import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SubtopicRow } from "@/components/analytics/subtopic-row";
import { LockedScreen } from "@/components/app/fault-screens";
import { ExamChips } from "@/components/practice/exam-chips";
import { ListGroup } from "@/components/ui/list";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { StackHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { Caption } from "@/components/ui/text";
import { useChosenExam } from "@/hooks/use-chosen-exam";
import { useStudyContext } from "@/hooks/use-study-context";
import { groupBy } from "@/lib/group-by";
import { getExamReadiness } from "@/lib/study/readiness";

export default function SubtopicAnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useStudyContext();
  const [examId, selectExam] = useChosenExam();
  if (!context.isPremium) return <LockedScreen />;

  const objectivesByTopicId = groupBy(
    getExamReadiness(context, examId).objectives,
    ({ subtopic }) => subtopic.topicId,
  );
  return (
    <Screen>
      <StackHeader title={t("analytics.bySubtopic")} />
      <ScreenBody>
        <ExamChips selectedId={examId} onSelect={selectExam} />
        <Caption>{t("analytics.subtopicHint")}</Caption>
        {[...objectivesByTopicId].map(([topicId, objectives]) => (
          <Section key={topicId} title={t("scope.topic", { id: topicId })}>
            <ListGroup>
              {objectives.map((objective) => (
                <SubtopicRow key={objective.subtopic.id} objective={objective} />
              ))}
            </ListGroup>
          </Section>
        ))}
      </ScreenBody>
    </Screen>
  );
}
