import { useEffect, useLayoutEffect } from "react";
import type { PropsWithChildren, ReactElement } from "react";
import { useColorScheme } from "react-native";
import { DefaultTheme, ThemeProvider } from "@react-navigation/native";
import type { Theme } from "@react-navigation/native";
import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";

import { PALETTES } from "@/constants/palette";
import { useAppSelector } from "@/hooks/redux";
import { LanguageContext } from "@/hooks/use-language";
import { PaletteContext } from "@/hooks/use-palette";
import { usePlatformAppearance } from "@/hooks/use-platform-appearance";
import { i18n, resolveLanguage } from "@/lib/i18n";
import type { ColorScheme } from "@/types/settings";

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { primary, background, foreground, border, destructive } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: {
      primary,
      background,
      card: background,
      text: foreground,
      border,
      notification: destructive,
    },
  };
}

/** Applies the language and theme from Settings, following the system where they say so. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useAppSelector((state) => state.settings.theme);
  const languageSetting = useAppSelector((state) => state.settings.language);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [systemLocale] = useLocales();
  const resolvedScheme = theme === "system" ? systemScheme : theme;
  const language = resolveLanguage(languageSetting, systemLocale.languageCode);
  const palette = PALETTES[resolvedScheme];

  usePlatformAppearance({ theme, resolvedScheme, language });

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <ThemeProvider value={createNavigationTheme(resolvedScheme)}>
        <LanguageContext value={language}>{children}</LanguageContext>
      </ThemeProvider>
      <StatusBar style={resolvedScheme === "dark" ? "light" : "dark"} />
    </PaletteContext>
  );
}
