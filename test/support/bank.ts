import {
  banks,
  catalog,
  contentIndex,
  library,
  questions,
} from "@/scripts/content/built-content";

export { catalog, library, questions };

export function listIds(scopeEntry, kind?) {
  return catalog.questions
    .filter(
      (question) =>
        question.path.scopes.includes(scopeEntry) && (!kind || question.kind === kind),
    )
    .map(({ id }) => id);
}

/** The content as an update that removed some questions would ship it. */
export function createContentBundle(removedIds = []) {
  return {
    index: {
      ...contentIndex,
      questions: contentIndex.questions.filter(([id]) => !removedIds.includes(id)),
    },
    loadBanks: async () =>
      banks.map((bank) => ({
        ...bank,
        questions: bank.questions.filter(({ id }) => !removedIds.includes(id)),
      })),
  };
}

export function getGiven(questionId, isCorrect) {
  const question = library.getQuestion(questionId);
  if (question.kind === "command")
    return isCorrect ? question.acceptedAnswers[0] : "wrong answer";
  const wrongIndexes = [0, 1, 2, 3].filter(
    (index) => !question.correctIdx.includes(index),
  );
  return (
    isCorrect ? question.correctIdx : wrongIndexes.slice(0, question.correctIdx.length)
  ).join(",");
}
