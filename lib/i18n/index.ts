// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import type { Language } from "@/types/content";
import type { Settings } from "@/types/settings";
import { en } from "./en";
import { ja } from "./ja";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  resources: { en: { translation: en }, ja: { translation: ja } },
  // Strings are drawn as native text, never as HTML.
  interpolation: { escapeValue: false },
});

export function resolveLanguage(
  setting: Settings["language"],
  systemLanguageCode: string | null,
): Language {
  if (setting !== "system") return setting;
  return systemLanguageCode === "ja" ? "ja" : "en";
}
