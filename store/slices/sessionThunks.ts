/** Each thunk rejects when its write fails. */
import { answerQuestion } from "@/lib/study/answer";
import type { Answer } from "@/lib/study/answer";
import { gradeMock } from "@/lib/study/mock-grading";
import { buildSession } from "@/lib/study/session";
import type { SessionRequest } from "@/lib/study/session";
import type { AppThunk } from "@/store";
import { addAttempts } from "@/store/actions";
import type { MockDraft, Session } from "@/types/progress";
import { selectLibrary } from "./librarySlice";
import { selectStudyContext } from "./progressSlice";
import { removeActiveRecord, selectActiveRecord, setActiveRecord } from "./sessionsSlice";

/** Resolves to the new session's id, or to null when no question matches. */
export function startSession(request: SessionRequest): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { progressStore, environment }) => {
    const record = buildSession(selectStudyContext(getState()), request, environment);
    if (!record) return null;
    await progressStore.startSession(record.session, record.drafts);
    dispatch(setActiveRecord(record));
    return record.session.id;
  };
}

export function abandonSession(sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { progressStore }) => {
    const record = selectActiveRecord(getState(), sessionId);
    if (!record) return;
    await progressStore.updateSession(
      { ...record.session, status: "abandoned" },
      record.drafts,
    );
    dispatch(removeActiveRecord(sessionId));
  };
}

/** The state changes, and so feedback shows, only after the write has committed. */
export function submitAnswer(
  sessionId: string,
  answer: Answer,
  activeMs: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { progressStore, environment }) => {
    const state = getState();
    const record = selectActiveRecord(state, sessionId);
    if (!record) return;
    const question = selectLibrary(state).getQuestion(
      record.session.questionIds[answer.position],
    );
    const change = answerQuestion(
      selectStudyContext(state),
      { ...record.session, activeMs },
      question,
      answer,
      environment,
    );
    if ((await progressStore.recordAnswer(change)) === "stale") return;
    dispatch(
      addAttempts({
        attempts: [change.attempt],
        states: [change.state],
        session: change.session,
      }),
    );
  };
}

export interface SessionEdit extends Partial<Pick<Session, "currentIndex" | "activeMs">> {
  draft?: { position: number; changes: Partial<MockDraft> };
}

/** Shows the edit at once and writes the whole record, so any later save repairs a failed one. */
export function saveSession(
  sessionId: string,
  { draft, ...sessionChanges }: SessionEdit = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { progressStore, environment }) => {
    const record = selectActiveRecord(getState(), sessionId);
    if (!record) return;
    const session = {
      ...record.session,
      ...sessionChanges,
      lastUsedAt: environment.getTime(),
    };
    const drafts = draft
      ? record.drafts.map((stored, position) =>
          position === draft.position ? { ...stored, ...draft.changes } : stored,
        )
      : record.drafts;
    dispatch(setActiveRecord({ ...record, session, drafts }));
    await progressStore.updateSession(session, drafts);
  };
}

export function submitMock(sessionId: string, activeMs: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { progressStore, environment }) => {
    const state = getState();
    const record = selectActiveRecord(state, sessionId);
    if (!record) return;
    const timedRecord = { ...record, session: { ...record.session, activeMs } };
    const change = gradeMock(
      selectStudyContext(state),
      selectLibrary(state),
      timedRecord,
      environment,
    );
    if ((await progressStore.recordMock(change)) === "saved")
      dispatch(addAttempts(change));
  };
}
