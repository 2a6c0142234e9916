import { serializeBackup } from "@/lib/backup/backup-format";
import { parseSettings } from "@/lib/settings";
import type { ProgressHistory } from "@/types/progress";

/** A backup of this history with the default goal and no target. */
export function createBackupText(history: ProgressHistory): string {
  return serializeBackup({ savedAt: Date.now(), plan: parseSettings(), history });
}
