import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { useTranslation } from "react-i18next";

import { navigateBack } from "@/lib/navigation";
import { IconButton } from "./icon-button";
import { SplitRow } from "./split-row";
import { Text } from "./text";

/** The children sit at the trailing end. */
type HeaderProps = PropsWithChildren<{ title: string }>;

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View className="min-h-16 justify-center px-4 py-2">
      <SplitRow>
        <Text
          variant="tabTitle"
          headingLevel={1}
          className="shrink"
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {children}
      </SplitRow>
    </View>
  );
}

export function StackHeader({ title, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <IconButton icon="chevron-back" label={t("common.back")} onPress={navigateBack} />
      <Text variant="cardTitle" headingLevel={1} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
