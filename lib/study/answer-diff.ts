import { diffArrays } from "diff/lib/diff/array.js";
import { closest } from "fastest-levenshtein";

import { splitInlineCode } from "@/lib/catalog/markup";
import type { TypedQuestion } from "@/types/content";
import { foldKeyboardInput, normalizeTypedInput } from "./command-match";

export interface DiffSegment {
  text: string;
  isDifferent: boolean;
}

export type Slip = "letter-case" | "missing-operand";

export interface AnswerComparison {
  /** Joined, these give the input character for character. */
  typed: DiffSegment[];
  nearest: DiffSegment[];
  slip: Slip | null;
}

// Whole words are compared, since a diff by letter scatters marks over unrelated commands.
const TOKEN_PATTERN = /[a-z0-9ａ-ｚ０-９]+|\s+|./gisu;

/** An operand is a word that the prompt gives as code, which rules out verbs and `sudo`. */
function lacksOnlyOperands(
  command: string,
  answer: string,
  promptCode: string[],
): boolean {
  const typedWords = command.split(" ");
  let matchedCount = 0;
  for (const word of answer.split(" ")) {
    if (word === typedWords[matchedCount]) matchedCount += 1;
    else if (matchedCount === 0 || !promptCode.includes(word.replace(/^['"]|['"]$/g, "")))
      return false;
  }
  return matchedCount === typedWords.length;
}

function findNearestAnswer(
  command: string,
  question: TypedQuestion,
): { answer: string; slip: Slip | null } {
  const { acceptedAnswers, promptEn } = question;
  const lowerCaseCommand = command.toLowerCase();
  const caseMatches = acceptedAnswers.filter(
    (answer) => answer.toLowerCase() === lowerCaseCommand,
  );
  if (caseMatches.length > 0)
    return { answer: closest(command, caseMatches), slip: "letter-case" };

  const promptCode = splitInlineCode(promptEn).flatMap(({ text, isCode }) =>
    isCode ? text.split(" ") : [],
  );
  const completion = acceptedAnswers.find((answer) =>
    lacksOnlyOperands(command, answer, promptCode),
  );
  if (completion) return { answer: completion, slip: "missing-operand" };

  return { answer: closest(command, acceptedAnswers), slip: null };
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
