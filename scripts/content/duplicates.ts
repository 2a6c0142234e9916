import type { Question, QuestionKind } from "@/types/content";
import { listEntries } from "./load";
import type { ObjectiveSource } from "./load";

const NEAR_DUPLICATE_SIMILARITY = 0.85;
const SAME_ANSWER_SIMILARITY = 0.6;
// Shorter answers, such as `w` or `22`, coincide between unrelated drills.
const MIN_DISTINCTIVE_ANSWER_LENGTH = 4;

interface Fingerprint {
  file: string;
  id: string;
  kind: QuestionKind;
  level: string;
  answer: string;
  words: Set<string>;
}

function getAnswerText(question: Question): string {
  if (question.kind === "command") return question.acceptedAnswers[0];
  return question.correctIdx
    .map((index) => question.options[index])
    .sort()
    .join(" ");
}

function getJaccardSimilarity(left: Set<string>, right: Set<string>): number {
  let sharedCount = 0;
  for (const word of left) if (right.has(word)) sharedCount += 1;
  return sharedCount / (left.size + right.size - sharedCount);
}

function isDuplicate(earlier: Fingerprint, current: Fingerprint): boolean {
  if (earlier.kind !== current.kind) return false;
  const similarity = getJaccardSimilarity(earlier.words, current.words);
  if (earlier.answer !== current.answer) return similarity >= NEAR_DUPLICATE_SIMILARITY;
  const repeatsOtherLevel =
    current.kind === "command" &&
    earlier.level !== current.level &&
    current.answer.length >= MIN_DISTINCTIVE_ANSWER_LENGTH;
  return repeatsOtherLevel || similarity >= SAME_ANSWER_SIMILARITY;
}

export function findDuplicates(objectives: ObjectiveSource[]): string[] {
  const fingerprints = objectives.flatMap((objective) =>
    listEntries([objective]).map(({ file, question }): Fingerprint => {
      const answer = getAnswerText(question);
      const words = new Set(
        `${question.promptEn} ${answer}`.toLowerCase().match(/[^\s`,?]+/g),
      );
      return {
        file,
        id: question.id,
        kind: question.kind,
        level: objective.level,
        answer,
        words,
      };
    }),
  );
  return fingerprints.flatMap((current, index) => {
    const earlier = fingerprints
      .slice(0, index)
      .find((other) => other.id === current.id || isDuplicate(other, current));
    if (!earlier) return [];
    const cause =
      earlier.id === current.id ? "id already used" : `near-duplicate of ${earlier.id}`;
    return `${current.file}: ${current.id}: ${cause} in ${earlier.file}`;
  });
}
