import { AVERAGE_WINDOW_DAYS } from "@/constants/study";
import type { Attempt, DailyStat, DayKey } from "@/types/progress";
import { countDaysBetween, listDaysEndingOn } from "./calendar";

export type DailyStats = ReadonlyMap<DayKey, DailyStat>;

export interface DayActivity extends DailyStat {
  /** The answers of the 7 days before this one, divided by 7. */
  average: number;
}

export function addToDailyStat(stat: DailyStat | undefined, attempt: Attempt): DailyStat {
  return {
    day: attempt.day,
    answered: (stat?.answered ?? 0) + 1,
    correct: (stat?.correct ?? 0) + (attempt.correct ? 1 : 0),
  };
}

/** The last `dayCount` days, oldest first, with zeros for days without answers. */
export function listDailyActivity(
  stats: DailyStats,
  today: DayKey,
  dayCount: number,
): DayActivity[] {
  const days = listDaysEndingOn(today, dayCount + AVERAGE_WINDOW_DAYS).map(
    (day) => stats.get(day) ?? { day, answered: 0, correct: 0 },
  );
  return days.slice(AVERAGE_WINDOW_DAYS).map((stat, index) => {
    const precedingDays = days.slice(index, index + AVERAGE_WINDOW_DAYS);
    const precedingTotal = precedingDays.reduce((sum, { answered }) => sum + answered, 0);
    return { ...stat, average: precedingTotal / AVERAGE_WINDOW_DAYS };
  });
}

/** Consecutive study days. Today does not break the run before it is over. */
export function countStudyDayRun(stats: DailyStats, today: DayKey): number {
  const studiedDayAges = new Set(
    [...stats.keys()].map((day) => countDaysBetween(day, today)),
  );
  const firstAge = studiedDayAges.has(0) ? 0 : 1;
  let dayCount = 0;
  while (studiedDayAges.has(firstAge + dayCount)) dayCount += 1;
  return dayCount;
}
