import type {
  Attempt,
  DailyStat,
  MockAnswerSheet,
  MockScore,
  QuestionState,
  Session,
} from "@/types/progress";
import { defineTable } from "./table";

export const sessionTable = defineTable<Session>("sessions", {
  id: "scalar",
  mode: "scalar",
  filter: "scalar",
  streakMin: "scalar",
  scope: "json",
  questionIds: "json",
  optionOrders: "json",
  currentIndex: "scalar",
  status: "scalar",
  startedAt: "scalar",
  lastUsedAt: "scalar",
  finishedAt: "scalar",
  activeMs: "scalar",
});

export const attemptTable = defineTable<Attempt>("attempts", {
  id: "scalar",
  questionId: "scalar",
  sessionId: "scalar",
  position: "scalar",
  mode: "scalar",
  answeredAt: "scalar",
  day: "scalar",
  correct: "boolean",
  given: "scalar",
  unsure: "boolean",
  firstKeyMs: "scalar",
  submitMs: "scalar",
  quick: "boolean",
  stepUp: "scalar",
});

export const stateTable = defineTable<QuestionState>("questionStates", {
  questionId: "scalar",
  timesAnswered: "scalar",
  streak: "scalar",
  needsReview: "boolean",
  lastAnsweredAt: "scalar",
  firstDay: "scalar",
  lastDay: "scalar",
  stability: "scalar",
  difficulty: "scalar",
  intervalDays: "scalar",
  quickDayCount: "scalar",
  lastSpeedDay: "scalar",
});

export const dailyStatTable = defineTable<DailyStat>("dailyStats", {
  day: "scalar",
  answered: "scalar",
  correct: "scalar",
});

export const answerSheetTable = defineTable<MockAnswerSheet>("answerSheets", {
  sessionId: "scalar",
  drafts: "json",
});

export const mockScoreTable = defineTable<MockScore>("mockScores", {
  sessionId: "scalar",
  examId: "scalar",
  day: "scalar",
  correctCount: "scalar",
  questionCount: "scalar",
});

export const bookmarkTable = defineTable<{ questionId: string }>("bookmarks", {
  questionId: "scalar",
});

export const ALL_TABLES = [
  sessionTable,
  attemptTable,
  stateTable,
  dailyStatTable,
  answerSheetTable,
  mockScoreTable,
  bookmarkTable,
];
