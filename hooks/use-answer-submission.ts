import { useState } from "react";

import type { Answer } from "@/lib/study/answer";
import { submitAnswer } from "@/store/slices/sessionThunks";
import type { Session } from "@/types/progress";
import { useAppDispatch } from "./redux";
import { useStopwatch } from "./use-stopwatch";

export interface AnswerSubmission {
  /** The answer whose write failed, until another is submitted. */
  failedAnswer: Answer | null;
  saveAnswer(answer: Omit<Answer, "position">): void;
}

export function useAnswerSubmission(
  { id, activeMs }: Session,
  position: number,
): AnswerSubmission {
  const dispatch = useAppDispatch();
  const getActiveMs = useStopwatch(activeMs);
  const [failedAnswer, setFailedAnswer] = useState<Answer | null>(null);

  function saveAnswer(fields: Omit<Answer, "position">): void {
    const answer = { ...fields, position };
    setFailedAnswer(null);
    dispatch(submitAnswer(id, answer, getActiveMs())).catch(() =>
      setFailedAnswer(answer),
    );
  }

  return {
    failedAnswer: failedAnswer?.position === position ? failedAnswer : null,
    saveAnswer,
  };
}
