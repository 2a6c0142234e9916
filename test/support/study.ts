import { replayAttempts } from "@/lib/study/question-state";
import { catalog } from "./bank";
import { NOON, TODAY } from "./environment";

export function createAttempt(overrides = {}) {
  return {
    id: "attempt",
    questionId: "question",
    sessionId: "session",
    position: 0,
    mode: "lesson",
    answeredAt: NOON,
    day: TODAY,
    correct: true,
    given: "0",
    unsure: false,
    firstKeyMs: null,
    submitMs: null,
    quick: false,
    stepUp: null,
    ...overrides,
  };
}

/** The state of one question after these attempts. */
export function replayQuestion(...overrides) {
  return replayAttempts(overrides.map((fields) => createAttempt(fields))).get("question");
}

export function createAttempts(questionIds, overrides = {}) {
  return questionIds.map((questionId) => createAttempt({ questionId, ...overrides }));
}

export function createContext({ attempts = [], ...overrides } = {}) {
  return {
    catalog,
    states: replayAttempts(attempts),
    bookmarks: new Set(),
    today: TODAY,
    isPremium: false,
    targetExamId: null,
    ...overrides,
  };
}

export function createRequest(overrides = {}) {
  return { mode: "lesson", filter: "all", scope: ["exam:101"], length: 10, ...overrides };
}
