import { readFileSync, truncateSync, writeFileSync } from "node:fs";

import { parseBackup } from "@/lib/backup/read-backup";
import { buyPremium, createHistory, expect, test } from "./fixtures";

const fixtureText = readFileSync("test/fixtures/backup-v1.json", "utf8");

for (const [input, goal] of [
  [" ３５ ", 35],
  ["501", 20],
]) {
  test(`the daily goal "${input}" leaves the goal at ${goal}`, async ({ app }) => {
    await app.openTab("settings");
    await app.getField().fill(input);
    await app.getField().press("Enter");
    await expect(app.getText(/^Enter a whole number from 1 to 500/)).toHaveCount(
      goal === 20 ? 1 : 0,
    );
    await app.openTab("home");
    await expect(app.getText(`Daily goal 0 / ${goal}`)).toBeVisible();
  });
}

for (const [theme, systemScheme, textColor] of [
  ["Dark", "light", "rgb(250, 250, 249)"],
  ["Light", "dark", "rgb(28, 25, 23)"],
  ["System", "dark", "rgb(250, 250, 249)"],
]) {
  test(`the ${theme} theme on a ${systemScheme} system survives a restart`, async ({
    restartBrowser,
  }) => {
    let app = await restartBrowser();
    await app.openTab("settings");
    await app.getChip("Theme", theme).click();
    await app.openTab("home");
    app = await restartBrowser();
    await app.page.emulateMedia({ colorScheme: systemScheme });
    await expect(app.getByRole("heading", "Suburi")).toHaveCSS("color", textColor);
  });
}

test("Reset keeps language and Premium", async ({ app }) => {
  await buyPremium(app);
  await app.openTab("settings");
  await app.getChip("Language", "日本語").click();
  await app.pressRow("学習記録をリセット");
  await app.getDialogButton("リセット").click();
  await expect(app.getText("学習記録をリセットしました")).toBeVisible();
  await app.page.reload();
  await expect(app.getText("購入済み")).toBeVisible();
});

test("a backup saved again by an editor shows what it holds and restores whole", async ({
  app,
}) => {
  const resavedText = `\uFEFF${JSON.stringify(JSON.parse(fixtureText), null, 2).replaceAll("\n", "\r\n")}`;
  await app.chooseBackupFile(Buffer.from(resavedText));
  await expect(app.page.getByRole("dialog")).toContainText(
    "Answers: 14 Mock exams: 1 Bookmarks: 1",
  );
  await app.getDialogButton("Replace progress").click();
  await expect(app.getText("Exam 102 · Mar 1, 2027")).toBeVisible();
  expect(await app.readHistory()).toEqual(parseBackup(fixtureText).backup.history);
});

test("a cut-off backup names the cause and changes nothing", async ({ app }) => {
  const history = createHistory([5]);
  await app.restoreHistory(history);
  await app.chooseBackupFile(Buffer.from(fixtureText.slice(0, 4000)));
  await expect(app.getText(/^That backup is cut off/)).toBeInViewport();
  expect(await app.readHistory()).toEqual(history);
});

test("a file over 200 MB is refused", async ({ app }, testInfo) => {
  const file = testInfo.outputPath("large.json");
  writeFileSync(file, "");
  truncateSync(file, 200_000_001);
  await app.chooseBackupFile(file);
  await expect(app.getText(/^That file is over 200 MB/)).toBeVisible();
});
