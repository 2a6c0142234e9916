import { getPrompt } from "@/lib/catalog/localize";
import type { Language, Question } from "@/types/content";
import type { AnswerChange, Attempt, QuestionState, Session } from "@/types/progress";
import { getDayKey } from "./calendar";
import { encodeSelection } from "./choice-answer";
import { gradeTypedAnswer } from "./command-match";
import type { Environment, StudyContext } from "./context";
import { applyAttempt } from "./question-state";
import { findStepUp, isQuickRecall } from "./recall-speed";
import type { RecallTiming } from "./recall-speed";
import { findResumePosition, finishSession } from "./session";

export interface Answer {
  position: number;
  /** Empty for "Show answer", which counts as incorrect. */
  given: string;
  unsure: boolean;
  /** Present for a timed drill, with the language that its prompt was read in. */
  timing?: RecallTiming & { language: Language };
}

function isCorrectAnswer(question: Question, given: string): boolean {
  return question.kind === "choice"
    ? given === encodeSelection(question.correctIdx)
    : gradeTypedAnswer(given, question.acceptedAnswers) === "correct";
}

export function gradeAnswer(
  context: StudyContext,
  session: Session,
  question: Question,
  { position, given, unsure, timing }: Answer,
  environment: Environment,
): { attempt: Attempt; state: QuestionState } {
  const answeredAt = environment.getTime();
  const correct = isCorrectAnswer(question, given);
  const attempt: Attempt = {
    id: environment.createId(),
    questionId: question.id,
    sessionId: session.id,
    position,
    mode: session.mode,
    answeredAt,
    day: getDayKey(answeredAt),
    correct,
    given,
    unsure,
    firstKeyMs: timing?.firstKeyMs ?? null,
    submitMs: timing?.submitMs ?? null,
    quick:
      correct &&
      timing !== undefined &&
      isQuickRecall(timing, getPrompt(question, timing.language), given),
    stepUp: null,
  };
  const previous = context.states.get(question.id);
  const state = applyAttempt(previous, attempt);
  const stepUp = question.kind === "command" ? findStepUp(previous, state) : null;
  return { attempt: { ...attempt, stepUp }, state };
}

/** The position moves at Submit, so a session killed after its last answer is finished. */
export function answerQuestion(
  context: StudyContext,
  session: Session,
  question: Question,
  answer: Answer,
  environment: Environment,
): AnswerChange {
  const { attempt, state } = gradeAnswer(context, session, question, answer, environment);
  const advanced = {
    ...session,
    currentIndex: answer.position + 1,
    lastUsedAt: attempt.answeredAt,
  };
  const hasNextQuestion = findResumePosition(context.catalog, advanced) !== undefined;
  return {
    attempt,
    state,
    session: hasNextQuestion ? advanced : finishSession(advanced, attempt.answeredAt),
  };
}
