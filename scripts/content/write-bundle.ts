import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { ContentIndex, ExamBank, Question, Titled } from "@/types/content";
import { listEntries } from "./load";
import type { ContentSource } from "./load";

const OUTPUT_DIRECTORY = "assets/content";

function compileTitle(
  { id, en, ja }: { id: string; en: string; ja: string },
  index: number,
): Titled {
  return { id, titleEn: en, titleJa: ja, order: index + 1 };
}

function compileIndexRow(question: Question): ContentIndex["questions"][number] {
  const { id, subtopicId, kind } = question;
  return kind === "command" && question.command
    ? [id, subtopicId, kind, question.command]
    : [id, subtopicId, kind];
}

function compileIndex({ syllabus, objectives }: ContentSource): ContentIndex {
  const topics = syllabus.exams.flatMap((exam) =>
    exam.topics.map((topic) => ({ ...topic, examId: exam.id })),
  );
  return {
    contentVersion: syllabus.contentVersion,
    exams: syllabus.exams.map((exam, index) => {
      const { level, code, version, premium } = exam;
      return { ...compileTitle(exam, index), level, code, version, premium };
    }),
    topics: topics.map((topic, index) => ({
      ...compileTitle(topic, index),
      examId: topic.examId,
      weight: topic.objectives.reduce((sum, { weight }) => sum + weight, 0),
    })),
    subtopics: objectives.map((objective, index) => ({
      ...compileTitle(objective, index),
      topicId: objective.topicId,
      weight: objective.weight,
    })),
    questions: listEntries(objectives).map(({ question }) => compileIndexRow(question)),
  };
}

function writeOutputFile(fileName: string, text: string): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), text);
}

export function writeBundle(source: ContentSource): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeOutputFile("index.json", JSON.stringify(compileIndex(source)));
  for (const { id } of source.syllabus.exams) {
    const objectives = source.objectives.filter(({ examId }) => examId === id);
    const bank: ExamBank = {
      questions: listEntries(objectives).map(({ question }) => question),
      notes: objectives.flatMap(({ note }) => note ?? []),
    };
    writeOutputFile(`exam-${id}.json`, JSON.stringify(bank));
  }

  // The bundler needs each import spelled out; generating them keeps a new exam out of the code.
  const bankImports = source.syllabus.exams.map(
    ({ id }) => `import("./exam-${id}.json")`,
  );
  writeOutputFile(
    "bundle.js",
    `import index from "./index.json";
export const contentBundle = {
  index,
  loadBanks: async () => (await Promise.all([${bankImports.join(", ")}])).map((bank) => bank.default),
};\n`,
  );
  writeOutputFile(
    "bundle.d.ts",
    'export const contentBundle: import("@/types/content").ContentBundle;\n',
  );
}
