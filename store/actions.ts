/** Actions that update both the progress and the sessions slice, after a committed write. */
import { createAction } from "@reduxjs/toolkit";

import type { ProgressSnapshot } from "@/lib/services/progress-store";
import type { Attempt, MockScore, QuestionState, Session } from "@/types/progress";

export const applySnapshot = createAction<ProgressSnapshot>("applySnapshot");

export const addAttempts = createAction<{
  attempts: Attempt[];
  states: QuestionState[];
  session: Session;
  score?: MockScore;
}>("addAttempts");
