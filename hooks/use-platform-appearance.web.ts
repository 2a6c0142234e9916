import { useEffect, useLayoutEffect } from "react";
import { colorScheme } from "nativewind";

import type { PlatformAppearance } from "./use-platform-appearance";

/** react-native-web presses only buttons with Space. */
function toggleWithSpace(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (event.key !== " " || !target.matches("[role=radio], [role=checkbox]")) return;
  event.preventDefault();
  target.click();
}

export function usePlatformAppearance({
  resolvedScheme,
  language,
}: PlatformAppearance): void {
  // In a browser NativeWind draws "system" as light, so it gets the resolved scheme.
  useLayoutEffect(() => colorScheme.set(resolvedScheme), [resolvedScheme]);

  useLayoutEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  useEffect(() => {
    window.addEventListener("keydown", toggleWithSpace);
    return () => window.removeEventListener("keydown", toggleWithSpace);
  }, []);
}
