import type { QuestionKind } from "@/types/content";
import type { PracticeMode, SessionFilter, SessionLength } from "@/types/progress";

export const SESSION_FILTERS = [
  "all",
  "unanswered",
  "review",
  "streak",
  "due",
  "bookmarked",
] as const satisfies SessionFilter[];
export const SESSION_LENGTHS: SessionLength[] = [1, 3, 5, 10, 20, "all"];
export const STREAK_MINIMUMS = [1, 2, 3, 4, 5];
export const QUICK_SESSION_LENGTH = 10;
export const OPTION_COUNT = 4;

export const KIND_BY_MODE: Record<PracticeMode, QuestionKind> = {
  lesson: "choice",
  command: "command",
};
export const MODE_BY_KIND: Record<QuestionKind, PracticeMode> = {
  choice: "lesson",
  command: "command",
};

export const REVIEW_CLEARING_STREAK = 3;
export const REVIEW_RECOMMENDATION_COUNT = 5;
export const AVERAGE_WINDOW_DAYS = 7;

export const MOCK_QUESTION_COUNT = 60;
export const MOCK_TYPED_COUNT = 12;
export const MOCK_DURATION_MINUTES = 90;
export const MOCK_DURATION_MS = MOCK_DURATION_MINUTES * 60_000;
export const MOCK_TARGET_PERCENT = 80;

export const READY_RECALL: Record<QuestionKind, number> = { choice: 0.8, command: 0.7 };
