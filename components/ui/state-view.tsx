import type { ReactElement } from "react";
import { ActivityIndicator, ScrollView, View } from "react-native";
import { useTranslation } from "react-i18next";

import { usePalette } from "@/hooks/use-palette";
import { Button } from "./button";
import type { ButtonProps } from "./button";
import { IconTile } from "./icon";
import type { IconName } from "./icon";
import { Caption, Text } from "./text";
import type { TintTone } from "./tint";

export interface StateViewProps {
  icon: IconName;
  tone?: TintTone;
  title: string;
  message?: string;
  actions?: ButtonProps[];
  headingLevel?: 1 | 2;
}

/** An empty or error state that says what to do next. */
export function StateView({
  icon,
  tone,
  title,
  message,
  actions = [],
  headingLevel = 2,
}: StateViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-3 px-6 py-10"
    >
      <IconTile name={icon} tone={tone} isLarge />
      <Text
        variant="cardTitle"
        headingLevel={headingLevel}
        className="max-w-full text-center"
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted-foreground" className="mb-2 max-w-full text-center">
          {message}
        </Text>
      )}
      {actions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
    </ScrollView>
  );
}

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="flex-1 items-center justify-center gap-3 bg-background">
      <ActivityIndicator
        size="large"
        color={palette.primary}
        aria-label={t("common.loading")}
      />
      <Caption>{t("common.loading")}</Caption>
    </View>
  );
}
