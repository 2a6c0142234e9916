import { z } from "zod";

// Files are parsed with YAML's failsafe schema, so that `no`, `022` and `101.10` stay text.
const text = z.string().trim().min(1);
const flag = z.stringbool().default(false);
const positiveInteger = z.coerce.number().int().positive();
const localizedText = z.strictObject({ en: text, ja: text });

const objectiveSchema = localizedText.extend({
  id: text,
  weight: positiveInteger,
  terms: z.array(text),
  areas: z.array(text),
});

export const syllabusSchema = z.strictObject({
  contentVersion: positiveInteger,
  exams: z.array(
    localizedText.extend({
      id: text,
      level: text,
      code: text,
      version: text,
      premium: flag,
      topics: z.array(
        localizedText.extend({ id: text, objectives: z.array(objectiveSchema) }),
      ),
    }),
  ),
});

const configCheckSchema = z.strictObject({
  checker: z.enum([
    "named",
    "zone",
    "samba",
    "apache",
    "nginx",
    "squid",
    "dhcpd",
    "sshd",
    "dovecot",
    "postfix",
    "sieve",
    "sudoers",
  ]),
  template: text.optional(),
  setup: text.optional(),
  invalid: flag,
});

const itemSchema = localizedText.extend({
  id: z.string().regex(/^[a-z0-9][a-z0-9.-]*$/, "use a-z, 0-9, dots and hyphens"),
  version: positiveInteger.default(1),
  area: text,
  listing: z.string().min(1).optional(),
  explanationEn: text,
  explanationJa: text,
  config: configCheckSchema.optional(),
});

export const choiceItemSchema = itemSchema.extend({
  options: z
    .array(
      z.strictObject({
        en: text,
        ja: text.optional(),
        key: flag,
        noteEn: text,
        noteJa: text,
      }),
    )
    .length(4),
  run: z
    .strictObject({
      setup: text.optional(),
      script: text.default('source "$LISTING"'),
      assert: text.default('expect_output "$KEY"'),
    })
    .optional(),
});

export const typedItemSchema = itemSchema.extend({
  command: text.optional(),
  answers: z.array(text).min(1).max(3),
  also: z.array(text).default([]),
  sudo: flag,
  undocumented: z.array(text).default([]),
  run: z.strictObject({ setup: text.optional(), assert: text }).optional(),
});

export const noteSchema = z.strictObject({
  ideas: z.array(localizedText).min(2),
  table: z.array(localizedText.extend({ code: text })).min(4),
  traps: z.array(localizedText).min(2),
});

export type Syllabus = z.infer<typeof syllabusSchema>;
export type Objective = z.infer<typeof objectiveSchema>;
export type ConfigCheck = z.infer<typeof configCheckSchema>;
export type ChoiceItem = z.infer<typeof choiceItemSchema>;
export type TypedItem = z.infer<typeof typedItemSchema>;
