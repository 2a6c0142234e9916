import { EMPTY_HISTORY } from "@/lib/services/progress-store";
import type { ProgressStore } from "@/lib/services/progress-store";
import { addToDailyStat } from "@/lib/study/daily-activity";
import { replayAttempts } from "@/lib/study/question-state";

function cloneJson(value) {
  return JSON.parse(JSON.stringify(value));
}

/** Keeps only the history, and derives states and daily totals by replay. */
export function createMemoryProgressStore(): ProgressStore {
  let history = cloneJson(EMPTY_HISTORY);

  function buildRecord(session) {
    return cloneJson({
      session,
      attempts: history.attempts.filter(({ sessionId }) => sessionId === session.id),
      drafts:
        history.answerSheets.find(({ sessionId }) => sessionId === session.id)?.drafts ??
        [],
    });
  }

  function saveDrafts(sessionId, drafts) {
    if (drafts.length === 0) return;
    history.answerSheets = [
      ...history.answerSheets.filter((sheet) => sheet.sessionId !== sessionId),
      { sessionId, drafts },
    ];
  }

  function updateActiveSession(session, writeRelatedRows, maxStoredIndex = Infinity) {
    const index = history.sessions.findIndex(
      ({ id, status, currentIndex }) =>
        id === session.id && status === "active" && currentIndex <= maxStoredIndex,
    );
    if (index < 0) return "stale";
    history.sessions[index] = session;
    writeRelatedRows();
    return "saved";
  }

  return {
    async loadSnapshot() {
      const dailyStats = new Map();
      for (const attempt of history.attempts)
        dailyStats.set(attempt.day, addToDailyStat(dailyStats.get(attempt.day), attempt));
      return {
        states: [...replayAttempts(history.attempts).values()],
        dailyStats: [...dailyStats.values()],
        activeSessions: history.sessions
          .filter(({ status }) => status === "active")
          .map(buildRecord),
        mockScores: [...history.mockScores],
        bookmarks: [...history.bookmarks],
      };
    },
    async findSession(sessionId) {
      const session = history.sessions.find(({ id }) => id === sessionId);
      return session ? buildRecord(session) : null;
    },
    async startSession(session, drafts) {
      history.sessions = history.sessions.map((stored) =>
        stored.status === "active" && stored.mode === session.mode
          ? { ...stored, status: "abandoned" }
          : stored,
      );
      history.sessions.push(session);
      saveDrafts(session.id, drafts);
    },
    updateSession: async (session, drafts) =>
      updateActiveSession(session, () => saveDrafts(session.id, drafts)),
    recordAnswer: async ({ attempt, session }) =>
      updateActiveSession(
        session,
        () => history.attempts.push(attempt),
        attempt.position,
      ),
    recordMock: async ({ attempts, session, score }) =>
      updateActiveSession(session, () => {
        history.attempts.push(...attempts);
        history.mockScores.push(score);
      }),
    async setBookmark(questionId, isBookmarked) {
      history.bookmarks = history.bookmarks.filter((id) => id !== questionId);
      if (isBookmarked) history.bookmarks.push(questionId);
    },
    readHistory: async () => cloneJson(history),
    async replaceHistory(replacement) {
      history = cloneJson(replacement);
    },
  };
}
