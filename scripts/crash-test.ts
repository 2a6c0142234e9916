/** Kills the browser during each kind of write, and checks what is stored afterwards. */
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as waitForMs } from "node:timers/promises";
import { isDeepStrictEqual, parseArgs } from "node:util";
import type { Locator } from "@playwright/test";

import { createSampleHistory } from "@/dev/sample-history";
import { createBackupText } from "@/scripts/backup-text";
import { AppDriver } from "./browser/app-driver";
import { killBrowser } from "./browser/chromium";
import { serveExport } from "./browser/serve-export";
import { banks } from "./content/built-content";
import { createSeededRandom } from "./seeded-random";

/** A write that is one press away. The id lists are the attempts' question ids, in order. */
interface PreparedWrite {
  trigger: Locator;
  /** Appears once the app has told the user that the write is done. */
  confirmation: Locator;
  /** The kill comes at a random moment this long after the press, at most. */
  killWindowMs: number;
  idsBefore: string[];
  idsAfter: string[];
}

type PrepareWrite = (app: AppDriver, storedIds: string[]) => Promise<PreparedWrite>;

const { values } = parseArgs({
  options: {
    rounds: { type: "string", default: "50" },
    seed: { type: "string", default: "1" },
  },
});
const getRandom = createSeededRandom(Number(values.seed));

const prepareAnswer: PrepareWrite = async (app, storedIds) => {
  await (getRandom() < 0.5 ? app.openExam("101") : app.openTab("commands"));
  await app.getStartButton().click();
  await app.confirmNewSession();
  const answered = await app.answerQuestions([getRandom() < 0.7, getRandom() < 0.7]);
  const idsBefore = [...storedIds, ...answered.map(({ id }) => id)];
  const { id } = await app.enterAnswer(true);
  return {
    trigger: app.getButton("Submit"),
    confirmation: app.getText("Correct"),
    killWindowMs: 40,
    idsBefore,
    idsAfter: [...idsBefore, id],
  };
};

const prepareHandIn: PrepareWrite = async (app, storedIds) => {
  await app.startMock();
  const idsAfter = [...storedIds];
  for (let count = 0; count < 5; count += 1) {
    idsAfter.push((await app.enterAnswer(getRandom() < 0.7)).id);
    await app.pressButton("Next");
  }
  await app.pressButton("Hand in");
  return {
    trigger: app.getDialogButton("Hand in"),
    confirmation: app.getText("Result"),
    killWindowMs: 80,
    idsBefore: storedIds,
    idsAfter,
  };
};

const prepareRestore: PrepareWrite = async (app, storedIds) => {
  const history = createSampleHistory(banks[0].questions, Array(60).fill(200), {
    getRandom,
    getTime: Date.now,
    createId: randomUUID,
  });
  await app.chooseBackupFile(Buffer.from(createBackupText(history)));
  return {
    trigger: app.getDialogButton("Replace progress"),
    confirmation: app.getText("Progress restored"),
    killWindowMs: 1500,
    idsBefore: storedIds,
    idsAfter: history.attempts.map(({ questionId }) => questionId),
  };
};

const prepareReset: PrepareWrite = async (app, storedIds) => {
  await app.openTab("settings");
  await app.pressRow("Reset progress");
  return {
    trigger: app.getDialogButton("Reset"),
    confirmation: app.getText("Progress was reset"),
    killWindowMs: 60,
    idsBefore: storedIds,
    idsAfter: [],
  };
};

const SCENARIOS = Object.entries({
  answer: prepareAnswer,
  restore: prepareRestore,
  "hand-in": prepareHandIn,
  reset: prepareReset,
});

/** Returns whether the app confirmed the write before it died. */
async function killDuringWrite(
  app: AppDriver,
  { trigger, confirmation, killWindowMs }: PreparedWrite,
): Promise<boolean> {
  await trigger.click({ trial: true });
  const wasConfirmed = confirmation.waitFor().then(
    () => true,
    () => false,
  );
  await trigger.evaluate(
    (button: HTMLElement) => void setTimeout(() => button.click(), 10),
  );
  await waitForMs(getRandom() * killWindowMs);
  await killBrowser(app.page.context());
  return wasConfirmed;
}

async function readVerifiedIds(app: AppDriver): Promise<string[]> {
  const { attempts } = await app.readHistory();
  await app.pressButton("Dev");
  await app.pressButton("Check integrity");
  assert.match(await app.getText(/^States /).innerText(), /equal/);
  await app.pressButton("Close");
  return attempts.map(({ questionId }) => questionId);
}

async function runRounds(roundCount: number): Promise<void> {
  const server = await serveExport("dev/dist");
  const profileDirectory = mkdtempSync(path.join(tmpdir(), "suburi-crash-"));
  let app = await AppDriver.launch(profileDirectory, server.url);
  let storedIds: string[] = [];
  try {
    for (let round = 0; round < roundCount; round += 1) {
      const [name, prepareWrite] = SCENARIOS[round % SCENARIOS.length];
      const write = await prepareWrite(app, storedIds);
      const wasConfirmed = await killDuringWrite(app, write);
      app = await AppDriver.launch(profileDirectory, server.url);
      storedIds = await readVerifiedIds(app);
      const isCommitted = isDeepStrictEqual(storedIds, write.idsAfter);
      assert.ok(
        isCommitted || isDeepStrictEqual(storedIds, write.idsBefore),
        `${name}: the attempts match neither side of the write`,
      );
      assert.ok(isCommitted || !wasConfirmed, `${name}: a confirmed write was lost`);
      console.log(
        `${round + 1}. ${name}: killed ${isCommitted ? "after" : "before"} the commit`,
      );
    }
    console.log(`${roundCount} passed, 0 failed`);
  } finally {
    await app.page.context().close();
    server.close();
    rmSync(profileDirectory, { recursive: true });
  }
}

void runRounds(Number(values.rounds));
