import type { StudyContext } from "@/lib/study/context";
import { selectStudyContext } from "@/store/slices/progressSlice";
import { useFocusedSelector } from "./use-focused-selector";

export function useStudyContext(): StudyContext {
  return useFocusedSelector(selectStudyContext);
}
