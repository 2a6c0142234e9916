import { useLayoutEffect } from "react";
import { Platform } from "react-native";
import { setStyle as setNavigationBarStyle } from "expo-navigation-bar";
import { colorScheme } from "nativewind";

import type { Language } from "@/types/content";
import type { ColorScheme, Settings } from "@/types/settings";

export interface PlatformAppearance {
  theme: Settings["theme"];
  resolvedScheme: ColorScheme;
  language: Language;
}

export function usePlatformAppearance({
  theme,
  resolvedScheme,
}: PlatformAppearance): void {
  // Passes "system" on, because a forced scheme would hide later changes of the phone's.
  useLayoutEffect(() => colorScheme.set(theme), [theme]);

  useLayoutEffect(() => {
    if (Platform.OS === "android") setNavigationBarStyle(resolvedScheme);
  }, [resolvedScheme]);
}
