import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import type { ToastConfig } from "react-native-toast-message";

import { Text } from "@/components/ui/text";

const VISIBLE_MS = 2500;

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast is only moved off screen, where a screen reader would still find it.
  info: ({ text1, isVisible }) =>
    isVisible && (
      <View
        role="alert"
        className="mx-16 rounded-2xl border border-outline bg-terminal px-4 py-3"
      >
        <Text tone="terminal-foreground" className="font-medium">
          {text1}
        </Text>
      </View>
    ),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} visibilityTime={VISIBLE_MS} />
  );
}
