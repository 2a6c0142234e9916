import { useState } from "react";

import { chooseExam } from "@/lib/study/context";
import { useStudyContext } from "./use-study-context";

/** The exam that a screen's exam chips show, and the function that selects another. */
export function useChosenExam(): [examId: string, selectExam: (examId: string) => void] {
  const context = useStudyContext();
  const [preferredExamId, setPreferredExamId] = useState<string>();
  return [chooseExam(context, preferredExamId).id, setPreferredExamId];
}
