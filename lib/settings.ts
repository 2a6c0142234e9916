import * as z from "zod/mini";

import { MAX_DAILY_GOAL, MIN_DAILY_GOAL } from "@/constants/limits";
import type { Settings } from "@/types/settings";

// Each field falls back by itself, so one damaged value does not cost the others.
const settingsSchema = z.object({
  language: z.catch(z.enum(["system", "en", "ja"]), "system"),
  theme: z.catch(z.enum(["system", "light", "dark"]), "system"),
  dailyGoal: z.catch(
    z.int().check(z.minimum(MIN_DAILY_GOAL), z.maximum(MAX_DAILY_GOAL)),
    20,
  ),
  targetExamId: z.catch(z.nullable(z.string()), null),
  targetDay: z.catch(z.nullable(z.iso.date()), null),
  isTargetOfferDismissed: z.catch(z.boolean(), false),
  isPremium: z.catch(z.boolean(), false),
  lastEntitlementCheck: z.catch(z.nullable(z.number()), null),
  lastContentVersion: z.catch(z.int(), 0),
});

export function parseSettings(record: object = {}): Settings {
  return settingsSchema.parse(record);
}
