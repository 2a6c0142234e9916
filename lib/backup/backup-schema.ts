import { z } from "zod/v3";

import { OPTION_COUNT, SESSION_FILTERS } from "@/constants/study";
import { settingsSchema } from "@/lib/settings";
import type { ScopeEntry } from "@/types/progress";
import { ATTEMPT_COLUMNS, BACKUP_FORMAT, SESSION_COLUMNS } from "./backup-format";

// Later instants have no four-digit year.
const MAX_INSTANT = Date.UTC(9999, 0);

const id = z.string().min(1);
const count = z.number().int().nonnegative().safe();
const instant = count.max(MAX_INSTANT);
const day = z.string().date();
const mode = z.enum(["lesson", "command", "mock"]);
const scopeEntry = z
  .string()
  .refine((entry): entry is ScopeEntry => /^(exam|topic|subtopic):/.test(entry));
const optionOrder = z
  .string()
  .regex(/^([0-3]{4})?$/)
  .refine((order) => order === "" || new Set(order).size === OPTION_COUNT);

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
  scope: z.array(scopeEntry),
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
function createRowSchema<RecordSchema extends z.ZodTypeAny>(
  columns: readonly string[],
  recordSchema: RecordSchema,
): z.ZodPipeline<z.ZodTypeAny, RecordSchema> {
  return z
    .array(z.unknown())
    .length(columns.length)
    .transform((values) =>
      Object.fromEntries(columns.map((column, index) => [column, values[index]])),
    )
    .pipe(recordSchema);
}

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.optional(z.unknown()),
});

export const backupSchema = z.object({
  version: z.literal(1),
  savedAt: instant,
  plan: z.object({
    dailyGoal: settingsSchema.shape.dailyGoal.removeCatch(),
    targetExamId: id.nullable(),
    targetDay: day.nullable(),
  }),
  bookmarks: z.array(id),
  mockScores: z.array(
    z.object({
      sessionId: id,
      examId: id,
      day,
      correctCount: count,
      questionCount: count.positive(),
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
