import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";

import { DATABASE_NAME } from "@/constants/identifiers";
import { backupExclusionModule } from "@/modules/backup-exclusion";
import type { SqlDatabase } from "./sqlite/sql-database";

export async function openDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // Opening creates the directory. The flag is set at every launch, because iOS can reset it.
  await backupExclusionModule?.excludeDirectory(defaultDatabaseDirectory);
  return database;
}
