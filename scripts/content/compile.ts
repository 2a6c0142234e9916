/** Converts items as written into questions as shipped. Set-ups and assertions are dropped. */
import type { ChoiceQuestion, Question, TypedQuestion } from "@/types/content";
import type { ChoiceItem, TypedItem } from "./schema";
import { getAcceptedAnswers, getShownAnswers } from "./variants";

function compileCommonFields(
  item: ChoiceItem | TypedItem,
  subtopicId: string,
): Omit<Question, "kind"> {
  const listing = item.listing ? `\n\`\`\`\n${item.listing.trimEnd()}\n\`\`\`` : "";
  return {
    id: item.id,
    subtopicId,
    promptEn: item.en + listing,
    promptJa: item.ja + listing,
    explanationEn: item.explanationEn,
    explanationJa: item.explanationJa,
    contentVersion: item.version,
  };
}

export function compileChoiceItem(item: ChoiceItem, subtopicId: string): ChoiceQuestion {
  return {
    ...compileCommonFields(item, subtopicId),
    kind: "choice",
    options: item.options.map((option) => option.en),
    optionsJa: item.options.map((option) => option.ja ?? option.en),
    optionNotesEn: item.options.map((option) => option.noteEn),
    optionNotesJa: item.options.map((option) => option.noteJa),
    correctIdx: item.options.flatMap((option, index) => (option.key ? [index] : [])),
  };
}

export function compileTypedItem(item: TypedItem, subtopicId: string): TypedQuestion {
  return {
    ...compileCommonFields(item, subtopicId),
    kind: "command",
    answerForm: item.command ? "command" : "term",
    command: item.command,
    acceptedAnswers: getAcceptedAnswers(item),
    shownAnswers: getShownAnswers(item),
  };
}
