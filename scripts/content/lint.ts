/** Checks that the schema cannot express: languages, wording, marks and duplicates. */
import type { ChoiceQuestion, Question, StudyNote, TypedQuestion } from "@/types/content";
import { listEntries } from "./load";
import type { ContentSource, SourceEntry } from "./load";

const JAPANESE_PATTERN = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;
const POSITIONAL_PATTERN =
  /\b(?:of the above|[Tt]he above|(?:[Oo]ption|[Cc]hoice|[Aa]nswer)s? [A-D]\b|(?:first|second|third|fourth|last|previous|next) (?:choice|answer)\b)|上記の(?:すべて|全て|いずれ|どれ)|選択肢\s*[A-D1-4１-４]|(?:最初|最後|番目|[上下前])の選択肢/;
const NEAR_DUPLICATE_SIMILARITY = 0.85;
const SAME_ANSWER_SIMILARITY = 0.6;

function stripCode(text: string): string {
  return text.replace(/```\n[\s\S]*?\n```|``.+?``|`[^`\n]+`/g, "");
}

function lintTextPair(english: string, japanese: string, isOption = false): string[] {
  const causes: string[] = [];
  const englishProse = stripCode(english);
  if (JAPANESE_PATTERN.test(englishProse))
    causes.push(`Japanese in English text "${english}"`);
  // An option may be a bare name or number, which is the same in both languages.
  const needsTranslation = !isOption || /\b[a-z]+ [a-z]+\b/.test(englishProse);
  if (needsTranslation && !JAPANESE_PATTERN.test(japanese)) {
    causes.push(`no Japanese for "${english}"`);
  }
  for (const prose of [englishProse, stripCode(japanese)]) {
    if (prose.includes("`")) causes.push(`unbalanced backtick in "${prose}"`);
    const positionalWording = POSITIONAL_PATTERN.exec(prose);
    if (positionalWording) causes.push(`positional wording "${positionalWording[0]}"`);
  }
  return causes;
}

function lintChoice(question: ChoiceQuestion): string[] {
  const causes = question.options.flatMap((option, index) => [
    ...lintTextPair(option, question.optionsJa[index], true),
    ...lintTextPair(question.optionNotesEn[index], question.optionNotesJa[index]),
  ]);
  const keyCount = question.correctIdx.length;
  if (keyCount < 1 || keyCount > 2) causes.push(`${keyCount} keys: expected 1 or 2`);
  if (
    [question.options, question.optionsJa].some((options) => new Set(options).size < 4)
  ) {
    causes.push("two options are identical");
  }
  if (/choose (2|two)|[2２二]\s*つ選/i.test(question.promptEn + question.promptJa)) {
    causes.push('the app adds "Choose 2": leave it out of the prompt');
  }
  if (
    question.optionNotesEn.some((note) =>
      /^(correct|incorrect|wrong|right)[.:,!]/i.test(note),
    )
  ) {
    causes.push("an option note must say what the option is, not give a verdict");
  }
  return causes;
}

function lintTyped(question: TypedQuestion): string[] {
  const nonAscii = question.acceptedAnswers.find((answer) => !/^[ -~]+$/.test(answer));
  const unaccepted = question.shownAnswers.find(
    (answer) => !question.acceptedAnswers.includes(answer),
  );
  return [
    ...(nonAscii === undefined ? [] : [`answer "${nonAscii}" is not one line of ASCII`]),
    ...(unaccepted === undefined ? [] : [`shown answer "${unaccepted}" is not accepted`]),
  ];
}

function lintQuestion(question: Question): string[] {
  return [
    ...lintTextPair(question.promptEn, question.promptJa),
    ...lintTextPair(question.explanationEn, question.explanationJa),
    ...(question.kind === "choice" ? lintChoice(question) : lintTyped(question)),
  ];
}

function lintNote({ ideas, table, traps }: StudyNote): string[] {
  return [...ideas, ...table, ...traps].flatMap(({ en, ja }) => lintTextPair(en, ja));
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

function findDuplicates(entries: SourceEntry[]): string[] {
  const fingerprints = entries.map(({ file, question }) => {
    const answer = getAnswerText(question);
    const words = new Set(
      `${question.promptEn} ${answer}`.toLowerCase().match(/[^\s`,?]+/g),
    );
    return { file, id: question.id, kind: question.kind, answer, words };
  });
  return fingerprints.flatMap((current, index) =>
    fingerprints.slice(0, index).flatMap((earlier) => {
      const location = `${current.file}: ${current.id}`;
      if (earlier.id === current.id)
        return [`${location}: id already used in ${earlier.file}`];
      if (earlier.kind !== current.kind) return [];
      const limit =
        earlier.answer === current.answer
          ? SAME_ANSWER_SIMILARITY
          : NEAR_DUPLICATE_SIMILARITY;
      const isSameDrill =
        current.kind === "command" &&
        earlier.answer === current.answer &&
        earlier.file.split("/")[1][0] !== current.file.split("/")[1][0] &&
        current.answer.length > 3;
      return isSameDrill || getJaccardSimilarity(earlier.words, current.words) >= limit
        ? [`${location}: near-duplicate of ${earlier.id} in ${earlier.file}`]
        : [];
    }),
  );
}

export function lintContent({ objectives, errors }: ContentSource): string[] {
  const objectiveErrors = objectives.flatMap((objective) => [
    ...listEntries([objective]).flatMap(({ file, item, question }) =>
      [
        ...lintQuestion(question),
        ...(objective.areas.includes(item.area)
          ? []
          : [`area "${item.area}" is not in the syllabus`]),
      ].map((cause) => `${file}: ${item.id}: ${cause}`),
    ),
    ...(objective.note ? lintNote(objective.note) : []).map(
      (cause) => `content/${objective.examId}/${objective.id}/note.yaml: ${cause}`,
    ),
  ]);
  return [...errors, ...objectiveErrors, ...findDuplicates(listEntries(objectives))];
}
