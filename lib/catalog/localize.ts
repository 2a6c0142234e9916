import type { ChoiceQuestion, Language, Question, Titled } from "@/types/content";

export function getTitle(row: Titled, language: Language): string {
  return language === "ja" ? row.titleJa : row.titleEn;
}

export function getPrompt(question: Question, language: Language): string {
  return language === "ja" ? question.promptJa : question.promptEn;
}

export function getExplanation(question: Question, language: Language): string {
  return language === "ja" ? question.explanationJa : question.explanationEn;
}

export function getOptions(question: ChoiceQuestion, language: Language): string[] {
  return language === "ja" ? question.optionsJa : question.options;
}

export function getOptionNotes(question: ChoiceQuestion, language: Language): string[] {
  return language === "ja" ? question.optionNotesJa : question.optionNotesEn;
}
