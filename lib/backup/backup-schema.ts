import * as z from "zod/mini";

import { OPTION_COUNT, SESSION_FILTERS } from "@/constants/study";
import { ATTEMPT_COLUMNS, BACKUP_FORMAT, SESSION_COLUMNS } from "./backup-format";

const MAX_DATE_MS = 8.64e15;

const id = z.string().check(z.minLength(1));
const count = z.int().check(z.nonnegative());
const instant = count.check(z.maximum(MAX_DATE_MS));
const day = z.iso.date();
const mode = z.enum(["lesson", "command", "mock"]);
const optionOrder = z.string().check(
  z.regex(/^([0-3]{4})?$/),
  z.refine((order) => order === "" || new Set(order).size === OPTION_COUNT),
);

const attemptSchema = z.object({
  id,
  questionId: id,
  sessionId: id,
  position: count,
  mode,
  answeredAt: instant,
  day,
  correct: z.boolean(),
  given: z.string(),
  unsure: z.boolean(),
  firstKeyMs: z.nullable(count),
  submitMs: z.nullable(count),
  quick: z.boolean(),
  stepUp: z.nullable(z.enum(["recalled", "instant"])),
});

const sessionSchema = z.object({
  id,
  mode,
  filter: z.enum(SESSION_FILTERS),
  streakMin: z.nullable(count),
  scope: z.array(
    z.templateLiteral([z.enum(["exam", "topic", "subtopic"]), ":", z.string()]),
  ),
  questionIds: z.array(id),
  optionOrders: z.array(optionOrder),
  currentIndex: count,
  status: z.enum(["active", "finished", "abandoned"]),
  startedAt: instant,
  lastUsedAt: instant,
  finishedAt: z.nullable(instant),
  activeMs: count,
});

/** Reads a row of values as the record that has those columns. */
function createRowSchema<Row>(
  columns: readonly string[],
  recordSchema: z.ZodMiniType<Row>,
): z.ZodMiniType<Row> {
  const convertToRecord = z.transform((values: unknown[]): unknown => {
    const record: Record<string, unknown> = {};
    columns.forEach((column, index) => (record[column] = values[index]));
    return record;
  });
  return z.pipe(
    z.pipe(z.array(z.unknown()).check(z.length(columns.length)), convertToRecord),
    recordSchema,
  );
}

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.optional(z.unknown()),
});

export const backupSchema = z.object({
  version: z.literal(1),
  savedAt: instant,
  bookmarks: z.array(id),
  mockScores: z.array(
    z.object({
      sessionId: id,
      examId: id,
      day,
      correctCount: count,
      questionCount: count,
    }),
  ),
  answerSheets: z.array(
    z.object({
      sessionId: id,
      drafts: z.array(z.object({ given: z.string(), flagged: z.boolean() })),
    }),
  ),
  sessions: z.array(createRowSchema(SESSION_COLUMNS, sessionSchema)),
  attempts: z.array(createRowSchema(ATTEMPT_COLUMNS, attemptSchema)),
});
