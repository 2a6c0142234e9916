import { createAppStore } from "@/store";
import { loadLibrary } from "@/store/slices/librarySlice";
import { loadProgress } from "@/store/slices/progressSlice";
import { selectSessionRecord } from "@/store/slices/sessionsSlice";
import { saveSession, startSession, submitAnswer } from "@/store/slices/sessionThunks";
import { getGiven } from "./bank";

function flushTimers() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** The Redux store after launch, with shortcuts for what the screens dispatch. */
export async function launchStore(services) {
  const store = createAppStore(services);
  await Promise.all([
    store.dispatch(loadProgress()),
    store.dispatch(loadLibrary()),
    flushTimers(),
  ]);

  function getSession(sessionId) {
    return selectSessionRecord(store.getState(), sessionId)?.session;
  }

  return {
    ...store,
    getSession,
    startSession: async (request) =>
      getSession(await store.dispatch(startSession(request))),
    answerQuestion(session, position, isCorrect) {
      const given = getGiven(session.questionIds[position], isCorrect);
      return store.dispatch(
        submitAnswer(session.id, { position, given, unsure: false }, 1000),
      );
    },
    saveDraft: (session, position, changes) =>
      store.dispatch(saveSession(session.id, { draft: { position, changes } })),
  };
}
