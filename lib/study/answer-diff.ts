import { diffArrays } from "diff/lib/diff/array.js";
import { closest, distance } from "fastest-levenshtein";

import { splitInlineCode } from "@/lib/catalog/markup";
import type { TypedQuestion } from "@/types/content";
import { foldKeyboardInput, normalizeTypedInput } from "./command-match";

export interface DiffSegment {
  text: string;
  isDifferent: boolean;
}

export type Slip = "letter-case" | "missing-operand" | "surplus-words";

export interface AnswerComparison {
  /** Joined, these give the input character for character. */
  typed: DiffSegment[];
  nearest: DiffSegment[];
  slip: Slip | null;
}

// Whole words are compared, since a diff by letter scatters marks over unrelated commands.
const TOKEN_PATTERN = /[a-z0-9ａ-ｚ０-９]+|\s+|./gisu;

/** The words to drop from `longer` to get `shorter`, or null when that is not all that differs. */
function findSurplusWords(longer: string, shorter: string): string[] | null {
  if (longer.length <= shorter.length) return null;
  const [longerProgram, ...longerWords] = longer.split(" ");
  const [shorterProgram, ...remainingWords] = shorter.split(" ");
  if (longerProgram !== shorterProgram) return null;
  const surplusWords: string[] = [];
  for (const word of longerWords) {
    if (word === remainingWords[0]) remainingWords.shift();
    else surplusWords.push(word);
  }
  return remainingWords.length === 0 ? surplusWords : null;
}

function findNearestAnswer(
  command: string,
  { acceptedAnswers, promptEn }: TypedQuestion,
): { answer: string; slip: Slip | null } {
  // An operand is a word that the prompt gives as code, which rules out verbs and options.
  const operands = splitInlineCode(promptEn).flatMap(({ text, isCode }) =>
    isCode ? text.split(" ") : [],
  );
  const isOperand = (word: string): boolean =>
    operands.includes(word.replace(/^['"]|['"]$/g, ""));
  const slipTests: [Slip, (answer: string) => boolean][] = [
    ["letter-case", (answer) => answer.toLowerCase() === command.toLowerCase()],
    [
      "missing-operand",
      (answer) => findSurplusWords(answer, command)?.every(isOperand) ?? false,
    ],
    ["surplus-words", (answer) => findSurplusWords(command, answer) !== null],
  ];
  for (const [slip, matchesSlip] of slipTests) {
    const answers = acceptedAnswers.filter(matchesSlip);
    if (answers.length > 0) return { answer: closest(command, answers), slip };
  }
  const nearest = closest(command, acceptedAnswers);
  // Input that resembles no spelling is compared with the form to learn, not with a rare one.
  const isUnrelated =
    distance(command, nearest) > Math.max(command.length, nearest.length) / 2;
  return { answer: isUnrelated ? acceptedAnswers[0] : nearest, slip: null };
}

/** Compares a wrong input with the accepted answer that is nearest to it. */
export function compareWithNearestAnswer(
  input: string,
  question: TypedQuestion,
): AnswerComparison {
  const { answer, slip } = findNearestAnswer(normalizeTypedInput(input), question);
  const [, leadingSpace, trimmedInput, trailingSpace] =
    /^(\s*)(.*?)(\s*)$/s.exec(input) ?? [];
  const typedTokens = [...(trimmedInput.match(TOKEN_PATTERN) ?? [])];
  const foldedTokens = typedTokens.map((token) =>
    foldKeyboardInput(token).replace(/\s+/, " "),
  );

  const typed: DiffSegment[] = [{ text: leadingSpace, isDifferent: false }];
  const nearest: DiffSegment[] = [];
  for (const { added, removed, value } of diffArrays(
    foldedTokens,
    answer.match(TOKEN_PATTERN) ?? [],
  )) {
    if (!added)
      typed.push({
        text: typedTokens.splice(0, value.length).join(""),
        isDifferent: removed,
      });
    if (!removed) nearest.push({ text: value.join(""), isDifferent: added });
  }
  typed.push({ text: trailingSpace, isDifferent: false });
  return { typed: typed.filter(({ text }) => text !== ""), nearest, slip };
}
