import type { ExamBank, Language, Question, StudyNote } from "@/types/content";
import type { Catalog } from "./catalog";
import { buildSearchIndex } from "./search";
import type { SearchEntry } from "./search";

/** The text of every question and note. It loads after Home is on screen. */
export interface Library {
  getQuestion(questionId: string): Question;
  findNote(subtopicId: string): StudyNote | undefined;
  getSearchIndex(language: Language): SearchEntry[];
}

export function createLibrary(catalog: Catalog, banks: ExamBank[]): Library {
  const questions = banks.flatMap((bank) => bank.questions);
  const notes = banks.flatMap((bank) => bank.notes);
  const questionsById = new Map(questions.map((question) => [question.id, question]));
  const searchIndexes: Partial<Record<Language, SearchEntry[]>> = {};

  return {
    getQuestion(questionId) {
      const question = questionsById.get(questionId);
      if (!question) throw new Error(`No question has the id ${questionId}`);
      return question;
    },
    findNote: (subtopicId) => notes.find((note) => note.subtopicId === subtopicId),
    getSearchIndex(language) {
      searchIndexes[language] ??= buildSearchIndex(
        catalog,
        { questions, notes },
        language,
      );
      return searchIndexes[language];
    },
  };
}
