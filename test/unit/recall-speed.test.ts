import { shiftDay } from "@/lib/study/calendar";
import {
  buildCommandBoard,
  listSpeedRoundIds,
  searchCommandBoard,
} from "@/lib/study/command-board";
import { getRecallLevel, isQuickRecall } from "@/lib/study/recall-speed";
import { catalog } from "../support/bank";
import { TODAY } from "../support/environment";
import { createAttempts, createContext, replayQuestion } from "../support/study";

const OUTCOMES = {
  quick: { correct: true, quick: true, submitMs: 4000 },
  slow: { correct: true, quick: false, submitMs: 60_000 },
  wrong: { correct: false, quick: false, submitMs: 4000 },
  untimed: { correct: true, quick: false, submitMs: null },
};

function createOutcome(name, dayOffset) {
  return { ...OUTCOMES[name], day: shiftDay(TODAY, dayOffset) };
}

test.each([
  [[], "new"],
  [[["wrong"]], "learning"],
  [[["quick", "quick"]], "recalled"],
  [[["quick"], ["quick"]], "instant"],
  [[["quick"], [], ["quick"]], "instant"],
  [[["quick"], ["slow", "quick"]], "recalled"],
  [[["quick"], ["wrong", "quick"]], "recalled"],
  [[["quick"], ["quick", "slow"]], "instant"],
  [[["quick"], ["quick", "wrong"]], "learning"],
  [[["quick"], ["quick"], ["slow"]], "recalled"],
  [[["quick"], ["quick"], ["untimed"]], "instant"],
])("the attempts of each day %j give the level %s", (days, expected) => {
  const attempts = days.flatMap((names, dayOffset) =>
    names.map((name) => createOutcome(name, dayOffset)),
  );
  expect(getRecallLevel(replayQuestion(...attempts))).toBe(expected);
});

test.each([
  ["x".repeat(40), 5000, 13_000, true],
  ["x".repeat(40), 5001, 6000, false],
  ["x".repeat(40), 1000, 9001, false],
  ["あ".repeat(40), 7800, 8000, true],
  ["あ".repeat(40), 7801, 8000, false],
])(
  "prompt %s, first key at %i ms and Submit at %i ms: quick is %s",
  (prompt, firstKeyMs, submitMs, expected) => {
    expect(isQuickRecall({ firstKeyMs, submitMs }, prompt, "df -h /var")).toBe(expected);
  },
);

describe("command board", () => {
  const [firstId, secondId, ...otherIds] = catalog.questions
    .filter(({ command, path }) => command === "tar" && !path.exam.premium)
    .map(({ id }) => id);
  const context = createContext({
    attempts: [
      ...createAttempts([firstId], createOutcome("wrong", 0)),
      ...createAttempts([secondId, ...otherIds], createOutcome("quick", 0)),
      ...createAttempts(otherIds, createOutcome("quick", 1)),
    ],
  });

  test("lists the weakest command first, at the level of its weakest drill", () => {
    expect(buildCommandBoard(context)[0]).toMatchObject({
      command: "tar",
      level: "learning",
      levelCounts: { learning: 1, new: 0, recalled: 1, instant: otherIds.length },
    });
  });

  test("finds an exact name first, whatever its case and width", () => {
    expect(searchCommandBoard(buildCommandBoard(context), " ＬＳ ")[0].command).toBe(
      "ls",
    );
  });

  test("the speed round holds only Recalled drills", () => {
    expect(listSpeedRoundIds(context)).toEqual([secondId]);
  });
});
