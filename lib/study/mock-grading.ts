import { parseScopeEntry } from "@/lib/catalog/catalog";
import type { Library } from "@/lib/catalog/library";
import type { Question } from "@/types/content";
import type { MockChange, SessionRecord } from "@/types/progress";
import { gradeAnswer } from "./answer";
import { getDayKey } from "./calendar";
import { decodeSelection } from "./choice-answer";
import { findRefusal } from "./command-match";
import type { Environment, StudyContext } from "./context";
import { finishSession, listServedPositions } from "./session";

/** Typed text that a drill would refuse is a blank: it scores as wrong and records no attempt. */
function isBlankDraft(question: Question, given: string): boolean {
  return question.kind === "choice" ? given === "" : findRefusal(given) !== null;
}

export function isDraftComplete(question: Question, given: string): boolean {
  return question.kind === "choice"
    ? decodeSelection(given).length === question.correctIdx.length
    : !isBlankDraft(question, given);
}

export function gradeMock(
  context: StudyContext,
  library: Library,
  { session, drafts }: SessionRecord,
  environment: Environment,
): MockChange {
  const positions = listServedPositions(context.catalog, session.questionIds);
  const graded = positions.flatMap((position) => {
    const question = library.getQuestion(session.questionIds[position]);
    const { given } = drafts[position];
    if (isBlankDraft(question, given)) return [];
    return gradeAnswer(
      context,
      session,
      question,
      { position, given, unsure: false },
      environment,
    );
  });
  const finishedAt = environment.getTime();
  return {
    attempts: graded.map(({ attempt }) => attempt),
    states: graded.map(({ state }) => state),
    session: finishSession(session, finishedAt),
    score: {
      sessionId: session.id,
      examId: parseScopeEntry(session.scope[0]).id,
      day: getDayKey(finishedAt),
      correctCount: graded.filter(({ attempt }) => attempt.correct).length,
      questionCount: positions.length,
    },
  };
}
