import type { ProgressStore } from "@/lib/services/progress-store";
import {
  loadSnapshot,
  readHistory,
  replaceHistory,
  setBookmark,
} from "./history-queries";
import { migrateDatabase } from "./migrations";
import {
  recordAnswer,
  recordMock,
  selectSessionRecords,
  startSession,
  updateSession,
} from "./session-queries";
import type { SqlDatabase } from "./sql-database";

type Task<Result> = (database: SqlDatabase) => Promise<Result>;

export function createSqliteProgressStore(
  openDatabase: () => Promise<SqlDatabase>,
): ProgressStore {
  let connection: SqlDatabase | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function getConnection(): Promise<SqlDatabase> {
    if (!connection) {
      const database = await openDatabase();
      await migrateDatabase(database);
      connection = database;
    }
    return connection;
  }

  // expo-sqlite's transactions share one connection, so overlapping calls would join or undo them.
  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const result = queueTail.then(getConnection).then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  function enqueueTransaction<Result>(task: Task<Result>): Promise<Result> {
    return enqueueTask(async (database) => {
      let result: Result | undefined;
      await database.withTransactionAsync(async () => {
        result = await task(database);
      });
      return result as Result;
    });
  }

  return {
    loadSnapshot: () => enqueueTask(loadSnapshot),
    findSession: (sessionId) =>
      enqueueTask(async (database) => {
        const [record = null] = await selectSessionRecords(database, "WHERE id = ?", [
          sessionId,
        ]);
        return record;
      }),
    startSession: (session, drafts) =>
      enqueueTransaction((database) => startSession(database, session, drafts)),
    updateSession: (session, drafts) =>
      enqueueTransaction((database) => updateSession(database, session, drafts)),
    recordAnswer: (change) =>
      enqueueTransaction((database) => recordAnswer(database, change)),
    recordMock: (change) =>
      enqueueTransaction((database) => recordMock(database, change)),
    setBookmark: (questionId, isBookmarked) =>
      enqueueTransaction((database) => setBookmark(database, questionId, isBookmarked)),
    readHistory: (onProgress) =>
      enqueueTask((database) => readHistory(database, onProgress)),
    async replaceHistory(history, onProgress) {
      await enqueueTransaction((database) =>
        replaceHistory(database, history, onProgress),
      );
      // The next launch would read the whole log again. The history is stored even if this fails.
      await Promise.allSettled([
        enqueueTask((database) => database.execAsync("PRAGMA wal_checkpoint(TRUNCATE)")),
      ]);
    },
  };
}
