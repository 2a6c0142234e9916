import { MOCK_TYPED_COUNT } from "@/constants/study";
import type { QuestionRef } from "@/lib/catalog/catalog";
import type { Subtopic } from "@/types/content";
import { listUnlockedQuestions } from "./context";
import type { StudyContext } from "./context";
import { sortByLeastRecent } from "./question-selection";
import { shuffleItems } from "./shuffle";

/** Each objective gives as many questions as its weight, the least recently seen first. */
export function selectMockQuestions(
  context: StudyContext,
  examId: string,
  getRandom: () => number,
): QuestionRef[] {
  const examQuestions = listUnlockedQuestions(context).filter(
    ({ path }) => path.exam.id === examId,
  );
  const ranked = sortByLeastRecent(context, examQuestions, getRandom);
  const selected: QuestionRef[] = [];
  const usedSlotCounts = new Map<Subtopic, number>();

  function fillSlots(candidates: QuestionRef[], maxSelectedCount: number): void {
    for (const question of candidates) {
      if (selected.length >= maxSelectedCount) return;
      const { subtopic } = question.path;
      const usedSlotCount = usedSlotCounts.get(subtopic) ?? 0;
      if (usedSlotCount >= subtopic.weight) continue;
      usedSlotCounts.set(subtopic, usedSlotCount + 1);
      selected.push(question);
    }
  }

  // Drills pick first, so the typed slots go to the objectives that have the freshest ones.
  fillSlots(
    ranked.filter(({ kind }) => kind === "command"),
    MOCK_TYPED_COUNT,
  );
  fillSlots(
    ranked.filter(({ kind }) => kind === "choice"),
    Infinity,
  );
  return shuffleItems(selected, getRandom);
}
