import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";

import type { BackupFiles } from "@/lib/services/backup-files";

function isPickerCancellation(error: unknown): boolean {
  return (
    error instanceof Error && "code" in error && String(error.code).includes("CANCELLED")
  );
}

export const backupFiles: BackupFiles = {
  // A share sheet would not say whether anything was saved, and on Android offers no local folder.
  async saveFile(fileName, text) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      directory.createFile(fileName, "application/json").write(text);
      return "saved";
    } catch (error) {
      if (isPickerCancellation(error)) return "cancelled";
      throw error;
    }
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    // This is the picker's copy in the cache, not the user's own file.
    const file = new File(assets[0].uri);
    return {
      byteCount: file.size,
      readText: () => file.text().finally(() => file.delete()),
    };
  },
};
