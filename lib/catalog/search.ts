import { foldKeyboardInput } from "@/lib/study/command-match";
import type { ExamBank, Language, Question, StudyNote } from "@/types/content";
import { isExamLocked } from "./catalog";
import type { Catalog, SyllabusPath } from "./catalog";
import { getExplanation, getOptions, getPrompt, getTitle } from "./localize";
import { stripMarkup } from "./markup";

export interface SearchResult {
  /** Absent for a study note. */
  questionId?: string;
  path: SyllabusPath;
}

export interface SearchEntry extends SearchResult {
  /** What the entry is about; a match here ranks higher. */
  subject: string;
  text: string;
}

const WORD_CHARACTER_PATTERN = /\w/;

function normalizeSearchText(text: string): string {
  return foldKeyboardInput(text).toLowerCase();
}

function createEntryText(
  subjectParts: string[],
  otherParts: string[],
): Pick<SearchEntry, "subject" | "text"> {
  const [subject, rest] = [subjectParts, otherParts].map((parts) =>
    normalizeSearchText(stripMarkup(parts.join("\n"))),
  );
  return { subject, text: `${subject}\n${rest}` };
}

function createNoteEntry(
  note: StudyNote,
  path: SyllabusPath,
  language: Language,
): SearchEntry {
  const subjectParts = [
    note.subtopicId,
    getTitle(path.subtopic, language),
    ...note.table.map((row) => row.code),
  ];
  const paragraphs = [...note.ideas, ...note.table, ...note.traps].map(
    (row) => row[language],
  );
  return { path, ...createEntryText(subjectParts, paragraphs) };
}

function createQuestionEntry(
  question: Question,
  path: SyllabusPath,
  language: Language,
): SearchEntry {
  const options = question.kind === "choice" ? getOptions(question, language) : [];
  const answers =
    question.kind === "choice"
      ? question.correctIdx.map((index) => options[index])
      : question.shownAnswers;
  return {
    questionId: question.id,
    path,
    ...createEntryText(
      [getPrompt(question, language), ...answers],
      [...options, getExplanation(question, language)],
    ),
  };
}

export function buildSearchIndex(
  catalog: Catalog,
  bank: ExamBank,
  language: Language,
): SearchEntry[] {
  return [...bank.notes, ...bank.questions].flatMap((item) => {
    const path = catalog.pathsBySubtopicId.get(item.subtopicId);
    if (!path) return [];
    return "kind" in item
      ? createQuestionEntry(item, path, language)
      : createNoteEntry(item, path, language);
  });
}

function containsWholeWord(text: string, word: string): boolean {
  for (
    let index = text.indexOf(word);
    index >= 0;
    index = text.indexOf(word, index + 1)
  ) {
    const neighbours = text.charAt(index - 1) + text.charAt(index + word.length);
    if (!WORD_CHARACTER_PATTERN.test(neighbours)) return true;
  }
  return false;
}

/** Entries that hold every word as plain text. Those about `ls` come before those with "tools". */
export function searchContent(
  index: SearchEntry[],
  query: string,
  isPremium: boolean,
): SearchResult[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];
  const subjectMatches: SearchEntry[] = [];
  const otherMatches: SearchEntry[] = [];
  for (const entry of index) {
    if (isExamLocked(entry.path.exam, isPremium)) continue;
    if (!words.every((word) => entry.text.includes(word))) continue;
    const isSubjectMatch = words.every((word) => containsWholeWord(entry.subject, word));
    (isSubjectMatch ? subjectMatches : otherMatches).push(entry);
  }
  return [...subjectMatches, ...otherMatches];
}
