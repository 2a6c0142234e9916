import { randomUUID } from "node:crypto";

import { createSeededRandom } from "@/scripts/seeded-random";

export const TODAY = "2027-01-08";
export const NOON = new Date(2027, 0, 8, 12).getTime();

/** A seeded environment whose clock moves one second at each reading. */
export function createEnvironment(seed = 1, startTime = NOON) {
  let time = startTime;
  return {
    getTime: () => (time += 1000),
    createId: () => randomUUID(),
    getRandom: createSeededRandom(seed),
    advanceDays(dayCount) {
      time += dayCount * 86_400_000;
    },
  };
}
