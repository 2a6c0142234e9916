import { findNextSteps, getRecommendation } from "@/lib/study/recommendation";
import { getStudyPace } from "@/lib/study/study-pace";
import { listIds } from "../support/bank";
import { createAttempts, createContext } from "../support/study";

const choiceIds = listIds("exam:101", "choice");
const drillIds = listIds("exam:101", "command");
const allAnswered = createAttempts([...listIds("exam:101"), ...listIds("exam:102")]);
const createMisses = (ids) => createAttempts(ids, { correct: false });

function computeRecommendation(contextOverrides, sessions = []) {
  const context = createContext(contextOverrides);
  return getRecommendation(context, findNextSteps(context, sessions));
}

test("the session used last comes before everything else", () => {
  const sessions = [1, 3, 2].map((lastUsedAt) => ({
    lastUsedAt,
    questionIds: choiceIds,
  }));
  expect(computeRecommendation({ attempts: createMisses(choiceIds) }, sessions)).toEqual({
    kind: "resume",
    session: sessions[1],
  });
});

test("a session with locked questions is not offered", () => {
  expect(
    computeRecommendation({}, [{ lastUsedAt: 1, questionIds: listIds("exam:201") }]).kind,
  ).toBe("unanswered");
});

test.each([
  [4, "unanswered"],
  [5, "review"],
])("%i flagged questions recommend %s", (count, expected) => {
  expect(
    computeRecommendation({ attempts: createMisses(choiceIds.slice(0, count)) }).kind,
  ).toBe(expected);
});

test.each([
  [3, "lesson"],
  [4, "command"],
])("Review with 3 choice questions and %i drills starts a %s", (drillCount, mode) => {
  const attempts = createMisses([
    ...choiceIds.slice(0, 3),
    ...drillIds.slice(0, drillCount),
  ]);
  expect(computeRecommendation({ attempts })).toMatchObject({
    count: 3 + drillCount,
    request: { mode },
  });
});

test.each([
  ["nothing", [], "lesson", "subtopic:101.1"],
  [
    "its choice questions",
    listIds("subtopic:101.1", "choice"),
    "command",
    "subtopic:101.1",
  ],
  ["all of it", listIds("subtopic:101.1"), "lesson", "subtopic:101.2"],
])(
  "Unanswered works through the lowest subtopic after %s",
  (_name, answeredIds, mode, entry) => {
    expect(
      computeRecommendation({ attempts: createAttempts(answeredIds) }).request,
    ).toMatchObject({ mode, scope: [entry] });
  },
);

test.each([
  ["102", [], "subtopic:105.1"],
  ["102", listIds("exam:102"), "subtopic:101.1"],
  ["201", [], "subtopic:101.1"],
])(
  "with target %s, Unanswered starts there while it is unlocked and unfinished (case %#)",
  (targetExamId, answeredIds, entry) => {
    expect(
      computeRecommendation({ targetExamId, attempts: createAttempts(answeredIds) })
        .request.scope,
    ).toEqual([entry]);
  },
);

test.each([
  [
    "review",
    { attempts: [...allAnswered, ...createMisses([choiceIds[0]])], today: "2027-02-01" },
  ],
  ["due", { attempts: allAnswered, today: "2027-02-01" }],
  ["mock", { attempts: allAnswered }],
])(
  "with nothing unanswered, the order continues with %s",
  (expected, contextOverrides) => {
    expect(computeRecommendation(contextOverrides).kind).toBe(expected);
  },
);

test("locked and removed questions are not counted", () => {
  const context = createContext({
    attempts: createMisses([...listIds("exam:201"), "removed-id"]),
    today: "2027-02-01",
  });
  expect(findNextSteps(context, [])).toMatchObject({
    review: null,
    due: null,
    unanswered: { count: allAnswered.length },
  });
});

test("the pace spreads what was unanswered this morning over the days left", () => {
  const context = createContext({
    attempts: [
      ...createAttempts(listIds("exam:102").slice(43), { day: "2027-01-01" }),
      ...createAttempts(listIds("exam:102").slice(40)),
    ],
  });
  expect(getStudyPace(context, "102", "2027-01-29")).toEqual({
    daysLeft: 21,
    newQuestionsPerDay: 3,
    newQuestionsToday: 3,
  });
});
