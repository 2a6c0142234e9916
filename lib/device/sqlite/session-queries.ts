import type { WriteResult } from "@/lib/services/progress-store";
import type {
  AnswerChange,
  MockChange,
  MockDraft,
  Session,
  SessionRecord,
} from "@/types/progress";
import type { SqlDatabase, SqlValue } from "./sql-database";
import {
  answerSheetTable,
  attemptTable,
  mockScoreTable,
  sessionTable,
  stateTable,
} from "./tables";

export async function selectSessionRecords(
  database: SqlDatabase,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<SessionRecord[]> {
  const records: SessionRecord[] = [];
  for (const session of await sessionTable.selectRows(database, clauses, parameters)) {
    const attempts = await attemptTable.selectRows(
      database,
      "WHERE sessionId = ? ORDER BY position",
      [session.id],
    );
    const [answerSheet] = await answerSheetTable.selectRows(
      database,
      "WHERE sessionId = ?",
      [session.id],
    );
    records.push({ session, attempts, drafts: answerSheet?.drafts ?? [] });
  }
  return records;
}

async function saveDrafts(
  database: SqlDatabase,
  session: Session,
  drafts: MockDraft[],
): Promise<void> {
  if (drafts.length > 0)
    await answerSheetTable.replaceRows(database, [{ sessionId: session.id, drafts }]);
}

/** Returns false unless the stored session is active and has not moved past `maxStoredIndex`. */
async function updateActiveSession(
  database: SqlDatabase,
  session: Session,
  maxStoredIndex = session.questionIds.length,
): Promise<boolean> {
  const { id, currentIndex, status, lastUsedAt, finishedAt, activeMs } = session;
  const { changes } = await database.runAsync(
    `UPDATE sessions SET currentIndex = ?, status = ?, lastUsedAt = ?, finishedAt = ?, activeMs = ?
     WHERE id = ? AND status = 'active' AND currentIndex <= ?`,
    [currentIndex, status, lastUsedAt, finishedAt, activeMs, id, maxStoredIndex],
  );
  return changes > 0;
}

export async function startSession(
  database: SqlDatabase,
  session: Session,
  drafts: MockDraft[],
): Promise<void> {
  await database.runAsync(
    "UPDATE sessions SET status = 'abandoned' WHERE status = 'active' AND mode = ?",
    [session.mode],
  );
  await sessionTable.insertRows(database, [session]);
  await saveDrafts(database, session, drafts);
}

export async function updateSession(
  database: SqlDatabase,
  session: Session,
  drafts: MockDraft[],
): Promise<WriteResult> {
  if (!(await updateActiveSession(database, session))) return "stale";
  await saveDrafts(database, session, drafts);
  return "saved";
}

export async function recordAnswer(
  database: SqlDatabase,
  { attempt, state, session }: AnswerChange,
): Promise<WriteResult> {
  if (!(await updateActiveSession(database, session, attempt.position))) return "stale";
  await attemptTable.insertRows(database, [attempt]);
  await stateTable.replaceRows(database, [state]);
  return "saved";
}

export async function recordMock(
  database: SqlDatabase,
  { attempts, states, session, score }: MockChange,
): Promise<WriteResult> {
  if (!(await updateActiveSession(database, session))) return "stale";
  await attemptTable.insertRows(database, attempts);
  await stateTable.replaceRows(database, states);
  await mockScoreTable.insertRows(database, [score]);
  return "saved";
}
