/** The contract that every ProgressStore meets. */
import * as fc from "fast-check";

import { createSqliteProgressStore } from "@/lib/device/sqlite/sqlite-progress-store";
import { groupBy } from "@/lib/group-by";
import { EMPTY_HISTORY } from "@/lib/services/progress-store";
import { answerQuestion } from "@/lib/study/answer";
import { gradeMock } from "@/lib/study/mock-grading";
import { replayAttempts } from "@/lib/study/question-state";
import { buildSession } from "@/lib/study/session";
import { launchStore } from "../support/app-store";
import { getGiven, library } from "../support/bank";
import { createEnvironment, TODAY } from "../support/environment";
import { createMemoryProgressStore } from "../support/memory-progress-store";
import { createServices } from "../support/services";
import { openSqlJsDatabase } from "../support/sql-js-database";
import { createContext, createRequest } from "../support/study";

const EMPTY_SNAPSHOT = {
  states: [],
  dailyStats: [],
  activeSessions: [],
  mockScores: [],
  bookmarks: [],
};
const MOCK_REQUEST = { mode: "mock", examId: "101" };

describe.each([
  ["in memory", createMemoryProgressStore],
  ["on SQLite", () => createSqliteProgressStore(openSqlJsDatabase)],
])("ProgressStore %s", (_name, createStore) => {
  const environment = createEnvironment();
  let store;

  beforeEach(() => {
    store = createStore();
  });

  async function startRecord(request = createRequest()) {
    const record = buildSession(createContext(), request, environment);
    await store.startSession(record.session, record.drafts);
    return record;
  }

  function createFirstAnswer(
    { session },
    given = getGiven(session.questionIds[0], true),
  ) {
    const question = library.getQuestion(session.questionIds[0]);
    return answerQuestion(
      createContext(),
      session,
      question,
      { position: 0, given, unsure: false },
      environment,
    );
  }

  function createMockChange(record) {
    const drafts = record.session.questionIds.map((id) => ({
      given: getGiven(id, true),
      flagged: false,
    }));
    return gradeMock(createContext(), library, { ...record, drafts }, environment);
  }

  test("starts empty", async () => {
    expect(await store.loadSnapshot()).toEqual(EMPTY_SNAPSHOT);
  });

  test("stores an answer with its state, daily total and advanced session", async () => {
    const change = createFirstAnswer(await startRecord());
    await store.recordAnswer(change);
    expect(await store.loadSnapshot()).toEqual({
      ...EMPTY_SNAPSHOT,
      states: [change.state],
      dailyStats: [{ day: TODAY, answered: 1, correct: 1 }],
      activeSessions: [
        { session: change.session, attempts: [change.attempt], drafts: [] },
      ],
    });
  });

  test("refuses a second answer for the same position", async () => {
    const record = await startRecord();
    const results = await Promise.all([
      store.recordAnswer(createFirstAnswer(record)),
      store.recordAnswer(createFirstAnswer(record)),
    ]);
    expect(results).toEqual(["saved", "stale"]);
    expect((await store.readHistory()).attempts).toHaveLength(1);
  });

  test("starting a session abandons only the active one of its mode", async () => {
    for (const mode of ["lesson", "command", "lesson"])
      await startRecord(createRequest({ mode }));
    expect((await store.readHistory()).sessions.map(({ status }) => status)).toEqual([
      "abandoned",
      "active",
      "active",
    ]);
  });

  test("refuses an answer for an abandoned session", async () => {
    const abandoned = await startRecord();
    await startRecord();
    expect(await store.recordAnswer(createFirstAnswer(abandoned))).toBe("stale");
  });

  test.each([
    "'); DROP TABLE attempts; --",
    '{"a":[1]}',
    "007",
    "null",
    "ｌｓ 😀 \\u0041\n\t",
  ])("keeps the typed text %j as text", async (given) => {
    const record = await startRecord(createRequest({ mode: "command" }));
    await store.recordAnswer(createFirstAnswer(record, given));
    expect((await store.findSession(record.session.id)).attempts[0].given).toBe(given);
  });

  test("keeps a mock's drafts, position and clock", async () => {
    const record = await startRecord(MOCK_REQUEST);
    const session = { ...record.session, currentIndex: 7, activeMs: 65_000 };
    const drafts = record.drafts.with(7, { given: "1", flagged: true });
    await store.updateSession(session, drafts);
    expect((await store.loadSnapshot()).activeSessions).toEqual([
      { session, drafts, attempts: [] },
    ]);
  });

  test("records a mock once, however often it is handed in", async () => {
    const change = createMockChange(await startRecord(MOCK_REQUEST));
    await Promise.all([store.recordMock(change), store.recordMock(change)]);
    expect(await store.readHistory()).toMatchObject({
      attempts: change.attempts,
      mockScores: [change.score],
    });
  });

  test("a late clock save does not reopen a finished mock", async () => {
    const record = await startRecord(MOCK_REQUEST);
    await store.recordMock(createMockChange(record));
    expect(await store.updateSession(record.session, record.drafts)).toBe("stale");
  });

  test("sets and clears bookmarks", async () => {
    for (const [id, isBookmarked] of [
      ["a", true],
      ["b", true],
      ["b", true],
      ["a", false],
    ])
      await store.setBookmark(id, isBookmarked);
    expect((await store.loadSnapshot()).bookmarks).toEqual(["b"]);
  });

  test("replacing the history with an empty one clears everything", async () => {
    await store.recordMock(createMockChange(await startRecord(MOCK_REQUEST)));
    await startRecord();
    await store.setBookmark("a", true);
    await store.replaceHistory(EMPTY_HISTORY);
    expect([await store.loadSnapshot(), await store.readHistory()]).toEqual([
      EMPTY_SNAPSHOT,
      EMPTY_HISTORY,
    ]);
  });

  test("states and daily totals equal a replay of the attempts, before and after a restore", async () => {
    const studySession = fc.record({
      mode: fc.constantFrom("lesson", "command"),
      gapDays: fc.nat(5),
      results: fc.array(fc.boolean(), { maxLength: 4 }),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(studySession, { maxLength: 12 }),
        async (studySessions) => {
          const services = createServices({ progressStore: createStore() });
          const app = await launchStore(services);
          for (const { mode, gapDays, results } of studySessions) {
            services.environment.advanceDays(gapDays);
            const session = await app.startSession(
              createRequest({ mode, scope: ["subtopic:102.3"], length: 4 }),
            );
            for (const [position, isCorrect] of results.entries())
              await app.answerQuestion(session, position, isCorrect);
          }
          const history = await services.progressStore.readHistory();
          await store.replaceHistory(history);

          const expectedStats = [...groupBy(history.attempts, ({ day }) => day)].map(
            ([day, attempts]) => ({
              day,
              answered: attempts.length,
              correct: attempts.filter(({ correct }) => correct).length,
            }),
          );
          for (const { states, dailyStats } of [
            await services.progressStore.loadSnapshot(),
            await store.loadSnapshot(),
          ]) {
            expect(new Map(states.map((state) => [state.questionId, state]))).toEqual(
              replayAttempts(history.attempts),
            );
            expect(dailyStats).toEqual(expectedStats);
          }
        },
      ),
      { numRuns: 20 },
    );
  });
});
