import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";

import type { DayKey } from "@/types/progress";

const EPOCH_DAY = "1970-01-01";
// Readiness and due counts ask about the same few dates thousands of times.
const dayNumbers = new Map<DayKey, number>();

export function getDayKey(time: number | Date): DayKey {
  return formatISO(time, { representation: "date" });
}

export function parseDayKey(day: DayKey): Date {
  return parseISO(day);
}

export function shiftDay(day: DayKey, dayCount: number): DayKey {
  return getDayKey(addDays(parseDayKey(day), dayCount));
}

function getDayNumber(day: DayKey): number {
  let dayNumber = dayNumbers.get(day);
  if (dayNumber === undefined) {
    dayNumber = differenceInCalendarDays(parseDayKey(day), parseDayKey(EPOCH_DAY));
    dayNumbers.set(day, dayNumber);
  }
  return dayNumber;
}

export function countDaysBetween(firstDay: DayKey, lastDay: DayKey): number {
  return getDayNumber(lastDay) - getDayNumber(firstDay);
}

/** `dayCount` consecutive days, oldest first. */
export function listDaysEndingOn(lastDay: DayKey, dayCount: number): DayKey[] {
  return Array.from({ length: dayCount }, (_, index) =>
    shiftDay(lastDay, index + 1 - dayCount),
  );
}

export function getMsUntilMidnight(time: number): number {
  return startOfDay(addDays(time, 1)).getTime() - time;
}
