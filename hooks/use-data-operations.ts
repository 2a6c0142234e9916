import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_BACKUP_MB } from "@/constants/limits";
import { getBackupFileName, serializeBackup } from "@/lib/backup/backup-format";
import type { Backup } from "@/lib/backup/backup-format";
import { readBackupFile } from "@/lib/backup/read-backup";
import { formatDay } from "@/lib/i18n/format";
import { EMPTY_HISTORY } from "@/lib/services/progress-store";
import type { ProgressListener } from "@/lib/services/progress-store";
import { getDayKey } from "@/lib/study/calendar";
import { showToast } from "@/lib/toast";
import { replaceProgress } from "@/store/slices/progressSlice";
import { updateSettings } from "@/store/slices/settingsSlice";
import { useAppDispatch, useAppStore } from "./redux";
import { useConfirm } from "./use-confirm";
import { useLanguage } from "./use-language";
import { useServices } from "./use-services";

export interface DataOperations {
  progress: { label: string; fraction: number } | null;
  errorMessage: string | null;
  saveBackup(): void;
  restoreBackup(): void;
  resetProgress(): void;
}

export function useDataOperations(): DataOperations {
  const { t } = useTranslation();
  const language = useLanguage();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const { backupFiles, progressStore, environment } = useServices();
  const [progress, setProgress] = useState<DataOperations["progress"]>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showProgress(label: string): ProgressListener {
    setProgress({ label, fraction: 0 });
    return (fraction) => setProgress({ label, fraction });
  }

  function runOperation(operation: () => Promise<void>, failureMessage: string): void {
    setErrorMessage(null);
    operation()
      .catch(() => setErrorMessage(failureMessage))
      .finally(() => setProgress(null));
  }

  async function saveBackup(): Promise<void> {
    const savedAt = environment.getTime();
    const history = await progressStore.readHistory(showProgress(t("backup.saving")));
    const result = await backupFiles.saveFile(
      getBackupFileName(savedAt),
      serializeBackup({ savedAt, plan: store.getState().settings, history }),
    );
    if (result === "saved") showToast(t("backup.saved"));
  }

  function confirmRestore({ savedAt, history }: Backup): Promise<boolean> {
    const dailyStats = [...store.getState().progress.dailyStats.values()];
    return requestConfirmation({
      title: t("backup.confirmTitle"),
      message: t("backup.confirmMessage", {
        date: formatDay(getDayKey(savedAt), language, "full"),
        attemptCount: history.attempts.length,
        mockCount: history.mockScores.length,
        bookmarkCount: history.bookmarks.length,
        currentCount: dailyStats.reduce((sum, { answered }) => sum + answered, 0),
      }),
      confirmLabel: t("backup.confirm"),
      isDestructive: true,
    });
  }

  async function restoreBackup(): Promise<void> {
    const file = await backupFiles.pickFile();
    if (!file) return;
    showProgress(t("backup.reading"));
    const result = await readBackupFile(file);
    setProgress(null);
    if ("fault" in result) {
      setErrorMessage(t(`backup.fault.${result.fault}`, { limit: MAX_BACKUP_MB }));
    } else if (await confirmRestore(result.backup)) {
      await dispatch(
        replaceProgress(result.backup.history, showProgress(t("backup.restoring"))),
      );
      dispatch(updateSettings(result.backup.plan));
      showToast(t("backup.restored"));
    }
  }

  async function resetProgress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("settings.resetTitle"),
      message: t("settings.resetMessage"),
      confirmLabel: t("settings.resetConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(replaceProgress(EMPTY_HISTORY));
    showToast(t("settings.resetDone"));
  }

  return {
    progress,
    errorMessage,
    saveBackup: () => runOperation(saveBackup, t("backup.saveFailed")),
    restoreBackup: () => runOperation(restoreBackup, t("backup.restoreFailed")),
    resetProgress: () => runOperation(resetProgress, t("settings.resetFailed")),
  };
}
