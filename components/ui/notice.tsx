import { useEffect } from "react";
import type { PropsWithChildren, ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Icon } from "./icon";
import type { IconName } from "./icon";
import { Text } from "./text";
import { TINT_CLASSES } from "./tint";
import type { TintTone } from "./tint";

const ICONS: Record<TintTone, IconName> = {
  primary: "checkmark-circle",
  destructive: "alert-circle",
  warning: "information-circle",
  "muted-foreground": "information-circle",
};

type NoticeProps = PropsWithChildren<{ message: string; tone: TintTone }>;

/** An inline message, announced to screen readers when it appears. */
export function Notice({ message, tone, children }: NoticeProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      role="alert"
      className={`flex-row items-center gap-2 rounded-2xl px-3 py-2.5 ${TINT_CLASSES[tone]}`}
    >
      <Icon name={ICONS[tone]} tone={tone} />
      <Text tone={tone} className="flex-1 font-medium">
        {message}
      </Text>
      {children}
    </View>
  );
}
