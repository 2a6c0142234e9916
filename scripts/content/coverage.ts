/** Measures a set of objectives: counts, syllabus coverage and guessability. */
import type { ChoiceQuestion, Question } from "@/types/content";
import { listEntries } from "./load";
import type { ObjectiveSource } from "./load";

const CHOICE_PER_WEIGHT = 6;
const TYPED_PER_WEIGHT = 2;
const PREFIX_TERM_PATTERN = /[_.]$|^\/dev\/\w/;

export interface Coverage {
  choiceCount: number;
  typedCount: number;
  commandCount: number;
  runnableCommandCount: number;
  chooseTwoRatio: number;
  listingRatio: number;
  /** The score of always picking the longest or shortest option, per language. */
  guessScores: Record<"longestEn" | "shortestEn" | "longestJa" | "shortestJa", number>;
  gaps: string[];
}

export function containsTerm(text: string, term: string): boolean {
  const name = term.length > 1 ? term.replace(/\/$/, "") : term;
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
  // Terms such as `a`, `at` and `.` are ordinary prose too, so they count only inside code.
  if (name.length <= 2 && name !== "X") {
    const code = (text.match(/```[\s\S]*?```|`[^`]+`/g) ?? []).join(" ");
    return new RegExp(`[\\s\`$]${escapedName}[\\s\`=]`).test(code);
  }
  const start = /^\w/.test(name) ? "(?<!\\w)" : "";
  const end = PREFIX_TERM_PATTERN.test(name) ? "" : "(?:e?s)?(?!\\w)";
  return new RegExp(start + escapedName + end, name.includes("/") ? "" : "i").test(text);
}

function getTestedText(question: Question): string {
  const answers =
    question.kind === "choice"
      ? question.options
      : question.shownAnswers.map((answer) => `\`${answer}\``);
  return [question.promptEn, ...answers].join("\n");
}

function findGaps(objective: ObjectiveSource): string[] {
  const { choice, typed, weight } = objective;
  const entries = listEntries([objective]);
  const testedText = entries.map(({ question }) => getTestedText(question)).join("\n");
  const missingTerms = objective.terms.filter((term) => !containsTerm(testedText, term));
  const missingAreas = objective.areas.filter(
    (area) => !entries.some(({ item }) => item.area === area),
  );
  const gaps: string[] = [];
  if (choice.length < weight * CHOICE_PER_WEIGHT) {
    gaps.push(`${choice.length} of ${weight * CHOICE_PER_WEIGHT} choice questions`);
  }
  if (typed.length < weight * TYPED_PER_WEIGHT) {
    gaps.push(`${typed.length} of ${weight * TYPED_PER_WEIGHT} typed drills`);
  }
  if (missingTerms.length > 0) gaps.push(`missing terms: ${missingTerms.join(", ")}`);
  if (missingAreas.length > 0) gaps.push(`untested areas: ${missingAreas.join("; ")}`);
  if (!objective.note) gaps.push("no study note");
  return gaps.map((gap) => `${objective.id}: ${gap}`);
}

function getGuessScore(
  questions: ChoiceQuestion[],
  field: "options" | "optionsJa",
  pickLength: (...lengths: number[]) => number,
): number {
  const scores = questions.map((question) => {
    const lengths = question[field].map((option) => option.replaceAll("`", "").length);
    const pickedLength = pickLength(...lengths);
    const tieCount = lengths.filter((length) => length === pickedLength).length;
    return lengths[question.correctIdx[0]] === pickedLength ? 1 / tieCount : 0;
  });
  return scores.reduce((sum, score) => sum + score, 0) / scores.length;
}

export function measureCoverage(objectives: ObjectiveSource[]): Coverage {
  const choice = objectives.flatMap((objective) =>
    objective.choice.map(({ question }) => question),
  );
  const typed = objectives.flatMap((objective) =>
    objective.typed.map(({ item }) => item),
  );
  const singleAnswer = choice.filter((question) => question.correctIdx.length === 1);
  return {
    choiceCount: choice.length,
    typedCount: typed.length,
    commandCount: typed.filter((item) => item.command).length,
    runnableCommandCount: typed.filter((item) => item.command && item.run).length,
    chooseTwoRatio: 1 - singleAnswer.length / choice.length,
    listingRatio:
      choice.filter((question) => question.promptEn.includes("```")).length /
      choice.length,
    guessScores: {
      longestEn: getGuessScore(singleAnswer, "options", Math.max),
      shortestEn: getGuessScore(singleAnswer, "options", Math.min),
      longestJa: getGuessScore(singleAnswer, "optionsJa", Math.max),
      shortestJa: getGuessScore(singleAnswer, "optionsJa", Math.min),
    },
    gaps: objectives.flatMap(findGaps),
  };
}

export function formatPercent(ratio: number): string {
  return Number.isNaN(ratio) ? "-" : `${(ratio * 100).toFixed(1)}%`;
}

export function formatCoverage(label: string, coverage: Coverage): string {
  const guessScores = Object.entries(coverage.guessScores).map(
    ([strategy, score]) => `${strategy} ${formatPercent(score)}`,
  );
  return [
    `${label}: ${coverage.choiceCount} choice, ${coverage.typedCount} typed (${coverage.commandCount} whole commands, ${coverage.runnableCommandCount} of them with a run block)`,
    `Choose 2 ${formatPercent(coverage.chooseTwoRatio)}, with a listing ${formatPercent(coverage.listingRatio)}`,
    `guessing: ${guessScores.join(", ")}`,
    ...(coverage.gaps.length > 0
      ? coverage.gaps
      : ["every objective has its counts, terms, areas and note"]),
  ].join("\n  ");
}
