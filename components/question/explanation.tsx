import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { RichText } from "@/components/ui/rich-text";
import { Text } from "@/components/ui/text";
import { useLanguage } from "@/hooks/use-language";
import { getExplanation } from "@/lib/catalog/localize";
import { openNote } from "@/lib/navigation";
import type { Question } from "@/types/content";
import { BookmarkButton } from "./bookmark-button";

export function Explanation({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="gap-3">
      <View className="gap-1 rounded-xl bg-muted p-3.5">
        <Text variant="section" tone="muted-foreground">
          {t("session.explanation")}
        </Text>
        <RichText variant="option" text={getExplanation(question, language)} />
      </View>
      <View className="flex-row items-center gap-2">
        <Button
          isCompact
          variant="secondary"
          icon="reader-outline"
          label={t("note.titleFor", { id: question.subtopicId })}
          onPress={() => openNote(question.subtopicId)}
          className="flex-1"
        />
        <BookmarkButton questionId={question.id} />
      </View>
    </View>
  );
}
