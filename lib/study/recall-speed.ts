import { stripMarkup } from "@/lib/catalog/markup";
import type { Attempt, QuestionState } from "@/types/progress";
import { normalizeTypedInput } from "./command-match";

/** Weakest first. */
export const RECALL_LEVELS = ["learning", "new", "recalled", "instant"] as const;
export type RecallLevel = (typeof RECALL_LEVELS)[number];

export interface RecallTiming {
  firstKeyMs: number | null;
  submitMs: number;
}

const RECALL_ALLOWANCE_MS = 3000;
const READING_MS_PER_ASCII_CHARACTER = 50;
const READING_MS_PER_JAPANESE_CHARACTER = 120;
const SUBMIT_ALLOWANCE_MS = 2000;
const TYPING_MS_PER_CHARACTER = 600;
const INSTANT_DAY_COUNT = 2;

function getReadingMs(prompt: string): number {
  const text = stripMarkup(prompt);
  const japaneseLength = text.replace(/[\n -~]/g, "").length;
  return (
    japaneseLength * READING_MS_PER_JAPANESE_CHARACTER +
    (text.length - japaneseLength) * READING_MS_PER_ASCII_CHARACTER
  );
}

export function isQuickRecall(
  { firstKeyMs, submitMs }: RecallTiming,
  prompt: string,
  given: string,
): boolean {
  if (firstKeyMs === null) return false;
  const typingAllowanceMs =
    SUBMIT_ALLOWANCE_MS + normalizeTypedInput(given).length * TYPING_MS_PER_CHARACTER;
  return (
    firstKeyMs <= RECALL_ALLOWANCE_MS + getReadingMs(prompt) &&
    submitMs - firstKeyMs <= typingAllowanceMs
  );
}

type SpeedRecord = Pick<QuestionState, "quickDayCount" | "lastSpeedDay">;

export function getNextSpeedRecord(
  previous: QuestionState | undefined,
  attempt: Attempt,
): SpeedRecord {
  const { quickDayCount = 0, lastSpeedDay = null } = previous ?? {};
  // A mock exam does not time its answers, so a right one says nothing about speed.
  const isUntimedSuccess = attempt.correct && attempt.submitMs === null;
  if (isUntimedSuccess || attempt.day === lastSpeedDay)
    return { quickDayCount, lastSpeedDay };
  return {
    quickDayCount: attempt.correct && attempt.quick ? quickDayCount + 1 : 0,
    lastSpeedDay: attempt.day,
  };
}

export function getRecallLevel(state: QuestionState | undefined): RecallLevel {
  if (!state) return "new";
  if (state.streak === 0) return "learning";
  return state.quickDayCount >= INSTANT_DAY_COUNT ? "instant" : "recalled";
}

/** The level that an answer raised a drill to, if it raised it. */
export function findStepUp(
  previous: QuestionState | undefined,
  next: QuestionState,
): Attempt["stepUp"] {
  const level = getRecallLevel(next);
  if (level !== "recalled" && level !== "instant") return null;
  return RECALL_LEVELS.indexOf(level) > RECALL_LEVELS.indexOf(getRecallLevel(previous))
    ? level
    : null;
}
