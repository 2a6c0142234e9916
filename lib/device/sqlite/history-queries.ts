import type { ProgressListener, ProgressSnapshot } from "@/lib/services/progress-store";
import { replayAttempts } from "@/lib/study/question-state";
import type { ProgressHistory, QuestionState } from "@/types/progress";
import { selectSessionRecords } from "./session-queries";
import type { SqlDatabase } from "./sql-database";
import type { Table } from "./table";
import {
  ALL_TABLES,
  answerSheetTable,
  attemptTable,
  bookmarkTable,
  dailyStatTable,
  mockScoreTable,
  sessionTable,
  stateTable,
} from "./tables";

const BATCH_SIZE = 5000;

async function selectBookmarks(database: SqlDatabase): Promise<string[]> {
  const rows = await bookmarkTable.selectRows(database, "ORDER BY rowid");
  return rows.map(({ questionId }) => questionId);
}

export async function setBookmark(
  database: SqlDatabase,
  questionId: string,
  isBookmarked: boolean,
): Promise<void> {
  if (isBookmarked) await bookmarkTable.replaceRows(database, [{ questionId }]);
  else
    await database.runAsync("DELETE FROM bookmarks WHERE questionId = ?", [questionId]);
}

export async function loadSnapshot(database: SqlDatabase): Promise<ProgressSnapshot> {
  return {
    states: await stateTable.selectRows(database),
    dailyStats: await dailyStatTable.selectRows(database),
    activeSessions: await selectSessionRecords(database, "WHERE status = 'active'"),
    mockScores: await mockScoreTable.selectRows(database, "ORDER BY sequence"),
    bookmarks: await selectBookmarks(database),
  };
}

async function selectInBatches<Row>(
  database: SqlDatabase,
  table: Table<Row>,
  onProgress?: ProgressListener,
): Promise<Row[]> {
  const last = await database.getFirstAsync<{ id: number | null }>(
    `SELECT max(rowid) AS id FROM ${table.name}`,
    [],
  );
  const lastRowId = last?.id ?? 0;
  const batches: Row[][] = [];
  for (let rowId = 0; rowId < lastRowId; rowId += BATCH_SIZE) {
    onProgress?.(rowId / lastRowId);
    batches.push(
      await table.selectRows(database, "WHERE rowid > ? AND rowid <= ? ORDER BY rowid", [
        rowId,
        rowId + BATCH_SIZE,
      ]),
    );
  }
  return batches.flat();
}

async function insertInBatches<Row>(
  database: SqlDatabase,
  table: Table<Row>,
  rows: Row[],
  onBatch?: (batch: Row[], offset: number) => void,
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    const batch = rows.slice(offset, offset + BATCH_SIZE);
    onBatch?.(batch, offset);
    await table.insertRows(database, batch);
  }
}

export async function readHistory(
  database: SqlDatabase,
  onProgress?: ProgressListener,
): Promise<ProgressHistory> {
  return {
    sessions: await selectInBatches(database, sessionTable),
    attempts: await selectInBatches(database, attemptTable, onProgress),
    answerSheets: await answerSheetTable.selectRows(database, "ORDER BY rowid"),
    mockScores: await selectInBatches(database, mockScoreTable),
    bookmarks: await selectBookmarks(database),
  };
}

export async function replaceHistory(
  database: SqlDatabase,
  history: ProgressHistory,
  onProgress?: ProgressListener,
): Promise<void> {
  for (const table of ALL_TABLES) await database.execAsync(`DELETE FROM ${table.name}`);
  const states = new Map<string, QuestionState>();
  await insertInBatches(database, sessionTable, history.sessions);
  await insertInBatches(database, attemptTable, history.attempts, (attempts, offset) => {
    onProgress?.(offset / history.attempts.length);
    replayAttempts(attempts, states);
  });
  await stateTable.insertRows(database, [...states.values()]);
  await answerSheetTable.insertRows(database, history.answerSheets);
  await mockScoreTable.insertRows(database, history.mockScores);
  await bookmarkTable.replaceRows(
    database,
    history.bookmarks.map((questionId) => ({ questionId })),
  );
}
