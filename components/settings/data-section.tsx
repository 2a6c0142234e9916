import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useDataOperations } from "@/hooks/use-data-operations";

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { progress, errorMessage, saveBackup, restoreBackup, resetProgress } =
    useDataOperations();
  const isBusy = progress !== null;
  return (
    <Section title={t("settings.data")}>
      <ListGroup>
        <ListRow
          icon="download"
          title={t("backup.save")}
          caption={t("backup.saveCaption")}
          disabled={isBusy}
          onPress={saveBackup}
        />
        <ListRow
          icon="folder-open"
          title={t("backup.restore")}
          caption={t("backup.restoreCaption")}
          disabled={isBusy}
          onPress={restoreBackup}
        />
        {errorMessage !== null && (
          <View className="p-3">
            <Notice tone="destructive" message={errorMessage} />
          </View>
        )}
        {progress && (
          <View className="gap-2 p-4">
            <Text aria-live="polite" className="font-semibold">
              {progress.label}
            </Text>
            <ProgressBar label={progress.label} fraction={progress.fraction} />
          </View>
        )}
        <ListRow
          icon="trash"
          tone="destructive"
          title={t("settings.reset")}
          disabled={isBusy}
          onPress={resetProgress}
        />
      </ListGroup>
    </Section>
  );
}
