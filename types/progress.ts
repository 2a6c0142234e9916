/** A device-local calendar date, as YYYY-MM-DD. */
export type DayKey = string;

export type ScopeKind = "exam" | "topic" | "subtopic";
/** Carries its kind, because 101, 102, 201 and 202 are both exam ids and topic ids. */
export type ScopeEntry = `${ScopeKind}:${string}`;

export type PracticeMode = "lesson" | "command";
export type SessionMode = PracticeMode | "mock";
export type SessionFilter =
  "all" | "unanswered" | "review" | "streak" | "due" | "bookmarked";
export type SessionStatus = "active" | "finished" | "abandoned";
export type SessionLength = number | "all";

/** Instants are epoch milliseconds. */
export interface Attempt {
  id: string;
  questionId: string;
  sessionId: string;
  /** The index into the session's `questionIds`. */
  position: number;
  mode: SessionMode;
  answeredAt: number;
  day: DayKey;
  correct: boolean;
  /** The text as typed, or the original option indexes joined by commas. */
  given: string;
  unsure: boolean;
  /** Active time from the prompt; null unless this is a typed answer outside a mock exam. */
  firstKeyMs: number | null;
  submitMs: number | null;
  quick: boolean;
  /** The recall level that this answer raised its drill to, kept for Result. */
  stepUp: "recalled" | "instant" | null;
}

/** Derived from a question's attempts. An unanswered question has no state. */
export interface QuestionState {
  questionId: string;
  timesAnswered: number;
  streak: number;
  needsReview: boolean;
  lastAnsweredAt: number;
  firstDay: DayKey;
  lastDay: DayKey;
  stability: number;
  difficulty: number;
  intervalDays: number;
  /** Consecutive days on which the first attempt was right and quick. */
  quickDayCount: number;
  lastSpeedDay: DayKey | null;
}

export interface Session {
  id: string;
  mode: SessionMode;
  filter: SessionFilter;
  streakMin: number | null;
  scope: ScopeEntry[];
  questionIds: string[];
  /** Per question, the original option indexes in display order, such as "2031". */
  optionOrders: string[];
  currentIndex: number;
  status: SessionStatus;
  startedAt: number;
  lastUsedAt: number;
  finishedAt: number | null;
  activeMs: number;
}

export interface MockDraft {
  given: string;
  flagged: boolean;
}

/** The changeable answers of a mock exam, one per question. */
export interface MockAnswerSheet {
  sessionId: string;
  drafts: MockDraft[];
}

export interface MockScore {
  sessionId: string;
  examId: string;
  day: DayKey;
  correctCount: number;
  questionCount: number;
}

export interface DailyStat {
  day: DayKey;
  answered: number;
  correct: number;
}

export interface SessionRecord {
  session: Session;
  attempts: Attempt[];
  /** Empty unless the session is a mock exam. */
  drafts: MockDraft[];
}

/** Everything that cannot be derived. Attempts are in the order they were recorded. */
export interface ProgressHistory {
  attempts: Attempt[];
  sessions: Session[];
  answerSheets: MockAnswerSheet[];
  mockScores: MockScore[];
  bookmarks: string[];
}

export interface AnswerChange {
  attempt: Attempt;
  state: QuestionState;
  session: Session;
}

export interface MockChange {
  attempts: Attempt[];
  states: QuestionState[];
  session: Session;
  score: MockScore;
}
