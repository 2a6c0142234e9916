// The v3 entry point is a seventh the size of v4, which bundles every locale.
import { z } from "zod/v3";

import { MAX_DAILY_GOAL, MIN_DAILY_GOAL } from "@/constants/limits";
import type { Settings } from "@/types/settings";

// Each field falls back by itself, so one damaged value does not cost the others.
export const settingsSchema = z.object({
  language: z.enum(["system", "en", "ja"]).catch("system"),
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  dailyGoal: z.number().int().min(MIN_DAILY_GOAL).max(MAX_DAILY_GOAL).catch(20),
  targetExamId: z.string().nullable().catch(null),
  targetDay: z.string().date().nullable().catch(null),
  isTargetOfferDismissed: z.boolean().catch(false),
  isPremium: z.boolean().catch(false),
  lastEntitlementCheck: z.number().nullable().catch(null),
  lastContentVersion: z.number().catch(0),
});

export function parseSettings(record: object = {}): Settings {
  return settingsSchema.parse(record);
}
