import type { TFunction } from "i18next";

import { parseScopeEntry } from "@/lib/catalog/catalog";
import type { ProgressSummary } from "@/lib/study/progress-summary";
import type { Language } from "@/types/content";
import type { DayKey, ScopeEntry } from "@/types/progress";

const DAY_STYLES = {
  weekday: { weekday: "short" },
  month: { month: "short" },
  short: { month: "short", day: "numeric" },
  full: { year: "numeric", month: "short", day: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Creating a formatter costs far more than using one.
const dayFormatters = new Map<string, Intl.DateTimeFormat>();

export function formatDay(
  day: DayKey,
  language: Language,
  style: keyof typeof DAY_STYLES,
): string {
  const key = `${language}:${style}`;
  // A cached formatter keeps its time zone, so the day is read and written in UTC.
  const formatter =
    dayFormatters.get(key) ??
    new Intl.DateTimeFormat(language, { ...DAY_STYLES[style], timeZone: "UTC" });
  dayFormatters.set(key, formatter);
  return formatter.format(Date.parse(`${day}T00:00:00Z`));
}

export function formatScope(t: TFunction, entry: ScopeEntry): string {
  const { kind, id } = parseScopeEntry(entry);
  return t(`scope.${kind}`, { id });
}

export function formatCorrectPercent({ answered, correct }: ProgressSummary): string {
  return answered === 0 ? "–" : `${Math.round((correct / answered) * 100)}%`;
}

/** Rounds down, so that 79.6% never reads as the 80% that it has not reached. */
export function formatRecall(recall: number): string {
  return `${Math.floor(recall * 100 + 1e-9)}%`;
}

/** Minutes and seconds, such as 89:05. */
export function formatClock(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

export function formatSeconds(t: TFunction, durationMs: number): string {
  return t("common.seconds", { seconds: (durationMs / 1000).toFixed(1) });
}
