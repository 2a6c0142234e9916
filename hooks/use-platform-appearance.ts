import { useLayoutEffect } from "react";
import { colorScheme } from "nativewind";

import type { Language } from "@/types/content";
import type { ColorScheme, Settings } from "@/types/settings";

export interface PlatformAppearance {
  theme: Settings["theme"];
  resolvedScheme: ColorScheme;
  language: Language;
}

/** Passes "system" on, because a forced scheme would hide later changes of the phone's. */
export function usePlatformAppearance({ theme }: PlatformAppearance): void {
  useLayoutEffect(() => colorScheme.set(theme), [theme]);
}
