import type { ContentIndex, Exam, QuestionKind, Subtopic, Topic } from "@/types/content";
import type { ScopeEntry, ScopeKind } from "@/types/progress";

export interface SyllabusPath {
  exam: Exam;
  topic: Topic;
  subtopic: Subtopic;
  /** The exam, topic and subtopic as scope entries. */
  scopes: ScopeEntry[];
}

/** A question without its text. */
export interface QuestionRef {
  id: string;
  kind: QuestionKind;
  command?: string;
  path: SyllabusPath;
}

/** Every list is in syllabus order. */
export interface Catalog extends Omit<ContentIndex, "questions"> {
  questions: QuestionRef[];
  questionsById: ReadonlyMap<string, QuestionRef>;
  pathsBySubtopicId: ReadonlyMap<string, SyllabusPath>;
}

export function createCatalog(index: ContentIndex): Catalog {
  const pathsBySubtopicId = new Map<string, SyllabusPath>();
  for (const subtopic of index.subtopics) {
    const topic = index.topics.find(({ id }) => id === subtopic.topicId);
    const exam = index.exams.find(({ id }) => id === topic?.examId);
    if (!topic || !exam)
      throw new Error(`Subtopic ${subtopic.id} has no parent topic or exam`);
    const scopes: ScopeEntry[] = [
      `exam:${exam.id}`,
      `topic:${topic.id}`,
      `subtopic:${subtopic.id}`,
    ];
    pathsBySubtopicId.set(subtopic.id, { exam, topic, subtopic, scopes });
  }
  const questions = index.questions.map(
    ([id, subtopicId, kind, command]): QuestionRef => {
      const path = pathsBySubtopicId.get(subtopicId);
      if (!path)
        throw new Error(`Question ${id} has the unknown subtopicId ${subtopicId}`);
      return { id, kind, command, path };
    },
  );
  const questionsById = new Map(questions.map((question) => [question.id, question]));
  return { ...index, questions, questionsById, pathsBySubtopicId };
}

export function parseScopeEntry(entry: ScopeEntry): { kind: ScopeKind; id: string } {
  const separatorIndex = entry.indexOf(":");
  return {
    kind: entry.slice(0, separatorIndex) as ScopeKind,
    id: entry.slice(separatorIndex + 1),
  };
}

/** The first path that passes through the entry, or undefined for an unknown entry. */
export function findScopePath(
  catalog: Catalog,
  entry: ScopeEntry,
): SyllabusPath | undefined {
  return [...catalog.pathsBySubtopicId.values()].find(({ scopes }) =>
    scopes.includes(entry),
  );
}

export function isExamLocked(exam: Exam, isPremium: boolean): boolean {
  return exam.premium && !isPremium;
}
