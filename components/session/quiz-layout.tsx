import type { ComponentPropsWithRef, PropsWithChildren, ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { navigateBack } from "@/lib/navigation";

type QuizHeaderProps = PropsWithChildren<{
  questionNumber: number;
  answeredCount: number;
  questionCount: number;
}>;

export function QuizHeader({
  questionNumber,
  answeredCount,
  questionCount,
  children,
}: QuizHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 px-4 py-1.5">
      <IconButton icon="close" label={t("session.quit")} onPress={navigateBack} />
      <View className="min-w-6 flex-1">
        <ProgressBar fraction={answeredCount / questionCount} />
      </View>
      <Text variant="strong" headingLevel={1}>
        {`${questionNumber} / ${questionCount}`}
      </Text>
      {children}
    </View>
  );
}

export function QuizBody(props: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-4 px-4 pb-4 pt-2"
      {...props}
    />
  );
}
