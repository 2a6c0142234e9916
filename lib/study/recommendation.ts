import { QUICK_SESSION_LENGTH, REVIEW_RECOMMENDATION_COUNT } from "@/constants/study";
import type { SyllabusPath } from "@/lib/catalog/catalog";
import type { Session } from "@/types/progress";
import { findTargetExam, getLastAnsweredAt, listUnlockedQuestions } from "./context";
import type { StudyContext } from "./context";
import { listFilterMatches } from "./question-selection";
import type { PracticeRequest } from "./question-selection";
import { isSessionLocked } from "./session";

/** Questions of both kinds that match a filter, and the session that starts on them. */
export interface Backlog {
  count: number;
  request: PracticeRequest;
}

type UnansweredBacklog = Backlog & { path: SyllabusPath };

export type Recommendation =
  | { kind: "resume"; session: Session }
  | ({ kind: "review" | "due" } & Backlog)
  | ({ kind: "unanswered" } & UnansweredBacklog)
  | { kind: "mock"; request: { mode: "mock"; examId: string } };

export interface NextSteps {
  resumable: Session | null;
  review: Backlog | null;
  unanswered: UnansweredBacklog | null;
  due: Backlog | null;
}

/** A session holds one kind: the one with more matches, and choice on a tie. */
function findBacklog(context: StudyContext, filter: "review" | "due"): Backlog | null {
  const matches = listFilterMatches(context, filter);
  if (matches.length === 0) return null;
  const choiceCount = matches.filter(({ kind }) => kind === "choice").length;
  const mode = choiceCount >= matches.length - choiceCount ? "lesson" : "command";
  return {
    count: matches.length,
    request: { mode, filter, scope: [], length: QUICK_SESSION_LENGTH },
  };
}

/** The lowest unfinished subtopic from the target exam on: its choice questions, then its drills. */
function findUnansweredBacklog(context: StudyContext): UnansweredBacklog | null {
  const matches = listFilterMatches(context, "unanswered");
  if (matches.length === 0) return null;
  const firstExamOrder = findTargetExam(context)?.order ?? 0;
  const { path } =
    matches.find((question) => question.path.exam.order >= firstExamOrder) ?? matches[0];
  const hasChoice = matches.some(
    (question) => question.path === path && question.kind === "choice",
  );
  return {
    count: matches.length,
    path,
    request: {
      mode: hasChoice ? "lesson" : "command",
      filter: "unanswered",
      scope: [`subtopic:${path.subtopic.id}`],
      length: QUICK_SESSION_LENGTH,
    },
  };
}

/** The target exam, or else the exam that holds the longest unseen question. */
function chooseMockExamId(context: StudyContext): string {
  const longestUnseen = listUnlockedQuestions(context).reduce((oldest, question) =>
    getLastAnsweredAt(context, question) < getLastAnsweredAt(context, oldest)
      ? question
      : oldest,
  );
  return (findTargetExam(context) ?? longestUnseen.path.exam).id;
}

export function findNextSteps(
  context: StudyContext,
  activeSessions: Session[],
): NextSteps {
  const [resumable = null] = activeSessions
    .filter((session) => !isSessionLocked(context.catalog, session, context.isPremium))
    .sort((a, b) => b.lastUsedAt - a.lastUsedAt);
  return {
    resumable,
    review: findBacklog(context, "review"),
    unanswered: findUnansweredBacklog(context),
    due: findBacklog(context, "due"),
  };
}

export function getRecommendation(
  context: StudyContext,
  steps: NextSteps,
): Recommendation {
  const { resumable, review, unanswered, due } = steps;
  if (resumable) return { kind: "resume", session: resumable };
  if (review && review.count >= REVIEW_RECOMMENDATION_COUNT)
    return { kind: "review", ...review };
  if (unanswered) return { kind: "unanswered", ...unanswered };
  if (review) return { kind: "review", ...review };
  if (due) return { kind: "due", ...due };
  return { kind: "mock", request: { mode: "mock", examId: chooseMockExamId(context) } };
}
