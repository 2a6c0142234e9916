import { subDays } from "date-fns/subDays";

import { MODE_BY_KIND, OPTION_COUNT } from "@/constants/study";
import { groupBy } from "@/lib/group-by";
import { EMPTY_HISTORY } from "@/lib/services/progress-store";
import { getDayKey } from "@/lib/study/calendar";
import { encodeSelection } from "@/lib/study/choice-answer";
import type { Environment } from "@/lib/study/context";
import type { Question } from "@/types/content";
import type { Attempt, ProgressHistory, Session } from "@/types/progress";

const SESSION_LENGTH = 10;
const CORRECT_RATE = 0.78;
const ANSWER_MS = 9000;

/** Five weeks, oldest first. The last eight are 70 answers over 7 days and then 14 today. */
export const SAMPLE_DAILY_COUNTS = [
  12, 20, 25, 0, 18, 30, 22, 26, 0, 0, 34, 21, 20, 28, 40, 16, 0, 24, 31, 20, 22, 36, 0,
  27, 20, 33, 24, 8, 12, 5, 20, 6, 10, 9, 14,
];

function getGivenAnswer(question: Question, correct: boolean): string {
  if (question.kind === "command") return correct ? question.acceptedAnswers[0] : "";
  return encodeSelection(
    question.correctIdx.map((index) => (correct ? index : (index + 1) % OPTION_COUNT)),
  );
}

function createFinishedSession(
  questions: Question[],
  time: number,
  environment: Environment,
): { session: Session; attempts: Attempt[] } {
  const mode = MODE_BY_KIND[questions[0].kind];
  const isTyped = mode === "command";
  const session: Session = {
    id: environment.createId(),
    mode,
    filter: "all",
    streakMin: null,
    scope: [],
    questionIds: questions.map(({ id }) => id),
    optionOrders: questions.map(() => (isTyped ? "" : "0123")),
    currentIndex: questions.length,
    status: "finished",
    startedAt: time,
    lastUsedAt: time,
    finishedAt: time,
    activeMs: questions.length * ANSWER_MS,
  };
  const attempts = questions.map((question, position): Attempt => {
    const correct = environment.getRandom() < CORRECT_RATE;
    return {
      id: environment.createId(),
      questionId: question.id,
      sessionId: session.id,
      position,
      mode,
      answeredAt: time,
      day: getDayKey(time),
      correct,
      given: getGivenAnswer(question, correct),
      unsure: false,
      firstKeyMs: isTyped ? ANSWER_MS / 3 : null,
      submitMs: isTyped ? ANSWER_MS : null,
      quick: isTyped && correct,
      stepUp: null,
    };
  });
  return { session, attempts };
}

/** `dailyCounts` gives the attempts of each day, oldest first, ending today. */
export function createSampleHistory(
  questions: Question[],
  dailyCounts: number[],
  environment: Environment,
): ProgressHistory {
  const questionPools = [...groupBy(questions, ({ kind }) => kind).values()];
  const records: ReturnType<typeof createFinishedSession>[] = [];
  dailyCounts.forEach((attemptCount, dayIndex) => {
    const time = subDays(
      environment.getTime(),
      dailyCounts.length - 1 - dayIndex,
    ).getTime();
    for (let remaining = attemptCount; remaining > 0; remaining -= SESSION_LENGTH) {
      const pool = questionPools[records.length % questionPools.length];
      const offset = Math.floor(
        environment.getRandom() * (pool.length - SESSION_LENGTH + 1),
      );
      const sessionQuestions = pool.slice(
        offset,
        offset + Math.min(remaining, SESSION_LENGTH),
      );
      records.push(createFinishedSession(sessionQuestions, time, environment));
    }
  });
  return {
    ...EMPTY_HISTORY,
    sessions: records.map(({ session }) => session),
    attempts: records.flatMap(({ attempts }) => attempts),
  };
}
