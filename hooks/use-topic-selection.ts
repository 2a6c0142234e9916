import { listUnlockedExams } from "@/lib/study/context";
import type { ScopeEntry } from "@/types/progress";
import { useChosenExam } from "./use-chosen-exam";
import { useStudyContext } from "./use-study-context";
import { useToggledIds } from "./use-toggled-ids";

export interface TopicSelection {
  /** The exam whose topics are listed. Checked topics of other exams stay checked. */
  examId: string;
  topicIds: string[];
  topicScope: ScopeEntry[];
  selectExam(examId: string): void;
  toggleTopic(topicId: string): void;
}

export function useTopicSelection(): TopicSelection {
  const context = useStudyContext();
  const [examId, selectExam] = useChosenExam();
  const [checkedIds, toggleTopic] = useToggledIds();
  const unlockedExamIds = listUnlockedExams(context).map(({ id }) => id);
  const topicIds = context.catalog.topics
    .filter(
      ({ id, examId }) => checkedIds.includes(id) && unlockedExamIds.includes(examId),
    )
    .map(({ id }) => id);
  return {
    examId,
    topicIds,
    topicScope: topicIds.map((id) => `topic:${id}` as const),
    selectExam,
    toggleTopic,
  };
}
