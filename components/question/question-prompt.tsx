import type { ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui/pill";
import { RichText } from "@/components/ui/rich-text";
import { useLanguage } from "@/hooks/use-language";
import { getPrompt } from "@/lib/catalog/localize";
import type { Question } from "@/types/content";

export function QuestionPrompt({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const keyCount = question.kind === "choice" ? question.correctIdx.length : 1;
  return (
    <View className="gap-3">
      <View role="group" aria-label={t("session.question")}>
        <RichText variant="question" text={getPrompt(question, language)} />
      </View>
      {keyCount > 1 && (
        <View className="flex-row">
          <Pill
            icon="checkmark-done"
            tone="warning"
            label={t("session.choose", { keyCount })}
          />
        </View>
      )}
    </View>
  );
}
