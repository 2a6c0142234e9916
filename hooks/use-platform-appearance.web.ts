import { useEffect, useLayoutEffect } from "react";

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
  // The dev server injects the style sheet late, and until then `colorScheme.set` does nothing.
  useLayoutEffect(() => {
    document.documentElement.classList.toggle("dark", resolvedScheme === "dark");
  }, [resolvedScheme]);

  useLayoutEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  useEffect(() => {
    window.addEventListener("keydown", toggleWithSpace);
    return () => window.removeEventListener("keydown", toggleWithSpace);
  }, []);
}
