import { MAX_ANSWER_LENGTH } from "@/constants/limits";

export type TypedRefusal = "empty" | "needs-latin" | "too-long";
export type TypedVerdict = "correct" | "incorrect" | TypedRefusal;

// NFKC would turn these into a space and a combining mark, so they are folded first.
const FOLDS_BEFORE_NFKC: [RegExp, string][] = [
  [/[\uFFE3\u203E\u02DC]/g, "~"], // macron, overline, small tilde
  [/\u00B4/g, "'"], // acute accent
];

const FOLDS_AFTER_NFKC: [RegExp, string][] = [
  [/[\u2013\u2014\u2015]/g, "--"], // smart dashes
  [/[\u30FC\u2212\u2010\u2012]/g, "-"], // long-vowel mark, minus, typographic hyphens
  [/[\u2018\u2019\u201A\u201B]/g, "'"],
  [/[\u201C\u201D\u201E\u201F]/g, '"'],
  [/\u301C/g, "~"], // wave dash
  [/\u00A5/g, "\\"], // yen key
  [/。/g, "."],
  [/、/g, ","],
  [/・/g, "/"],
  [/「/g, "["],
  [/」/g, "]"],
  [/『/g, "{"],
  [/』/g, "}"],
  [/[\u00AD\u200B-\u200F\u2060\uFEFF]/g, ""], // invisible characters in pasted text
];

const KANA_OR_KANJI_PATTERN = /[\u3041-\u30FF\u3400-\u9FFF]/;

function applyFolds(text: string, folds: [RegExp, string][]): string {
  return folds.reduce((folded, [pattern, ascii]) => folded.replace(pattern, ascii), text);
}

/** Undoes the substitutions that phone keyboards and Japanese input methods make. */
export function foldKeyboardInput(text: string): string {
  return applyFolds(
    applyFolds(text, FOLDS_BEFORE_NFKC).normalize("NFKC"),
    FOLDS_AFTER_NFKC,
  );
}

/** Collapses spaces and strips trailing semicolons, except one escaped as in `find … \;`. */
function normalizeCommand(text: string): string {
  const command = text.replace(/\s{2,}|[^\S ]/g, " ").trim();
  return command.endsWith(";") ? command.replace(/(\\;)?[; ]*$/, "$1") : command;
}

export function normalizeTypedInput(input: string): string {
  return normalizeCommand(foldKeyboardInput(input));
}

/** Why the input cannot be graded. A refused input records no attempt. */
export function findRefusal(input: string): TypedRefusal | null {
  if (input.length > MAX_ANSWER_LENGTH) return "too-long";
  const command = normalizeTypedInput(input);
  if (command === "") return "empty";
  return KANA_OR_KANJI_PATTERN.test(command) ? "needs-latin" : null;
}

export function gradeTypedAnswer(
  input: string,
  acceptedAnswers: readonly string[],
): TypedVerdict {
  const refusal = findRefusal(input);
  if (refusal) return refusal;
  const command = normalizeTypedInput(input);
  return acceptedAnswers.some((answer) => normalizeCommand(answer) === command)
    ? "correct"
    : "incorrect";
}
