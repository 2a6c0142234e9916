import { requireOptionalNativeModule } from "expo";

interface BackupExclusionModule {
  /** Keeps the directory and its files out of iCloud Backup. */
  excludeDirectory(path: string): Promise<void>;
}

/** Null except in an iOS build. On Android, `allowBackup` in app.json does the same job. */
export const backupExclusionModule =
  requireOptionalNativeModule<BackupExclusionModule>("BackupExclusion");
