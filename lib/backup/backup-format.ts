/** The backup file, version 1. docs/data.md describes it. */
import { lightFormat } from "date-fns/lightFormat";

import type { Attempt, ProgressHistory, Session } from "@/types/progress";
import type { Settings } from "@/types/settings";

export const BACKUP_FORMAT = "suburi-backup";
export const BACKUP_VERSION = 1;

/** Attempts and sessions are stored as rows of values in this order. */
export const ATTEMPT_COLUMNS = [
  "id",
  "questionId",
  "sessionId",
  "position",
  "mode",
  "answeredAt",
  "day",
  "correct",
  "given",
  "unsure",
  "firstKeyMs",
  "submitMs",
  "quick",
  "stepUp",
] as const satisfies (keyof Attempt)[];

export const SESSION_COLUMNS = [
  "id",
  "mode",
  "filter",
  "streakMin",
  "scope",
  "questionIds",
  "optionOrders",
  "currentIndex",
  "status",
  "startedAt",
  "lastUsedAt",
  "finishedAt",
  "activeMs",
] as const satisfies (keyof Session)[];

export interface Backup {
  savedAt: number;
  plan: Pick<Settings, "dailyGoal" | "targetExamId" | "targetDay">;
  history: ProgressHistory;
}

export type BackupFault =
  "too-large" | "empty" | "cut-off" | "foreign" | "newer-version" | "damaged";

export type BackupReadResult = { backup: Backup } | { fault: BackupFault };

export function serializeBackup({ savedAt, plan, history }: Backup): string {
  // Named one by one, so that no other setting, least of all Premium, can reach the file.
  const { dailyGoal, targetExamId, targetDay } = plan;
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    savedAt,
    plan: { dailyGoal, targetExamId, targetDay },
    bookmarks: history.bookmarks,
    mockScores: history.mockScores,
    answerSheets: history.answerSheets,
    sessions: history.sessions.map((session) =>
      SESSION_COLUMNS.map((column) => session[column]),
    ),
    attempts: history.attempts.map((attempt) =>
      ATTEMPT_COLUMNS.map((column) => attempt[column]),
    ),
  });
}

/** Holds the time of day, so that a second backup never replaces the first. */
export function getBackupFileName(savedAt: number): string {
  return `${BACKUP_FORMAT}-${lightFormat(savedAt, "yyyy-MM-dd-HHmmss")}.json`;
}
