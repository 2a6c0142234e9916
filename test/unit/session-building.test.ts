import * as fc from "fast-check";

import { gradeAnswer } from "@/lib/study/answer";
import {
  decodeOptionOrder,
  encodeSelection,
  toggleOption,
} from "@/lib/study/choice-answer";
import { buildSession } from "@/lib/study/session";
import { getPermutations } from "@/scripts/content/option-variants";
import { catalog, listIds, questions } from "../support/bank";
import { createEnvironment } from "../support/environment";
import {
  createAttempt,
  createAttempts,
  createContext,
  createRequest,
} from "../support/study";

function buildIds(context, requestOverrides, seed = 1) {
  return (
    buildSession(context, createRequest(requestOverrides), createEnvironment(seed))
      ?.session.questionIds ?? []
  );
}

const ids = listIds("subtopic:101.1", "choice");
const scope = ["subtopic:101.1"];

test("exam 102 and topic 102 give different questions", () => {
  const listExamIds = (entry) =>
    new Set(
      buildIds(createContext(), { scope: [entry], length: "all" }).map(
        (id) => catalog.questionsById.get(id).path.exam.id,
      ),
    );
  expect([listExamIds("exam:102"), listExamIds("topic:102")]).toEqual([
    new Set(["102"]),
    new Set(["101"]),
  ]);
});

test("unanswered questions come first, then the longest unseen", () => {
  const attempts = ids
    .slice(2)
    .map((questionId, index) => createAttempt({ questionId, answeredAt: 1000 + index }));
  expect(buildIds(createContext({ attempts }), { scope, length: 3 }).sort()).toEqual(
    ids.slice(0, 3).sort(),
  );
});

test("ties between unanswered questions break at random", () => {
  const environment = createEnvironment();
  const request = createRequest({ scope, length: 1 });
  const picked = Array.from(
    { length: 300 },
    () => buildSession(createContext(), request, environment).session.questionIds[0],
  );
  expect(new Set(picked)).toEqual(new Set(ids));
});

test.each([
  [{ filter: "unanswered" }, ids.slice(3)],
  [{ filter: "review" }, [ids[0]]],
  [{ filter: "streak", streakMin: 1 }, [ids[1], ids[2]]],
  [{ filter: "streak", streakMin: 2 }, [ids[1]]],
  [{ filter: "streak", streakMin: 3 }, []],
  [{ filter: "due" }, [ids[2]]],
  [{ filter: "bookmarked" }, [ids[5]]],
])("the filter %j selects its questions", (filter, expected) => {
  const context = createContext({
    attempts: [
      ...createAttempts([ids[0]], { correct: false }),
      ...createAttempts([ids[1], ids[1]]),
      ...createAttempts([ids[2]], { day: "2026-12-01" }),
    ],
    bookmarks: new Set([ids[5]]),
  });
  expect(new Set(buildIds(context, { ...filter, scope, length: "all" }))).toEqual(
    new Set(expected),
  );
});

test("no request serves a free user a 201 or 202 question", () => {
  const premiumIds = [...listIds("exam:201"), ...listIds("exam:202")];
  const context = createContext({
    attempts: createAttempts(premiumIds, { correct: false, day: "2026-12-01" }),
    bookmarks: new Set(premiumIds),
    targetExamId: "201",
  });
  const request = fc.record({
    mode: fc.constantFrom("lesson", "command", "mock"),
    examId: fc.constantFrom("101", "201", "202"),
    filter: fc.constantFrom("all", "review", "due", "bookmarked"),
    scope: fc.subarray(["exam:101", "exam:201", "topic:202", "subtopic:207.1"]),
    questionIds: fc.constantFrom(undefined, premiumIds),
    length: fc.constant("all"),
  });
  fc.assert(
    fc.property(request, (overrides) => {
      expect(
        buildIds(context, overrides).filter(
          (id) => catalog.questionsById.get(id).path.exam.premium,
        ),
      ).toEqual([]);
    }),
  );
});

describe("choice grading", () => {
  const findQuestion = (keyCount) =>
    questions.find(({ correctIdx }) => correctIdx?.length === keyCount);

  function gradePicks(question, optionOrder, pickedTexts) {
    const displayedIndexes = decodeOptionOrder(optionOrder);
    const selection = displayedIndexes
      .filter((optionIndex) => pickedTexts.includes(question.options[optionIndex]))
      .reduce(
        (picks, optionIndex) =>
          toggleOption(picks, optionIndex, question.correctIdx.length),
        [],
      );
    const answer = { position: 0, given: encodeSelection(selection), unsure: false };
    return gradeAnswer(
      createContext(),
      { id: "session" },
      question,
      answer,
      createEnvironment(),
    ).attempt.correct;
  }

  test.each([1, 2])(
    "with %i keys, the right options are correct in all 24 orders",
    (keyCount) => {
      const question = findQuestion(keyCount);
      const keyTexts = question.correctIdx.map((index) => question.options[index]);
      const verdicts = getPermutations([0, 1, 2, 3]).map((order) =>
        gradePicks(question, order.join(""), keyTexts),
      );
      expect(verdicts).toEqual(Array(24).fill(true));
    },
  );

  test("Choose 2 is correct only for exactly the keys", () => {
    const question = findQuestion(2);
    fc.assert(
      fc.property(fc.subarray([0, 1, 2, 3]), (picks) => {
        const verdict = gradePicks(
          question,
          "2031",
          picks.map((index) => question.options[index]),
        );
        expect(verdict).toBe(picks.join() === question.correctIdx.join());
      }),
    );
  });
});
