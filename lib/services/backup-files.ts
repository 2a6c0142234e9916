export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Saves the text where the user chooses. */
  saveFile(fileName: string, text: string): Promise<"saved" | "cancelled">;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
