import { createSlice } from "@reduxjs/toolkit";
import type { PayloadAction } from "@reduxjs/toolkit";

import type { RootState } from "@/store";
import { addAttempts, applySnapshot } from "@/store/actions";
import type { SessionRecord } from "@/types/progress";

export interface SessionsState {
  /** At most one for each mode. */
  active: SessionRecord[];
  /** The one finished session kept in memory, for its last feedback and its Result. */
  lastFinished: SessionRecord | null;
}

const initialState: SessionsState = { active: [], lastFinished: null };

const sessionsSlice = createSlice({
  name: "sessions",
  initialState,
  reducers: {
    removeActiveRecord(state, { payload: sessionId }: PayloadAction<string>) {
      state.active = state.active.filter(({ session }) => session.id !== sessionId);
    },
    setActiveRecord(state, { payload }: PayloadAction<SessionRecord>) {
      state.active = [
        ...state.active.filter(({ session }) => session.mode !== payload.session.mode),
        payload,
      ];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(applySnapshot, (_state, { payload }) => ({
        active: payload.activeSessions,
        lastFinished: null,
      }))
      .addCase(addAttempts, (state, { payload }) => {
        const index = state.active.findIndex(
          ({ session }) => session.id === payload.session.id,
        );
        if (index < 0) return;
        const record = state.active[index];
        record.session = payload.session;
        record.attempts.push(...payload.attempts);
        if (payload.session.status === "finished") {
          state.active.splice(index, 1);
          state.lastFinished = record;
        }
      }),
});

export const { removeActiveRecord, setActiveRecord } = sessionsSlice.actions;
export default sessionsSlice.reducer;

export function selectActiveRecord(
  { sessions }: RootState,
  sessionId: string,
): SessionRecord | undefined {
  return sessions.active.find(({ session }) => session.id === sessionId);
}

export function selectSessionRecord(
  state: RootState,
  sessionId: string,
): SessionRecord | undefined {
  const { lastFinished } = state.sessions;
  return lastFinished?.session.id === sessionId
    ? lastFinished
    : selectActiveRecord(state, sessionId);
}
