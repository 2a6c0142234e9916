import { FSRSAlgorithm, Rating } from "ts-fsrs";

import type { Attempt, DayKey, QuestionState } from "@/types/progress";
import { countDaysBetween } from "./calendar";

type Schedule = Pick<QuestionState, "stability" | "difficulty" | "intervalDays">;

// The algorithm is fed local calendar days; the library's card scheduler counts UTC days.
const algorithm = new FSRSAlgorithm({ enable_fuzz: false });

function getRating({ correct, unsure }: Attempt): Rating {
  if (!correct) return Rating.Again;
  return unsure ? Rating.Hard : Rating.Good;
}

/** Never negative, although the date can move back after a flight or a clock change. */
function countElapsedDays(state: QuestionState, day: DayKey): number {
  return Math.max(0, countDaysBetween(state.lastDay, day));
}

export function getNextSchedule(
  previous: QuestionState | undefined,
  attempt: Attempt,
): Schedule {
  const elapsedDays = previous ? countElapsedDays(previous, attempt.day) : 0;
  const { stability, difficulty } = algorithm.next_state(
    previous ?? null,
    elapsedDays,
    getRating(attempt),
  );
  return {
    stability,
    difficulty,
    intervalDays: algorithm.next_interval(stability, elapsedDays),
  };
}

export function isDue(state: QuestionState | undefined, today: DayKey): boolean {
  return state !== undefined && countElapsedDays(state, today) >= state.intervalDays;
}

/** FSRS predicts full recall straight after any review, so a latest miss is counted as zero. */
export function predictRecall(state: QuestionState | undefined, today: DayKey): number {
  if (!state || state.streak === 0) return 0;
  return algorithm.forgetting_curve(countElapsedDays(state, today), state.stability);
}
