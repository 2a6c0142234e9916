import { shallowEqual } from "react-redux";

import type { ProgressStore } from "@/lib/services/progress-store";
import { replayAttempts } from "@/lib/study/question-state";

/** Whether the stored states and daily totals equal a replay of the stored attempts. */
export async function checkIntegrity(progressStore: ProgressStore): Promise<boolean> {
  const { states, dailyStats } = await progressStore.loadSnapshot();
  const { attempts } = await progressStore.readHistory();
  const replayedStates = replayAttempts(attempts);
  return (
    states.length === replayedStates.size &&
    states.every((state) => shallowEqual(state, replayedStates.get(state.questionId))) &&
    dailyStats.reduce((sum, { answered }) => sum + answered, 0) === attempts.length
  );
}
