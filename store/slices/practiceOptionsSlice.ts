import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

import { QUICK_SESSION_LENGTH } from "@/constants/study";
import type { PracticeMode, SessionFilter, SessionLength } from "@/types/progress";

/** The filter and count chips, which hold while the learner moves between syllabus levels. */
export interface PracticeOptions {
  filter: SessionFilter;
  streakMin: number;
  length: SessionLength;
}

export type PracticeOptionsState = Record<PracticeMode, PracticeOptions>;

const DEFAULT_OPTIONS: PracticeOptions = {
  filter: "all",
  streakMin: 1,
  length: QUICK_SESSION_LENGTH,
};
const initialState: PracticeOptionsState = {
  lesson: DEFAULT_OPTIONS,
  command: DEFAULT_OPTIONS,
};

const practiceOptionsSlice = createSlice({
  name: "practiceOptions",
  initialState,
  reducers: {
    updatePracticeOptions(
      state,
      action: PayloadAction<{ mode: PracticeMode; changes: Partial<PracticeOptions> }>,
    ) {
      Object.assign(state[action.payload.mode], action.payload.changes);
    },
  },
});

export const { updatePracticeOptions } = practiceOptionsSlice.actions;
export default practiceOptionsSlice.reducer;
