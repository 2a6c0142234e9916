import {
  MOCK_QUESTION_COUNT,
  MOCK_TYPED_COUNT,
  MODE_BY_KIND,
  QUICK_SESSION_LENGTH,
  READY_RECALL,
} from "@/constants/study";
import type { QuestionRef } from "@/lib/catalog/catalog";
import { groupBy } from "@/lib/group-by";
import type { QuestionKind, Subtopic } from "@/types/content";
import type { StudyContext } from "./context";
import { findMatchingQuestions } from "./question-selection";
import type { PracticeRequest } from "./question-selection";
import { predictRecall } from "./spaced-review";

const TYPED_SHARE = MOCK_TYPED_COUNT / MOCK_QUESTION_COUNT;
const PRIORITY_COUNT = 3;

type RecallByKind = Record<QuestionKind, number>;

export interface ObjectiveReadiness {
  subtopic: Subtopic;
  recall: RecallByKind;
  /** One point is one exam question. */
  pointsToGain: number;
  /** The kind that is further below its ready mark. */
  weakerKind: QuestionKind;
}

export interface ExamReadiness {
  recall: RecallByKind;
  isReady: boolean;
  objectives: ObjectiveReadiness[];
  /** The objectives with the most points to gain. */
  priorities: ObjectiveReadiness[];
}

function getMeanRecall(
  { states, today }: StudyContext,
  questions: QuestionRef[],
  kind: QuestionKind,
): number {
  const ofKind = questions.filter((question) => question.kind === kind);
  const totalRecall = ofKind.reduce(
    (sum, { id }) => sum + predictRecall(states.get(id), today),
    0,
  );
  return totalRecall / Math.max(1, ofKind.length);
}

function getObjectiveReadiness(
  context: StudyContext,
  subtopic: Subtopic,
  questions: QuestionRef[],
): ObjectiveReadiness {
  const choice = getMeanRecall(context, questions, "choice");
  const command = getMeanRecall(context, questions, "command");
  return {
    subtopic,
    recall: { choice, command },
    pointsToGain:
      subtopic.weight * ((1 - choice) * (1 - TYPED_SHARE) + (1 - command) * TYPED_SHARE),
    weakerKind:
      READY_RECALL.choice - choice >= READY_RECALL.command - command
        ? "choice"
        : "command",
  };
}

function getWeightedRecall(objectives: ObjectiveReadiness[], kind: QuestionKind): number {
  const totalWeight = objectives.reduce((sum, { subtopic }) => sum + subtopic.weight, 0);
  const totalRecall = objectives.reduce(
    (sum, { subtopic, recall }) => sum + subtopic.weight * recall[kind],
    0,
  );
  return totalRecall / Math.max(1, totalWeight);
}

export function getExamReadiness(context: StudyContext, examId: string): ExamReadiness {
  const examQuestions = context.catalog.questions.filter(
    ({ path }) => path.exam.id === examId,
  );
  const objectives = [...groupBy(examQuestions, ({ path }) => path.subtopic)].map(
    ([subtopic, questions]) => getObjectiveReadiness(context, subtopic, questions),
  );
  const choice = getWeightedRecall(objectives, "choice");
  const command = getWeightedRecall(objectives, "command");
  return {
    recall: { choice, command },
    isReady: choice >= READY_RECALL.choice && command >= READY_RECALL.command,
    objectives,
    priorities: objectives
      .filter(({ pointsToGain }) => pointsToGain > 0)
      .sort((a, b) => b.pointsToGain - a.pointsToGain)
      .slice(0, PRIORITY_COUNT),
  };
}

/** Practises the unseen and missed questions of the weaker kind, or else its longest unseen. */
export function createObjectiveRequest(
  context: StudyContext,
  objective: ObjectiveReadiness,
): PracticeRequest {
  const request: PracticeRequest = {
    mode: MODE_BY_KIND[objective.weakerKind],
    filter: "all",
    scope: [`subtopic:${objective.subtopic.id}`],
    length: QUICK_SESSION_LENGTH,
  };
  const questionIds = findMatchingQuestions(context, request)
    .map(({ id }) => id)
    .filter((id) => predictRecall(context.states.get(id), context.today) === 0);
  return questionIds.length > 0 ? { ...request, questionIds } : request;
}
