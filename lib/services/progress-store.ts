import type {
  AnswerChange,
  DailyStat,
  MockChange,
  MockDraft,
  MockScore,
  ProgressHistory,
  QuestionState,
  Session,
  SessionRecord,
} from "@/types/progress";

/** What launch reads. Its size does not depend on the number of attempts. */
export interface ProgressSnapshot {
  states: QuestionState[];
  dailyStats: DailyStat[];
  activeSessions: SessionRecord[];
  mockScores: MockScore[];
  bookmarks: string[];
}

/** "stale" means that the session has ended or moved past the position; nothing was written. */
export type WriteResult = "saved" | "stale";

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Calls run one at a time in call order, and each write is one transaction. */
export interface ProgressStore {
  /** Rejects with a StoreOpenError, or any other error when the data is unreadable. */
  loadSnapshot(): Promise<ProgressSnapshot>;
  findSession(sessionId: string): Promise<SessionRecord | null>;
  /** Abandons the active session of the same mode. */
  startSession(session: Session, drafts: MockDraft[]): Promise<void>;
  updateSession(session: Session, drafts: MockDraft[]): Promise<WriteResult>;
  recordAnswer(change: AnswerChange): Promise<WriteResult>;
  recordMock(change: MockChange): Promise<WriteResult>;
  setBookmark(questionId: string, isBookmarked: boolean): Promise<void>;
  readHistory(onProgress?: ProgressListener): Promise<ProgressHistory>;
  /** Replaces everything, and rebuilds states and daily totals from the attempts. */
  replaceHistory(history: ProgressHistory, onProgress?: ProgressListener): Promise<void>;
}

export const EMPTY_HISTORY: ProgressHistory = {
  attempts: [],
  sessions: [],
  answerSheets: [],
  mockScores: [],
  bookmarks: [],
};

export type StoreOpenFailure = "unreadable" | "newer-version" | "open-elsewhere";

export class StoreOpenError extends Error {
  readonly failure: StoreOpenFailure;

  constructor(failure: StoreOpenFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}
