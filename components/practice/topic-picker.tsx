import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CheckboxRow, ListGroup } from "@/components/ui/list";
import { Section } from "@/components/ui/section";
import { Caption } from "@/components/ui/text";
import { useLanguage } from "@/hooks/use-language";
import { useStudyContext } from "@/hooks/use-study-context";
import type { TopicSelection } from "@/hooks/use-topic-selection";
import { getTitle } from "@/lib/catalog/localize";
import { summarizeProgress } from "@/lib/study/progress-summary";
import type { QuestionKind } from "@/types/content";
import { ExamChips } from "./exam-chips";

interface TopicPickerProps {
  kind: QuestionKind;
  selection: TopicSelection;
  /** Says what a session covers while no topic is checked. */
  emptyHint: string;
}

export function TopicPicker({
  kind,
  selection,
  emptyHint,
}: TopicPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const context = useStudyContext();
  const { examId, topicIds, selectExam, toggleTopic } = selection;
  return (
    <Section title={t("lessons.topics")}>
      <ExamChips selectedId={examId} onSelect={selectExam} />
      <ListGroup>
        {context.catalog.topics
          .filter((topic) => topic.examId === examId)
          .map((topic) => (
            <CheckboxRow
              key={topic.id}
              title={getTitle(topic, language)}
              caption={[
                t("scope.topic", { id: topic.id }),
                t("practice.answered", {
                  ...summarizeProgress(context, `topic:${topic.id}`, kind),
                }),
              ].join(" · ")}
              isChecked={topicIds.includes(topic.id)}
              onPress={() => toggleTopic(topic.id)}
            />
          ))}
      </ListGroup>
      <Caption>
        {topicIds.length === 0
          ? emptyHint
          : t("practice.selectedTopics", {
              count: topicIds.length,
              ids: topicIds.join(", "),
            })}
      </Caption>
    </Section>
  );
}
