import { createSelector, createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

import { StoreOpenError } from "@/lib/services/progress-store";
import type { ProgressListener, StoreOpenFailure } from "@/lib/services/progress-store";
import { getDayKey } from "@/lib/study/calendar";
import type { StudyContext } from "@/lib/study/context";
import { addToDailyStat } from "@/lib/study/daily-activity";
import { findResumePosition, finishSession } from "@/lib/study/session";
import type { AppThunk, RootState } from "@/store";
import { addAttempts, applySnapshot } from "@/store/actions";
import type {
  DailyStat,
  DayKey,
  MockScore,
  ProgressHistory,
  QuestionState,
  SessionRecord,
} from "@/types/progress";

export interface ProgressState {
  status: "loading" | "ready" | StoreOpenFailure;
  today: DayKey;
  states: Map<string, QuestionState>;
  dailyStats: Map<DayKey, DailyStat>;
  bookmarks: Set<string>;
  mockScores: MockScore[];
}

const initialState: ProgressState = {
  status: "loading",
  today: "",
  states: new Map(),
  dailyStats: new Map(),
  bookmarks: new Set(),
  mockScores: [],
};

const progressSlice = createSlice({
  name: "progress",
  initialState,
  reducers: {
    setToday(state, action: PayloadAction<DayKey>) {
      state.today = action.payload;
    },
    setLoadFailure(state, action: PayloadAction<StoreOpenFailure>) {
      state.status = action.payload;
    },
    setBookmark(
      state,
      action: PayloadAction<{ questionId: string; isBookmarked: boolean }>,
    ) {
      const { questionId, isBookmarked } = action.payload;
      if (isBookmarked) state.bookmarks.add(questionId);
      else state.bookmarks.delete(questionId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(applySnapshot, (state, { payload }) => {
        state.status = "ready";
        state.states = new Map(payload.states.map((row) => [row.questionId, row]));
        state.dailyStats = new Map(payload.dailyStats.map((row) => [row.day, row]));
        state.bookmarks = new Set(payload.bookmarks);
        state.mockScores = payload.mockScores;
      })
      .addCase(addAttempts, (state, { payload }) => {
        for (const row of payload.states) state.states.set(row.questionId, row);
        for (const attempt of payload.attempts) {
          state.dailyStats.set(
            attempt.day,
            addToDailyStat(state.dailyStats.get(attempt.day), attempt),
          );
          state.today = attempt.day;
        }
        if (payload.score) state.mockScores.push(payload.score);
      }),
});

const { setToday, setLoadFailure, setBookmark } = progressSlice.actions;
export default progressSlice.reducer;

export function refreshToday(): AppThunk {
  return (dispatch, _getState, { environment }) => {
    dispatch(setToday(getDayKey(environment.getTime())));
  };
}

/** Finishes the sessions that a content update left nothing to ask, and returns the others. */
function finishExhaustedSessions(
  records: SessionRecord[],
): AppThunk<Promise<SessionRecord[]>> {
  return async (_dispatch, getState, { progressStore, environment }) => {
    const { catalog } = getState();
    const exhausted = records.filter(
      ({ session }) => findResumePosition(catalog, session) === undefined,
    );
    for (const { session, drafts } of exhausted) {
      await progressStore.updateSession(
        finishSession(session, environment.getTime()),
        drafts,
      );
    }
    return records.filter((record) => !exhausted.includes(record));
  };
}

export function loadProgress(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { progressStore }) => {
    dispatch(refreshToday());
    try {
      const snapshot = await progressStore.loadSnapshot();
      const activeSessions = await dispatch(
        finishExhaustedSessions(snapshot.activeSessions),
      );
      dispatch(applySnapshot({ ...snapshot, activeSessions }));
    } catch (error) {
      dispatch(
        setLoadFailure(error instanceof StoreOpenError ? error.failure : "unreadable"),
      );
    }
  };
}

/** Both Restore and Reset: Reset passes the empty history. */
export function replaceProgress(
  history: ProgressHistory,
  onProgress?: ProgressListener,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { progressStore }) => {
    await progressStore.replaceHistory(history, onProgress);
    await dispatch(loadProgress());
  };
}

export function saveBookmark(
  questionId: string,
  isBookmarked: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { progressStore }) => {
    await progressStore.setBookmark(questionId, isBookmarked);
    dispatch(setBookmark({ questionId, isBookmarked }));
  };
}

export const selectStudyContext: (state: RootState) => StudyContext = createSelector(
  [
    (state: RootState) => state.catalog,
    (state: RootState) => state.progress,
    (state: RootState) => state.settings.isPremium,
    (state: RootState) => state.settings.targetExamId,
  ],
  (catalog, { states, bookmarks, today }, isPremium, targetExamId) => ({
    catalog,
    states,
    bookmarks,
    today,
    isPremium,
    targetExamId,
  }),
);
