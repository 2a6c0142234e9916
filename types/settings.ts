import type { Language } from "./content";
import type { DayKey } from "./progress";

export type ColorScheme = "light" | "dark";

export interface Settings {
  language: "system" | Language;
  theme: "system" | ColorScheme;
  dailyGoal: number;
  targetExamId: string | null;
  targetDay: DayKey | null;
  isTargetOfferDismissed: boolean;
  isPremium: boolean;
  lastEntitlementCheck: number | null;
  lastContentVersion: number;
}
