import type { Storage } from "redux-persist";

import type { Environment } from "@/lib/study/context";
import type { ContentBundle } from "@/types/content";
import type { AdSlot } from "./ad-slot";
import type { BackupFiles } from "./backup-files";
import type { Billing } from "./billing";
import type { ProgressStore } from "./progress-store";

/** Everything that an entry point hands to the app. */
export interface AppServices {
  content: ContentBundle;
  progressStore: ProgressStore;
  settingsStorage: Storage;
  billing: Billing;
  backupFiles: BackupFiles;
  environment: Environment;
  adSlot?: AdSlot;
}
