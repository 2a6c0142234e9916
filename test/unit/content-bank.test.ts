import { measureCoverage } from "@/scripts/content/coverage";
import { loadContent } from "@/scripts/content/load";
import { catalog, questions } from "../support/bank";

const { objectives } = loadContent();

test("the syllabus has 4 exams, 23 topics and 83 objectives", () => {
  expect([catalog.exams.length, catalog.topics.length, catalog.subtopics.length]).toEqual(
    [4, 23, 83],
  );
});

test("set-ups and assertions do not ship", () => {
  const shippedFields = new Set(questions.flatMap(Object.keys));
  expect(
    ["run", "config", "setup", "assert"].filter((field) => shippedFields.has(field)),
  ).toEqual([]);
});

test("most drills have under 30 spellings", () => {
  const drills = questions.filter(({ kind }) => kind === "command");
  expect(
    drills.filter(({ acceptedAnswers }) => acceptedAnswers.length < 30).length,
  ).toBeGreaterThan(drills.length / 2);
});

describe.each([
  ["101", 0.2, 0.6],
  ["102", 0.2, 0.6],
  ["201", 0.3, 0.35],
  ["202", 0.3, 0.35],
])("exam %s", (examId, minListingRatio, minRunRatio) => {
  const coverage = measureCoverage(
    objectives.filter((objective) => objective.examId === examId),
  );

  test("has at least 420 choice questions and 240 drills", () => {
    expect(coverage.choiceCount).toBeGreaterThanOrEqual(420);
    expect(coverage.typedCount).toBeGreaterThanOrEqual(240);
  });

  test("covers every objective's counts, terms, areas and note", () => {
    expect(coverage.gaps).toEqual([]);
  });

  test("asks for two options in 15-25% of its choice questions", () => {
    expect(coverage.chooseTwoRatio).toBeGreaterThanOrEqual(0.15);
    expect(coverage.chooseTwoRatio).toBeLessThanOrEqual(0.25);
  });

  test("has enough questions with a listing", () => {
    expect(coverage.listingRatio).toBeGreaterThanOrEqual(minListingRatio);
  });

  test("has enough whole commands with a run block", () => {
    expect(coverage.runnableCommandCount / coverage.commandCount).toBeGreaterThanOrEqual(
      minRunRatio,
    );
  });

  test.each(Object.entries(coverage.guessScores))(
    "guessing by %s scores 20-30%%",
    (_strategy, score) => {
      expect(score).toBeGreaterThanOrEqual(0.2);
      expect(score).toBeLessThanOrEqual(0.3);
    },
  );
});
