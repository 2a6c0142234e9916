import { groupBy } from "@/lib/group-by";
import type { Attempt, MockDraft, ProgressHistory, Session } from "@/types/progress";

function hasDuplicates(values: unknown[]): boolean {
  return new Set(values).size < values.length;
}

/** The positions that may hold an attempt: an active mock has none until it is handed in. */
function countAnswerablePositions({
  status,
  mode,
  currentIndex,
  questionIds,
}: Session): number {
  if (status !== "active") return questionIds.length;
  return mode === "mock" ? 0 : currentIndex;
}

function isSessionConsistent(
  session: Session,
  attempts: Attempt[] = [],
  drafts: MockDraft[] = [],
): boolean {
  const { mode, scope, questionIds, optionOrders } = session;
  const positionCount = countAnswerablePositions(session);
  return (
    optionOrders.length === questionIds.length &&
    (mode !== "mock" || (drafts.length === questionIds.length && scope.length === 1)) &&
    !hasDuplicates(attempts.map(({ position }) => position)) &&
    attempts.every(
      ({ position, questionId }) =>
        position < positionCount && questionIds[position] === questionId,
    )
  );
}

/** Whether the records agree with each other, as those written by the app always do. */
export function isHistoryConsistent({
  sessions,
  attempts,
  answerSheets,
  mockScores,
}: ProgressHistory): boolean {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const attemptsBySessionId = groupBy(attempts, ({ sessionId }) => sessionId);
  const draftsBySessionId = new Map(
    answerSheets.map(({ sessionId, drafts }) => [sessionId, drafts]),
  );
  return (
    sessionsById.size === sessions.length &&
    draftsBySessionId.size === answerSheets.length &&
    !hasDuplicates(
      sessions.filter(({ status }) => status === "active").map(({ mode }) => mode),
    ) &&
    !hasDuplicates(mockScores.map(({ sessionId }) => sessionId)) &&
    mockScores.every(
      (score) =>
        sessionsById.get(score.sessionId)?.status === "finished" &&
        score.correctCount <= score.questionCount,
    ) &&
    [...attemptsBySessionId.keys()].every((sessionId) => sessionsById.has(sessionId)) &&
    sessions.every((session) =>
      isSessionConsistent(
        session,
        attemptsBySessionId.get(session.id),
        draftsBySessionId.get(session.id),
      ),
    )
  );
}
