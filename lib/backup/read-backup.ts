import { MAX_BACKUP_MB } from "@/constants/limits";
import type { PickedFile } from "@/lib/services/backup-files";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./backup-format";
import type { BackupReadResult } from "./backup-format";
import { backupHeaderSchema, backupSchema } from "./backup-schema";
import { isHistoryConsistent } from "./history-consistency";

const BYTES_PER_MB = 1_000_000;

export function parseBackup(fileText: string): BackupReadResult {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  if (text === "") return { fault: "empty" };

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { fault: text.includes(BACKUP_FORMAT) ? "cut-off" : "foreign" };
  }

  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) return { fault: "foreign" };
  if (Number(header.data.version) > BACKUP_VERSION) return { fault: "newer-version" };

  const body = backupSchema.safeParse(json);
  if (!body.success) return { fault: "damaged" };
  const { version: _version, savedAt, plan, ...history } = body.data;
  return isHistoryConsistent(history)
    ? { backup: { savedAt, plan, history } }
    : { fault: "damaged" };
}

export async function readBackupFile(file: PickedFile): Promise<BackupReadResult> {
  if (file.byteCount > MAX_BACKUP_MB * BYTES_PER_MB) return { fault: "too-large" };
  return parseBackup(await file.readText());
}
