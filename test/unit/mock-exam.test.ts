import * as fc from "fast-check";

import { gradeMock } from "@/lib/study/mock-grading";
import { selectMockQuestions } from "@/lib/study/mock-selection";
import { replayAttempts } from "@/lib/study/question-state";
import { buildSession } from "@/lib/study/session";
import { catalog, getGiven, library, listIds } from "../support/bank";
import { createEnvironment } from "../support/environment";
import { createAttempt, createAttempts, createContext } from "../support/study";

describe.each(["101", "102", "201", "202"])("a mock of exam %s", (examId) => {
  const examIds = listIds(`exam:${examId}`);
  const weightedSubtopicIds = [...catalog.pathsBySubtopicId.values()]
    .filter(({ exam }) => exam.id === examId)
    .flatMap(({ subtopic }) => Array(subtopic.weight).fill(subtopic.id));

  /** Runs `assertMock` for learners who have seen from none to all of the exam. */
  function checkForAnyHistory(assertMock) {
    fc.assert(
      fc.property(fc.nat(), fc.integer({ min: 0, max: 10 }), (seed, seenTenths) => {
        const environment = createEnvironment(seed);
        const attempts = examIds
          .filter(() => environment.getRandom() < seenTenths / 10)
          .map((questionId) =>
            createAttempt({
              questionId,
              answeredAt: Math.floor(environment.getRandom() * 1e9),
            }),
          );
        assertMock(createContext({ attempts, isPremium: true }), environment);
      }),
      { numRuns: 20 },
    );
  }

  test("matches the weights exactly, with 12 typed questions and no repeats", () => {
    checkForAnyHistory((context, { getRandom }) => {
      const selected = selectMockQuestions(context, examId, getRandom);
      expect(selected.map(({ path }) => path.subtopic.id).sort()).toEqual(
        weightedSubtopicIds,
      );
      expect(selected.filter(({ kind }) => kind === "command")).toHaveLength(12);
      expect(new Set(selected).size).toBe(60);
    });
  });

  test("shares no question with the four fully answered before it", () => {
    checkForAnyHistory((context, environment) => {
      const askedIds = new Set();
      for (let round = 0; round < 5; round += 1) {
        const ids = selectMockQuestions(context, examId, environment.getRandom).map(
          ({ id }) => id,
        );
        ids.forEach((id) => askedIds.add(id));
        replayAttempts(
          createAttempts(ids, { answeredAt: environment.getTime() }),
          context.states,
        );
      }
      expect(askedIds.size).toBe(300);
    });
  });
});

test("typed slots go to the objectives that still have fresh drills", () => {
  const freshIds = listIds("topic:103", "command");
  const seenIds = listIds("exam:101", "command").filter((id) => !freshIds.includes(id));
  const selected = selectMockQuestions(
    createContext({ attempts: createAttempts(seenIds) }),
    "101",
    createEnvironment().getRandom,
  );
  expect(selected.filter(({ id }) => freshIds.includes(id))).toHaveLength(12);
});

describe("handing in", () => {
  const environment = createEnvironment();
  const record = buildSession(
    createContext(),
    { mode: "mock", examId: "101" },
    environment,
  );

  function gradeDrafts(getDraftText) {
    const drafts = record.session.questionIds.map((id, position) => ({
      given: getDraftText(id, position),
      flagged: false,
    }));
    return gradeMock(createContext(), library, { ...record, drafts }, environment);
  }

  test("blanks score as wrong and record no attempt", () => {
    const { score, attempts } = gradeDrafts((id, position) =>
      position < 40 ? getGiven(id, position < 30) : "",
    );
    expect(score).toMatchObject({ examId: "101", correctCount: 30, questionCount: 60 });
    expect(attempts).toHaveLength(40);
  });

  test("a typed answer in kana records no attempt", () => {
    expect(
      gradeDrafts((id) => (library.getQuestion(id).kind === "command" ? "あ" : ""))
        .attempts,
    ).toEqual([]);
  });
});
