import { StoreOpenError } from "@/lib/services/progress-store";
import type { SqlDatabase } from "./sql-database";

/** Entry N upgrades format version N to N + 1. Append only: released entries never change. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    mode TEXT NOT NULL,
    filter TEXT NOT NULL,
    streakMin INTEGER,
    currentIndex INTEGER NOT NULL,
    status TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    lastUsedAt INTEGER NOT NULL,
    finishedAt INTEGER,
    activeMs INTEGER NOT NULL,
    scope TEXT NOT NULL,
    questionIds TEXT NOT NULL,
    optionOrders TEXT NOT NULL
  );
  CREATE UNIQUE INDEX oneActiveSessionPerMode ON sessions (mode) WHERE status = 'active';

  CREATE TABLE attempts (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    questionId TEXT NOT NULL,
    sessionId TEXT NOT NULL,
    position INTEGER NOT NULL,
    mode TEXT NOT NULL,
    answeredAt INTEGER NOT NULL,
    day TEXT NOT NULL,
    correct INTEGER NOT NULL,
    given TEXT NOT NULL,
    unsure INTEGER NOT NULL,
    firstKeyMs INTEGER,
    submitMs INTEGER,
    quick INTEGER NOT NULL,
    stepUp TEXT,
    UNIQUE (sessionId, position)
  );

  CREATE TABLE questionStates (
    questionId TEXT PRIMARY KEY NOT NULL,
    timesAnswered INTEGER NOT NULL,
    streak INTEGER NOT NULL,
    needsReview INTEGER NOT NULL,
    lastAnsweredAt INTEGER NOT NULL,
    firstDay TEXT NOT NULL,
    lastDay TEXT NOT NULL,
    stability REAL NOT NULL,
    difficulty REAL NOT NULL,
    intervalDays INTEGER NOT NULL,
    quickDayCount INTEGER NOT NULL,
    lastSpeedDay TEXT
  ) WITHOUT ROWID;

  CREATE TABLE dailyStats (
    day TEXT PRIMARY KEY NOT NULL,
    answered INTEGER NOT NULL,
    correct INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TRIGGER countAttempt AFTER INSERT ON attempts BEGIN
    INSERT INTO dailyStats VALUES (NEW.day, 1, NEW.correct)
    ON CONFLICT (day) DO UPDATE SET answered = answered + 1, correct = correct + NEW.correct;
  END;

  CREATE TABLE answerSheets (sessionId TEXT PRIMARY KEY NOT NULL, drafts TEXT NOT NULL);

  CREATE TABLE mockScores (
    sequence INTEGER PRIMARY KEY,
    sessionId TEXT UNIQUE NOT NULL,
    examId TEXT NOT NULL,
    day TEXT NOT NULL,
    correctCount INTEGER NOT NULL,
    questionCount INTEGER NOT NULL
  );

  CREATE TABLE bookmarks (questionId TEXT PRIMARY KEY NOT NULL);
  `,
];

export async function migrateDatabase(
  database: SqlDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new StoreOpenError(
      "newer-version",
      `user_version ${version} is above the supported ${migrations.length}`,
    );
  }
  // Switching to WAL writes to the file, so it follows the version check.
  await database.execAsync("PRAGMA journal_mode = WAL");
  if (version === migrations.length) return;
  await database.withTransactionAsync(async () => {
    for (const migration of migrations.slice(version))
      await database.execAsync(migration);
    await database.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
