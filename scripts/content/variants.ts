/** Expands the compact answer patterns described in docs/content.md. */
import { spellOperators } from "./operator-variants";
import { getCartesianProduct, getPermutations, spellOptions } from "./option-variants";
import type { TypedItem } from "./schema";

const MAX_VARIANT_COUNT = 200;

/** Splits at the separators that are outside every nested group. */
function splitEntries(body: string): string[] {
  const entries = [""];
  let depth = 0;
  for (const character of body) {
    if (character === "«") depth += 1;
    if (character === "»") depth -= 1;
    if (character === "¦" && depth === 0) entries.push("");
    else entries[entries.length - 1] += character;
  }
  return entries;
}

function findGroupEnd(pattern: string, startIndex: number): number {
  let depth = 0;
  for (let index = startIndex; index < pattern.length; index += 1) {
    if (pattern[index] === "«") depth += 1;
    if (pattern[index] === "»") depth -= 1;
    if (depth === 0) return index;
  }
  throw new Error(`unclosed « in "${pattern}"`);
}

function expandOptionGroup(entries: string[][], includeRareForms: boolean): string[] {
  const isOption = ([first]: string[]): boolean => /^-./.test(first);
  const options = spellOptions(entries.filter(isOption), includeRareForms);
  const operands = getCartesianProduct(entries.filter((entry) => !isOption(entry))).map(
    (words) => words.join(" "),
  );
  return [
    ...getCartesianProduct([options, operands]),
    ...getCartesianProduct([operands, options]),
  ].map((parts) => parts.join(" ").trim());
}

function expandGroup(group: string, includeRareForms: boolean): string[] {
  const [, keyword, body] = /^(?:(any|opts|quote\??):)?(.*)$/s.exec(group) ?? [];
  const entries = splitEntries(body).map((entry) =>
    expandPattern(entry, includeRareForms),
  );
  switch (keyword) {
    case "any":
      return getPermutations(entries)
        .flatMap((order) => getCartesianProduct(order))
        .map((words) => words.join(" "));
    case "opts":
      return expandOptionGroup(entries, includeRareForms);
    case "quote":
      return entries.flat().flatMap((text) => [`'${text}'`, `"${text}"`]);
    case "quote?":
      return entries.flat().flatMap((text) => [text, `'${text}'`, `"${text}"`]);
    default:
      return entries.flat();
  }
}

function expandPattern(pattern: string, includeRareForms: boolean): string[] {
  const startIndex = pattern.indexOf("«");
  const prefix = startIndex < 0 ? pattern : pattern.slice(0, startIndex);
  if (/[»¦]/.test(prefix)) throw new Error(`» or ¦ outside a group in "${pattern}"`);
  if (startIndex < 0) return [pattern];
  const endIndex = findGroupEnd(pattern, startIndex);
  const parts = [
    [prefix],
    [...new Set(expandGroup(pattern.slice(startIndex + 1, endIndex), includeRareForms))],
    expandPattern(pattern.slice(endIndex + 1), includeRareForms),
  ];
  return getCartesianProduct(parts).map((row) => row.join(""));
}

function collapseSpaces(text: string): string {
  return text.replace(/ +/g, " ").trim();
}

type AnswerPatterns = Pick<TypedItem, "answers" | "also" | "command" | "sudo">;

function listVariants(item: AnswerPatterns, includeRareForms: boolean): string[] {
  const variants = [...item.answers, ...item.also]
    .flatMap((pattern) => expandPattern(pattern, includeRareForms))
    .map(collapseSpaces)
    .flatMap((answer) =>
      item.command ? spellOperators(answer, includeRareForms) : [answer],
    )
    .map(collapseSpaces);
  const sudoVariants = item.sudo ? variants.map((answer) => `sudo ${answer}`) : [];
  return [...new Set([...variants, ...sudoVariants])];
}

/** Rare forms are left out only when the drill would otherwise exceed the limit. */
export function getAcceptedAnswers(item: AnswerPatterns): string[] {
  const allVariants = listVariants(item, true);
  if (allVariants.length <= MAX_VARIANT_COUNT) return allVariants;
  const commonVariants = listVariants(item, false);
  if (commonVariants.length <= MAX_VARIANT_COUNT) return commonVariants;
  throw new Error(
    `${commonVariants.length} variants exceed the limit of ${MAX_VARIANT_COUNT}: narrow the task`,
  );
}

export function getShownAnswers(item: AnswerPatterns): string[] {
  return item.answers.map((pattern) => collapseSpaces(expandPattern(pattern, true)[0]));
}
