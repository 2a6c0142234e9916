import { readFileSync } from "node:fs";
import * as fc from "fast-check";

import { createSampleHistory } from "@/dev/sample-history";
import {
  ATTEMPT_COLUMNS,
  serializeBackup,
  SESSION_COLUMNS,
} from "@/lib/backup/backup-format";
import { parseBackup, readBackupFile } from "@/lib/backup/read-backup";
import { createBackupText } from "@/scripts/backup-text";
import { questions } from "../support/bank";
import { createEnvironment, NOON } from "../support/environment";

const fixtureText = readFileSync("test/fixtures/backup-v1.json", "utf8");
const fixture = parseBackup(fixtureText);

function editFixture(editJson) {
  const json = JSON.parse(fixtureText);
  editJson(json);
  return JSON.stringify(json);
}

test("a backup of format version 1 opens whole", () => {
  const counts = Object.entries(fixture.backup.history).map(([name, rows]) => [
    name,
    rows.length,
  ]);
  expect(Object.fromEntries(counts)).toEqual({
    attempts: 14,
    sessions: 5,
    answerSheets: 2,
    mockScores: 1,
    bookmarks: 1,
  });
});

test("any history survives saving and reading", () => {
  fc.assert(
    fc.property(fc.nat(), fc.array(fc.nat(25), { maxLength: 5 }), (seed, dailyCounts) => {
      const backup = {
        savedAt: NOON,
        plan: { dailyGoal: 35, targetExamId: "102", targetDay: "2027-03-01" },
        history: createSampleHistory(questions, dailyCounts, createEnvironment(seed)),
      };
      expect(parseBackup(serializeBackup(backup))).toEqual({ backup });
    }),
    { numRuns: 25 },
  );
});

test.each([
  ["a byte-order mark", `\uFEFF${fixtureText}`],
  [
    "CRLF and four spaces",
    JSON.stringify(JSON.parse(fixtureText), null, 4).replaceAll("\n", "\r\n"),
  ],
  [
    "tabs and a final newline",
    `${JSON.stringify(JSON.parse(fixtureText), null, "\t")}\n`,
  ],
  ["an added Premium flag", editFixture((json) => (json.isPremium = true))],
])("a file saved again with %s reads the same", (_name, text) => {
  expect(parseBackup(text)).toEqual(fixture);
});

test("a backup never carries Premium", () => {
  const plan = { ...fixture.backup.plan, isPremium: true };
  expect(serializeBackup({ ...fixture.backup, plan })).toBe(fixtureText);
});

test("a file cut off anywhere after its header is named as cut off", () => {
  fc.assert(
    fc.property(fc.integer({ min: 25, max: fixtureText.length - 1 }), (length) => {
      expect(parseBackup(fixtureText.slice(0, length))).toEqual({ fault: "cut-off" });
    }),
  );
});

test.each([
  [" \n", "empty"],
  ["name,score\n", "foreign"],
  ["null", "foreign"],
  ['{"version":1,"attempts":[]}', "foreign"],
  ['{"format":"suburi-backup","version":2}', "newer-version"],
  ['{"format":"suburi-backup","version":1}', "damaged"],
])("the file %j is refused as %s", (text, fault) => {
  expect(parseBackup(text)).toEqual({ fault });
});

test.each([
  [
    "an impossible date",
    (json) => (json.attempts[0][ATTEMPT_COLUMNS.indexOf("day")] = "2027-02-30"),
  ],
  ["a short row", (json) => json.attempts[0].pop()],
  ["a repeated attempt", (json) => json.attempts.push(json.attempts[0])],
  ["an attempt without its session", (json) => json.sessions.shift()],
  ["a mock without its drafts", (json) => json.answerSheets.pop()],
  [
    "a repeated option",
    (json) => (json.sessions[0][SESSION_COLUMNS.indexOf("optionOrders")][0] = "0012"),
  ],
])("a file with %s is refused as damaged", (_name, editJson) => {
  expect(parseBackup(editFixture(editJson))).toEqual({ fault: "damaged" });
});

test("a file over 200 MB is refused without being read", async () => {
  const readText = jest.fn();
  expect(await readBackupFile({ byteCount: 200_000_001, readText })).toEqual({
    fault: "too-large",
  });
  expect(readText).not.toHaveBeenCalled();
});

test("200,000 attempts stay under 200 MB when re-indented by eight with CRLF", () => {
  const history = createSampleHistory(questions, [2000], createEnvironment());
  const json = JSON.parse(createBackupText(history));
  const sampleBytes = Buffer.byteLength(
    JSON.stringify(json, null, 8).replaceAll("\n", "\r\n"),
  );
  expect(sampleBytes * 100).toBeLessThan(200_000_000);
});
