import { findNextSteps, getRecommendation } from "@/lib/study/recommendation";
import type { NextSteps, Recommendation } from "@/lib/study/recommendation";
import { useFocusedSelector } from "./use-focused-selector";
import { useStudyContext } from "./use-study-context";

export function useNextSteps(): { steps: NextSteps; recommendation: Recommendation } {
  const context = useStudyContext();
  const activeRecords = useFocusedSelector((state) => state.sessions.active);
  const steps = findNextSteps(
    context,
    activeRecords.map(({ session }) => session),
  );
  return { steps, recommendation: getRecommendation(context, steps) };
}
