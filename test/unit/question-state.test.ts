import * as fc from "fast-check";
import { createEmptyCard, fsrs, Rating } from "ts-fsrs";

import { shiftDay } from "@/lib/study/calendar";
import { isDue, predictRecall } from "@/lib/study/spaced-review";
import { TODAY } from "../support/environment";
import { replayQuestion } from "../support/study";

const RIGHT = { correct: true };
const WRONG = { correct: false };

describe("streak and review flag", () => {
  test("a wrong answer resets the streak and sets the flag", () => {
    expect(replayQuestion(RIGHT, WRONG)).toMatchObject({
      streak: 0,
      needsReview: true,
      timesAnswered: 2,
    });
  });

  test("the flag is set exactly when one of the last three answers was wrong", () => {
    fc.assert(
      fc.property(fc.array(fc.boolean(), { minLength: 1 }), (results) => {
        const state = replayQuestion(...results.map((correct) => ({ correct })));
        expect(state.needsReview).toBe(results.slice(-3).includes(false));
      }),
    );
  });

  test("Not sure changes neither", () => {
    const unsure = { correct: true, unsure: true };
    expect(replayQuestion(WRONG, unsure, unsure, unsure)).toMatchObject({
      streak: 3,
      needsReview: false,
    });
  });
});

describe("spaced review", () => {
  const RATED_ANSWERS = [
    [Rating.Again, WRONG],
    [Rating.Hard, { correct: true, unsure: true }],
    [Rating.Good, RIGHT],
  ];

  test("memory matches the ts-fsrs card scheduler for Again, Hard and Good", () => {
    const review = fc.tuple(
      fc.constantFrom(...RATED_ANSWERS),
      fc.integer({ min: 0, max: 40 }),
    );
    fc.assert(
      fc.property(fc.array(review, { minLength: 1, maxLength: 8 }), (reviews) => {
        let day = TODAY;
        let card = createEmptyCard(new Date(day));
        const attempts = reviews.map(([[rating, answer], gapDays]) => {
          day = shiftDay(day, gapDays);
          card = fsrs().next(card, new Date(day), rating).card;
          return { ...answer, day };
        });
        expect(replayQuestion(...attempts)).toMatchObject({
          stability: card.stability,
          difficulty: card.difficulty,
        });
      }),
    );
  });

  test.each([
    ["wrong", WRONG, 1],
    ["right but not sure", { correct: true, unsure: true }, 1],
    ["right", RIGHT, 2],
  ])(
    "a first answer that is %s is first due after its interval",
    (_name, answer, intervalDays) => {
      const state = replayQuestion(answer);
      expect(
        [intervalDays - 1, intervalDays].map((days) =>
          isDue(state, shiftDay(TODAY, days)),
        ),
      ).toEqual([false, true]);
    },
  );

  test("a date that moves backwards counts as the same day", () => {
    expect(replayQuestion(RIGHT, { day: shiftDay(TODAY, -1) }).stability).toBe(
      replayQuestion(RIGHT, RIGHT).stability,
    );
  });

  test("a question just answered wrong has no predicted recall", () => {
    expect(predictRecall(replayQuestion(WRONG), TODAY)).toBe(0);
  });
});
