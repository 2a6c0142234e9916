import { MAX_DAILY_GOAL, MIN_DAILY_GOAL } from "@/constants/limits";

/** Takes full-width digits and surrounding spaces. Returns null for anything out of range. */
export function parseDailyGoal(input: string): number | null {
  const digits = input.normalize("NFKC").trim();
  if (!/^\d+$/.test(digits)) return null;
  const goal = Number(digits);
  return goal >= MIN_DAILY_GOAL && goal <= MAX_DAILY_GOAL ? goal : null;
}
