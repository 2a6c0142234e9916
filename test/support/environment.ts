import { randomUUID } from "node:crypto";

export const TODAY = "2027-01-08";
export const NOON = new Date(2027, 0, 8, 12).getTime();

/** A seeded environment whose clock moves one second at each reading. */
export function createEnvironment(seed = 1, startTime = NOON) {
  let randomState = seed >>> 0;
  let time = startTime;
  return {
    getTime: () => (time += 1000),
    createId: () => randomUUID(),
    getRandom() {
      randomState = (Math.imul(randomState, 1664525) + 1013904223) >>> 0;
      return randomState / 2 ** 32;
    },
    advanceDays(dayCount) {
      time += dayCount * 86_400_000;
    },
  };
}
