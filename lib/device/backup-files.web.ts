import { getDocumentAsync } from "expo-document-picker";

import type { BackupFiles } from "@/lib/services/backup-files";

export const backupFiles: BackupFiles = {
  async saveFile(fileName, text) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return "saved";
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
};
