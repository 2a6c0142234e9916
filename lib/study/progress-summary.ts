import type { QuestionKind } from "@/types/content";
import type { ScopeEntry } from "@/types/progress";
import type { StudyContext } from "./context";

/** Counts of distinct questions, each judged by its latest attempt. */
export interface ProgressSummary {
  total: number;
  answered: number;
  correct: number;
  review: number;
}

/** Counts both kinds unless one is given. Removed questions are not in the catalog. */
export function summarizeProgress(
  { catalog, states }: StudyContext,
  entry: ScopeEntry,
  kind?: QuestionKind,
): ProgressSummary {
  const summary = { total: 0, answered: 0, correct: 0, review: 0 };
  const paths = new Set(
    [...catalog.pathsBySubtopicId.values()].filter(({ scopes }) =>
      scopes.includes(entry),
    ),
  );
  for (const question of catalog.questions) {
    if ((kind && question.kind !== kind) || !paths.has(question.path)) continue;
    summary.total += 1;
    const state = states.get(question.id);
    if (!state) continue;
    summary.answered += 1;
    if (state.streak > 0) summary.correct += 1;
    if (state.needsReview) summary.review += 1;
  }
  return summary;
}
