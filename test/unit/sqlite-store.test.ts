import { readFileSync } from "node:fs";

import { createSampleHistory } from "@/dev/sample-history";
import { parseBackup } from "@/lib/backup/read-backup";
import { migrateDatabase, MIGRATIONS } from "@/lib/device/sqlite/migrations";
import { createSqliteProgressStore } from "@/lib/device/sqlite/sqlite-progress-store";
import { replayAttempts } from "@/lib/study/question-state";
import { launchStore } from "../support/app-store";
import { questions } from "../support/bank";
import { createEnvironment } from "../support/environment";
import { createServices } from "../support/services";
import { openSqlJsDatabase } from "../support/sql-js-database";
import { createRequest } from "../support/study";

async function openStore(fileBytes?) {
  const database = await openSqlJsDatabase(fileBytes);
  return { database, progressStore: createSqliteProgressStore(async () => database) };
}

function readDatabaseFixture(version) {
  return readFileSync(`test/fixtures/database-v${version}.sqlite`);
}

const FAIL_STATE_WRITES =
  "CREATE TRIGGER failWrite BEFORE INSERT ON questionStates BEGIN SELECT RAISE(ABORT, 'disk full'); END";
const fixtureHistory = parseBackup(readFileSync("test/fixtures/backup-v1.json", "utf8"))
  .backup.history;

test.each(MIGRATIONS.map((_, index) => index + 1))(
  "a database of format version %i opens whole",
  async (version) => {
    const { progressStore } = await openStore(readDatabaseFixture(version));
    expect(await progressStore.readHistory()).toEqual(fixtureHistory);
    expect(new Set((await progressStore.loadSnapshot()).states)).toEqual(
      new Set(replayAttempts(fixtureHistory.attempts).values()),
    );
  },
);

test("a database from a newer version is refused and left unchanged", async () => {
  const { database, progressStore } = await openStore(readDatabaseFixture(1));
  await database.execAsync("PRAGMA user_version = 999");
  const bytes = database.exportBytes();
  await expect(progressStore.loadSnapshot()).rejects.toMatchObject({
    failure: "newer-version",
  });
  expect(Buffer.compare(database.exportBytes(), bytes)).toBe(0);
});

test("an unreadable file is refused before any write", async () => {
  const { database, progressStore } = await openStore(
    Buffer.from("not a database ".repeat(500)),
  );
  const execAsync = jest.spyOn(database, "execAsync");
  await expect(progressStore.loadSnapshot()).rejects.toThrow("not a database");
  expect(execAsync).not.toHaveBeenCalled();
});

test("a failed migration leaves the earlier version whole", async () => {
  const { database, progressStore } = await openStore(readDatabaseFixture(1));
  await expect(
    migrateDatabase(database, [...MIGRATIONS, "DELETE FROM attempts", "NOT SQL"]),
  ).rejects.toThrow("syntax error");
  expect(await progressStore.readHistory()).toEqual(fixtureHistory);
});

test("an answer whose last statement fails writes nothing and can be retried", async () => {
  const { database, progressStore } = await openStore();
  const app = await launchStore(createServices({ progressStore }));
  const session = await app.startSession(createRequest());
  const snapshot = await progressStore.loadSnapshot();
  await database.execAsync(FAIL_STATE_WRITES);
  await expect(app.answerQuestion(session, 0, true)).rejects.toThrow("disk full");
  expect(await progressStore.loadSnapshot()).toEqual(snapshot);

  await database.execAsync("DROP TRIGGER failWrite");
  await app.answerQuestion(session, 0, true);
  expect((await progressStore.readHistory()).attempts).toHaveLength(1);
});

test("a restore that fails keeps the previous history", async () => {
  const { database, progressStore } = await openStore(readDatabaseFixture(1));
  await database.execAsync(FAIL_STATE_WRITES);
  await expect(
    progressStore.replaceHistory(
      createSampleHistory(questions, [20], createEnvironment()),
    ),
  ).rejects.toThrow("disk full");
  expect(await progressStore.readHistory()).toEqual(fixtureHistory);
});

test("a history longer than one batch keeps its order", async () => {
  const { progressStore } = await openStore();
  const history = createSampleHistory(questions, [5000, 5001], createEnvironment());
  await progressStore.replaceHistory(history);
  expect((await progressStore.readHistory()).attempts.map(({ id }) => id)).toEqual(
    history.attempts.map(({ id }) => id),
  );
});
