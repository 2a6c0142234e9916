import * as fc from "fast-check";

import { getAxisTicks } from "@/lib/axis-ticks";
import { countDaysBetween, listDaysEndingOn, shiftDay } from "@/lib/study/calendar";
import { countStudyDayRun, listDailyActivity } from "@/lib/study/daily-activity";
import { parseDailyGoal } from "@/lib/study/daily-goal";
import { TODAY } from "../support/environment";

/** `counts` ends with today's. */
function createStats(counts) {
  const stats = listDaysEndingOn(TODAY, counts.length).map((day, index) => ({
    day,
    answered: counts[index],
    correct: 0,
  }));
  return new Map(
    stats.filter(({ answered }) => answered > 0).map((stat) => [stat.day, stat]),
  );
}

test.each([
  [[99, 10, 10, 10, 10, 10, 10, 10, 14], 10],
  [[7, 14], 1],
  [[14], 0],
])("the average for %j is the 7 days before today divided by 7", (counts, average) => {
  expect(listDailyActivity(createStats(counts), TODAY, 1)).toEqual([
    { day: TODAY, answered: 14, correct: 0, average },
  ]);
});

test.each([
  [[1, 0, 1, 1, 1], 3],
  [[1, 1, 0], 2],
  [[1, 0, 0], 0],
])("the run of study days for %j is %i", (counts, expected) => {
  expect(countStudyDayRun(createStats(counts), TODAY)).toBe(expected);
});

test("shifting a day and counting the days between agree", () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(countDaysBetween(TODAY, shiftDay(TODAY, dayCount))).toBe(dayCount);
    }),
  );
});

test.each([
  ["1", 1],
  ["500", 500],
  [" ３０\u3000", 30],
  ["007", 7],
  ["0", null],
  ["501", null],
  ["", null],
  ["-5", null],
  ["2.5", null],
  ["1e2", null],
  ["2 0", null],
  ["abc", null],
])("the daily goal %j reads as %s", (input, expected) => {
  expect(parseDailyGoal(input)).toBe(expected);
});

test("an axis has three or four whole ticks that cover its data", () => {
  fc.assert(
    fc.property(fc.nat(5000), (maxValue) => {
      const ticks = getAxisTicks(maxValue);
      expect(ticks.every(Number.isInteger)).toBe(true);
      expect([3, 4]).toContain(ticks.length);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(maxValue);
    }),
  );
});
