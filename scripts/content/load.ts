import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseDocument, visit } from "yaml";
import { z } from "zod";

import type { ChoiceQuestion, StudyNote, TypedQuestion } from "@/types/content";
import { compileChoiceItem, compileTypedItem } from "./compile";
import { choiceItemSchema, noteSchema, syllabusSchema, typedItemSchema } from "./schema";
import type { ChoiceItem, Objective, Syllabus, TypedItem } from "./schema";

interface Entry<Item, Compiled> {
  file: string;
  item: Item;
  question: Compiled;
}
export type ChoiceEntry = Entry<ChoiceItem, ChoiceQuestion>;
export type TypedEntry = Entry<TypedItem, TypedQuestion>;
export type SourceEntry = ChoiceEntry | TypedEntry;

export interface ObjectiveSource extends Objective {
  level: string;
  examId: string;
  topicId: string;
  choice: ChoiceEntry[];
  typed: TypedEntry[];
  note?: StudyNote;
}

export interface ContentSource {
  syllabus: Syllabus;
  objectives: ObjectiveSource[];
  /** Each error names its file, id and cause. */
  errors: string[];
}

export function readYamlFile(file: string): unknown {
  const document = parseDocument(readFileSync(file, "utf8"), { schema: "failsafe" });
  const problems = [...document.errors, ...document.warnings].map(
    ({ message }) => message,
  );
  visit(document, {
    Scalar(_key, node) {
      // ` #` in unquoted text starts a YAML comment and would silently truncate the value.
      if (node.type === "PLAIN" && node.comment)
        problems.push(`quote the # after "${node.value}"`);
    },
  });
  if (problems.length > 0) throw new Error(problems.join("\n"));
  return document.toJS({ maxAliasCount: -1 });
}

function describeError(error: unknown): string {
  if (!(error instanceof z.ZodError)) return (error as Error).message;
  return error.issues
    .map((issue) => `${issue.path.join(".")}: ${issue.message}`)
    .join("; ");
}

/** Returns the result of `read`, or records its failure under `location`. */
function collectError<T>(
  errors: string[],
  location: string,
  read: () => T,
): T | undefined {
  try {
    return read();
  } catch (error) {
    errors.push(`${location}: ${describeError(error)}`);
    return undefined;
  }
}

function readEntries<Item, Compiled>(
  file: string,
  schema: z.ZodType<Item>,
  compileItem: (item: Item) => Compiled,
  errors: string[],
): Entry<Item, Compiled>[] {
  if (!existsSync(file)) return [];
  const listSchema = z.array(z.looseObject({ id: z.string() }));
  const rawItems =
    collectError(errors, file, () => listSchema.parse(readYamlFile(file))) ?? [];
  return rawItems.flatMap(
    (rawItem) =>
      collectError(errors, `${file}: ${rawItem.id}`, () => {
        const item = schema.parse(rawItem);
        return { file, item, question: compileItem(item) };
      }) ?? [],
  );
}

/** A selector is `exam:101`, `topic:103` or an objective id. No selector loads everything. */
export function loadContent(
  selectors: string[] = [],
  contentDirectory = "content",
): ContentSource {
  const syllabus = syllabusSchema.parse(
    readYamlFile(path.join(contentDirectory, "syllabus.yaml")),
  );
  const errors: string[] = [];
  const objectives = syllabus.exams
    .flatMap((exam) =>
      exam.topics.flatMap((topic) =>
        topic.objectives.map((objective) => ({
          ...objective,
          level: exam.level,
          examId: exam.id,
          topicId: topic.id,
        })),
      ),
    )
    .filter(
      ({ id, examId, topicId }) =>
        selectors.length === 0 ||
        [id, `exam:${examId}`, `topic:${topicId}`].some((name) =>
          selectors.includes(name),
        ),
    )
    .map((objective): ObjectiveSource => {
      const { id, examId } = objective;
      const getFile = (name: string): string =>
        path.join(contentDirectory, examId, id, `${name}.yaml`);
      const readNote = (): StudyNote => ({
        subtopicId: id,
        ...noteSchema.parse(readYamlFile(getFile("note"))),
      });
      return {
        ...objective,
        choice: readEntries(
          getFile("choice"),
          choiceItemSchema,
          (item) => compileChoiceItem(item, id),
          errors,
        ),
        typed: readEntries(
          getFile("typed"),
          typedItemSchema,
          (item) => compileTypedItem(item, id),
          errors,
        ),
        note: existsSync(getFile("note"))
          ? collectError(errors, getFile("note"), readNote)
          : undefined,
      };
    });
  if (objectives.length === 0) {
    errors.push(
      `no objective matches "${selectors.join(" ")}": use exam:101, topic:103 or 103.1`,
    );
  }
  return { syllabus, objectives, errors };
}

export function listEntries(objectives: ObjectiveSource[]): SourceEntry[] {
  return objectives.flatMap(({ choice, typed }) => [...choice, ...typed]);
}

export function exitOnErrors(errors: string[]): void {
  if (errors.length === 0) return;
  console.error(`${errors.join("\n")}\n${errors.length} content errors`);
  process.exit(1);
}
