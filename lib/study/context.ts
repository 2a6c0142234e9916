import { isExamLocked } from "@/lib/catalog/catalog";
import type { Catalog, QuestionRef } from "@/lib/catalog/catalog";
import type { Exam } from "@/types/content";
import type { DayKey, QuestionState } from "@/types/progress";

/** What the study rules know about the content and the learner. */
export interface StudyContext {
  catalog: Catalog;
  states: ReadonlyMap<string, QuestionState>;
  bookmarks: ReadonlySet<string>;
  today: DayKey;
  isPremium: boolean;
  targetExamId: string | null;
}

/** The sources of time, ids and randomness, passed in so that the rules stay pure. */
export interface Environment {
  getTime(): number;
  createId(): string;
  /** Uniform in [0, 1). */
  getRandom(): number;
}

export function listUnlockedQuestions({
  catalog,
  isPremium,
}: StudyContext): QuestionRef[] {
  return catalog.questions.filter(({ path }) => !isExamLocked(path.exam, isPremium));
}

export function listUnlockedExams({ catalog, isPremium }: StudyContext): Exam[] {
  return catalog.exams.filter((exam) => !isExamLocked(exam, isPremium));
}

/** A target that is locked or no longer in the catalog counts as none. */
export function findTargetExam(context: StudyContext): Exam | undefined {
  return listUnlockedExams(context).find(({ id }) => id === context.targetExamId);
}

/** The preferred exam if it is unlocked, else the target, else the one studied last. */
export function chooseExam(context: StudyContext, preferredId?: string): Exam {
  const chosen =
    listUnlockedExams(context).find(({ id }) => id === preferredId) ??
    findTargetExam(context);
  if (chosen) return chosen;
  const lastSeen = listUnlockedQuestions(context).reduce((latest, question) =>
    getLastAnsweredAt(context, question) > getLastAnsweredAt(context, latest)
      ? question
      : latest,
  );
  return lastSeen.path.exam;
}

/** Negative for an unanswered question, so that it sorts before every answered one. */
export function getLastAnsweredAt({ states }: StudyContext, { id }: QuestionRef): number {
  return states.get(id)?.lastAnsweredAt ?? -1;
}
