import { KIND_BY_MODE } from "@/constants/study";
import type { QuestionRef } from "@/lib/catalog/catalog";
import type {
  PracticeMode,
  ScopeEntry,
  SessionFilter,
  SessionLength,
} from "@/types/progress";
import { getLastAnsweredAt, listUnlockedQuestions } from "./context";
import type { StudyContext } from "./context";
import { shuffleItems } from "./shuffle";
import { isDue } from "./spaced-review";

export interface PracticeRequest {
  mode: PracticeMode;
  filter: SessionFilter;
  streakMin?: number;
  /** Empty means every unlocked exam. */
  scope: ScopeEntry[];
  length: SessionLength;
  /** Narrows the request to these questions. */
  questionIds?: string[];
}

function matchesFilter(
  context: StudyContext,
  questionId: string,
  filter: SessionFilter,
  streakMin = 1,
): boolean {
  const state = context.states.get(questionId);
  switch (filter) {
    case "all":
      return true;
    case "unanswered":
      return state === undefined;
    case "review":
      return state?.needsReview ?? false;
    case "streak":
      return (state?.streak ?? 0) >= streakMin;
    case "due":
      return isDue(state, context.today);
    case "bookmarked":
      return context.bookmarks.has(questionId);
  }
}

/** Unlocked questions of both kinds. */
export function listFilterMatches(
  context: StudyContext,
  filter: SessionFilter,
): QuestionRef[] {
  return listUnlockedQuestions(context).filter(({ id }) =>
    matchesFilter(context, id, filter),
  );
}

export function findMatchingQuestions(
  context: StudyContext,
  request: PracticeRequest,
): QuestionRef[] {
  const { mode, filter, streakMin, scope } = request;
  const allowedIds = request.questionIds && new Set(request.questionIds);
  return listUnlockedQuestions(context).filter(
    ({ id, kind, path }) =>
      kind === KIND_BY_MODE[mode] &&
      (scope.length === 0 || path.scopes.some((entry) => scope.includes(entry))) &&
      (allowedIds?.has(id) ?? true) &&
      matchesFilter(context, id, filter, streakMin),
  );
}

function limitCount(matchCount: number, length: SessionLength): number {
  return length === "all" ? matchCount : Math.min(matchCount, length);
}

export function countSessionQuestions(
  context: StudyContext,
  request: PracticeRequest,
): number {
  return limitCount(findMatchingQuestions(context, request).length, request.length);
}

/** Unanswered first, then the longest unseen. Ties break at random. */
export function sortByLeastRecent(
  context: StudyContext,
  questions: QuestionRef[],
  getRandom: () => number,
): QuestionRef[] {
  return shuffleItems(questions, getRandom)
    .map((question) => ({
      question,
      lastAnsweredAt: getLastAnsweredAt(context, question),
    }))
    .sort((a, b) => a.lastAnsweredAt - b.lastAnsweredAt)
    .map(({ question }) => question);
}

export function selectPracticeQuestions(
  context: StudyContext,
  request: PracticeRequest,
  getRandom: () => number,
): QuestionRef[] {
  const ranked = sortByLeastRecent(
    context,
    findMatchingQuestions(context, request),
    getRandom,
  );
  return shuffleItems(
    ranked.slice(0, limitCount(ranked.length, request.length)),
    getRandom,
  );
}

export function createListRequest(
  mode: PracticeMode,
  questionIds: string[],
  length: SessionLength = "all",
): PracticeRequest {
  return { mode, filter: "all", scope: [], length, questionIds };
}
