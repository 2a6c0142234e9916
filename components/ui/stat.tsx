import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./text";
import type { TextTone } from "./text";

interface StatProps {
  label: string;
  value: string;
  tone?: TextTone;
  className?: string;
}

export function Stat({ label, value, tone, className = "" }: StatProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className={`max-w-full ${className}`}
    >
      <Text variant="section" tone="muted-foreground">
        {label}
      </Text>
      <Text variant="title" tone={tone}>
        {value}
      </Text>
    </View>
  );
}
