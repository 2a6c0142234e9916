import { REVIEW_CLEARING_STREAK } from "@/constants/study";
import type { Attempt, QuestionState } from "@/types/progress";
import { getNextSpeedRecord } from "./recall-speed";
import { getNextSchedule } from "./spaced-review";

export function applyAttempt(
  previous: QuestionState | undefined,
  attempt: Attempt,
): QuestionState {
  const streak = attempt.correct ? (previous?.streak ?? 0) + 1 : 0;
  const wasFlagged = previous?.needsReview ?? false;
  return {
    questionId: attempt.questionId,
    timesAnswered: (previous?.timesAnswered ?? 0) + 1,
    streak,
    needsReview: !attempt.correct || (wasFlagged && streak < REVIEW_CLEARING_STREAK),
    lastAnsweredAt: attempt.answeredAt,
    firstDay: previous?.firstDay ?? attempt.day,
    lastDay: attempt.day,
    ...getNextSchedule(previous, attempt),
    ...getNextSpeedRecord(previous, attempt),
  };
}

/** Pass `states` to continue a replay; it is updated in place. */
export function replayAttempts(
  attempts: readonly Attempt[],
  states = new Map<string, QuestionState>(),
): Map<string, QuestionState> {
  for (const attempt of attempts) {
    states.set(attempt.questionId, applyAttempt(states.get(attempt.questionId), attempt));
  }
  return states;
}
