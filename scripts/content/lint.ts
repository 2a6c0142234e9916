/** Checks that the schema cannot express: languages, wording, marks and duplicates. */
import type { ChoiceQuestion, Question, StudyNote, TypedQuestion } from "@/types/content";
import { findDuplicates } from "./duplicates";
import { listEntries } from "./load";
import type { ContentSource } from "./load";

const JAPANESE_PATTERN = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;
const POSITIONAL_PATTERN =
  /\b(?:of the above|[Tt]he above|(?:[Oo]ption|[Cc]hoice|[Aa]nswer)s? [A-D]\b|(?:first|second|third|fourth|last|previous|next) (?:choice|answer)\b)|上記の(?:すべて|全て|いずれ|どれ)|選択肢\s*[A-D1-4１-４]|(?:最初|最後|番目|[上下前])の選択肢/;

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
  return [...errors, ...objectiveErrors, ...findDuplicates(objectives)];
}
