import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./text";

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="section" tone="muted-foreground" headingLevel={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
