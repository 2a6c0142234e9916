export type Language = "en" | "ja";

export interface Titled {
  id: string;
  titleEn: string;
  titleJa: string;
  order: number;
}

export interface Exam extends Titled {
  level: string;
  code: string;
  version: string;
  premium: boolean;
}

export interface Topic extends Titled {
  examId: string;
  weight: number;
}

export interface Subtopic extends Titled {
  topicId: string;
  weight: number;
}

export type QuestionKind = "choice" | "command";

interface QuestionBase {
  id: string;
  subtopicId: string;
  promptEn: string;
  promptJa: string;
  explanationEn: string;
  explanationJa: string;
  contentVersion: number;
}

export interface ChoiceQuestion extends QuestionBase {
  kind: "choice";
  options: string[];
  optionsJa: string[];
  optionNotesEn: string[];
  optionNotesJa: string[];
  correctIdx: number[];
}

export interface TypedQuestion extends QuestionBase {
  kind: "command";
  answerForm: "command" | "term";
  /** The program that a `command` drill trains. */
  command?: string;
  acceptedAnswers: string[];
  shownAnswers: string[];
}

export type Question = ChoiceQuestion | TypedQuestion;

export type LocalizedText = Record<Language, string>;

export interface StudyNote {
  subtopicId: string;
  ideas: LocalizedText[];
  table: (LocalizedText & { code: string })[];
  traps: LocalizedText[];
}

/** The text of one exam, loaded after launch. */
export interface ExamBank {
  questions: Question[];
  notes: StudyNote[];
}

/** What launch needs: the syllabus and question ids, without question text. */
export interface ContentIndex {
  contentVersion: number;
  exams: Exam[];
  topics: Topic[];
  subtopics: Subtopic[];
  questions: [id: string, subtopicId: string, kind: QuestionKind, command?: string][];
}

export interface ContentBundle {
  index: ContentIndex;
  loadBanks(): Promise<ExamBank[]>;
}
