import { openDatabaseAsync } from "expo-sqlite";

import { DATABASE_NAME } from "@/constants/identifiers";
import { StoreOpenError } from "@/lib/services/progress-store";
import type { SqlDatabase } from "./sqlite/sql-database";

// Long enough for the page being replaced by a reload to release the lock.
const LOCK_TIMEOUT_MS = 1500;

/** The browser lets one tab open the database file. The lock is held until the tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(() =>
        reject(
          new StoreOpenError(
            "open-elsewhere",
            `Another tab holds the lock on ${DATABASE_NAME}`,
          ),
        ),
      );
  });
}

export async function openDatabase(): Promise<SqlDatabase> {
  await acquireTabLock();
  const database = await openDatabaseAsync(DATABASE_NAME);
  // The browser's file system has no shared memory, and without it WAL needs an exclusive lock.
  await database.execAsync("PRAGMA locking_mode = EXCLUSIVE");
  return database;
}
