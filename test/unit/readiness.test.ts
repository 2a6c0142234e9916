import { formatCorrectPercent, formatRecall } from "@/lib/i18n/format";
import { summarizeProgress } from "@/lib/study/progress-summary";
import { createObjectiveRequest, getExamReadiness } from "@/lib/study/readiness";
import { listIds } from "../support/bank";
import { createAttempts, createContext } from "../support/study";

const examIds = listIds("exam:101");

describe("with every choice question right and no drill tried", () => {
  const context = createContext({
    attempts: createAttempts(listIds("exam:101", "choice")),
  });
  const readiness = getExamReadiness(context, "101");

  test("the learner is not ready", () => {
    expect(readiness).toMatchObject({
      isReady: false,
      recall: { choice: 1, command: 0 },
    });
  });

  test("the learner is sent to the drills", () => {
    expect(
      readiness.priorities.map(
        (objective) => createObjectiveRequest(context, objective).mode,
      ),
    ).toEqual(["command", "command", "command"]);
  });
});

test.each([
  ["right today", {}, true],
  ["wrong today", { correct: false }, false],
  ["right once, half a year ago", { day: "2026-07-01" }, false],
])("with every question %s, ready is as expected", (_name, overrides, expected) => {
  expect(
    getExamReadiness(
      createContext({ attempts: createAttempts(examIds, overrides) }),
      "101",
    ).isReady,
  ).toBe(expected);
});

test("an objective counts by its exam weight", () => {
  const context = createContext({ attempts: createAttempts(listIds("subtopic:103.1")) });
  expect(getExamReadiness(context, "101").recall).toEqual({
    choice: 4 / 60,
    command: 4 / 60,
  });
});

test("recall just under the ready mark is not rounded up to it", () => {
  expect([0.799, 0.8, 0.57].map(formatRecall)).toEqual(["79%", "80%", "57%"]);
});

test("progress counts distinct questions by their latest attempt", () => {
  const attempts = [
    ...createAttempts(examIds.slice(0, 3), { correct: false }),
    ...createAttempts([examIds[0], "removed-id"]),
  ];
  expect(summarizeProgress(createContext({ attempts }), "exam:101")).toEqual({
    total: examIds.length,
    answered: 3,
    correct: 1,
    review: 3,
  });
});

test("percent correct is a dash with nothing answered", () => {
  expect(formatCorrectPercent(summarizeProgress(createContext(), "exam:101"))).toBe("–");
});
