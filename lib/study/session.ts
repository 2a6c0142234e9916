import { OPTION_COUNT } from "@/constants/study";
import { isExamLocked } from "@/lib/catalog/catalog";
import type { Catalog } from "@/lib/catalog/catalog";
import type { Session, SessionRecord } from "@/types/progress";
import type { Environment, StudyContext } from "./context";
import { selectMockQuestions } from "./mock-selection";
import { selectPracticeQuestions } from "./question-selection";
import type { PracticeRequest } from "./question-selection";
import { shuffleItems } from "./shuffle";

export type SessionRequest = PracticeRequest | { mode: "mock"; examId: string };

const OPTION_INDEXES = Array.from({ length: OPTION_COUNT }, (_, index) => index);

function getCriteria(
  request: SessionRequest,
): Pick<Session, "filter" | "streakMin" | "scope"> {
  if (request.mode === "mock")
    return { filter: "all", streakMin: null, scope: [`exam:${request.examId}`] };
  const { filter, scope, streakMin = 1 } = request;
  return { filter, scope, streakMin: filter === "streak" ? streakMin : null };
}

/** Returns null when no unlocked question matches. */
export function buildSession(
  context: StudyContext,
  request: SessionRequest,
  environment: Environment,
): SessionRecord | null {
  const { getRandom } = environment;
  const questions =
    request.mode === "mock"
      ? selectMockQuestions(context, request.examId, getRandom)
      : selectPracticeQuestions(context, request, getRandom);
  if (questions.length === 0) return null;
  const startedAt = environment.getTime();
  const session: Session = {
    id: environment.createId(),
    mode: request.mode,
    ...getCriteria(request),
    questionIds: questions.map(({ id }) => id),
    optionOrders: questions.map(({ kind }) =>
      kind === "choice" ? shuffleItems(OPTION_INDEXES, getRandom).join("") : "",
    ),
    currentIndex: 0,
    status: "active",
    startedAt,
    lastUsedAt: startedAt,
    finishedAt: null,
    activeMs: 0,
  };
  const drafts =
    request.mode === "mock" ? questions.map(() => ({ given: "", flagged: false })) : [];
  return { session, attempts: [], drafts };
}

/** The positions whose questions a content update has not removed. */
export function listServedPositions(catalog: Catalog, questionIds: string[]): number[] {
  return questionIds.flatMap((id, position) =>
    catalog.questionsById.has(id) ? position : [],
  );
}

/** Where a saved session continues, or undefined when a content update left it nothing to ask. */
export function findResumePosition(
  catalog: Catalog,
  session: Session,
): number | undefined {
  const positions = listServedPositions(catalog, session.questionIds);
  const nextPosition = positions.find((position) => position >= session.currentIndex);
  // A mock exam moves freely, so an earlier question serves too.
  return session.mode === "mock" ? (nextPosition ?? positions[0]) : nextPosition;
}

export function finishSession(session: Session, time: number): Session {
  return {
    ...session,
    currentIndex: session.questionIds.length,
    status: "finished",
    lastUsedAt: time,
    finishedAt: time,
  };
}

export function isSessionLocked(
  catalog: Catalog,
  session: Session,
  isPremium: boolean,
): boolean {
  return session.questionIds.some((id) => {
    const question = catalog.questionsById.get(id);
    return question !== undefined && isExamLocked(question.path.exam, isPremium);
  });
}
