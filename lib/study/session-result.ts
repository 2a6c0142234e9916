import { isExamLocked } from "@/lib/catalog/catalog";
import type { Catalog, QuestionRef } from "@/lib/catalog/catalog";
import { groupBy } from "@/lib/group-by";
import type { QuestionKind, Topic } from "@/types/content";
import type { Attempt, SessionRecord } from "@/types/progress";

export interface ResultItem {
  question: QuestionRef;
  optionOrder: string;
  /** Absent for a question left blank in a mock exam. */
  attempt?: Attempt;
  isLocked: boolean;
}

export interface Score {
  correctCount: number;
  questionCount: number;
}

export function listResultItems(
  catalog: Catalog,
  { session, attempts }: SessionRecord,
  isPremium: boolean,
): ResultItem[] {
  const attemptsByPosition = new Map(
    attempts.map((attempt) => [attempt.position, attempt]),
  );
  return session.questionIds.flatMap((id, position) => {
    const question = catalog.questionsById.get(id);
    if (!question) return [];
    return {
      question,
      optionOrder: session.optionOrders[position],
      attempt: attemptsByPosition.get(position),
      isLocked: isExamLocked(question.path.exam, isPremium),
    };
  });
}

export function getScore(items: ResultItem[]): Score {
  return {
    correctCount: items.filter(({ attempt }) => attempt?.correct).length,
    questionCount: items.length,
  };
}

export function getScorePercent({ correctCount, questionCount }: Score): number {
  return Math.round((correctCount / Math.max(1, questionCount)) * 100);
}

export function listTopicScores(items: ResultItem[]): (Score & { topic: Topic })[] {
  return [...groupBy(items, ({ question }) => question.path.topic)]
    .map(([topic, topicItems]) => ({ topic, ...getScore(topicItems) }))
    .sort((a, b) => a.topic.order - b.topic.order);
}

export function listWrongIds(items: ResultItem[], kind: QuestionKind): string[] {
  return items
    .filter(
      ({ question, attempt, isLocked }) =>
        question.kind === kind && !isLocked && !attempt?.correct,
    )
    .map(({ question }) => question.id);
}
