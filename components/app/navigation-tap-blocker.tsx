import type { ReactElement } from "react";
import { View } from "react-native";
import { usePathname } from "expo-router";

import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";

function TapBlocker(): ReactElement | null {
  const isGuarding = useDoubleTapGuard(true);
  return isGuarding ? (
    <View aria-hidden collapsable={false} className="absolute inset-0" />
  ) : null;
}

/** Keeps the second half of a double tap from landing on the screen that the first half opened. */
export function NavigationTapBlocker(): ReactElement {
  return <TapBlocker key={usePathname()} />;
}
