import { listIds } from "../support/bank";
import { createHistory, expect, startDiskDrill, test } from "./fixtures";

async function missOneQuestion(app) {
  await app.startLesson(1);
  await app.answerQuestions([false]);
  await app.pressButton("Done");
}

test("1. a fresh install has no activity and points to 101", async ({ app }) => {
  await expect(app.getText("No activity yet")).toBeVisible();
  await expect(app.getButton("Review 0")).toBeVisible();
  await expect(app.getByRole("heading", "Start with 101 – Topic 101")).toBeVisible();
});

test("2. exam 101 with count 5 gives exactly 5 of its choice questions", async ({
  app,
}) => {
  await app.startLesson(5);
  const answered = await app.answerQuestions(Array(5).fill(true));
  await expect(app.getByRole("group", "Score 5 / 5")).toBeVisible();
  expect(listIds("exam:101", "choice")).toEqual(
    expect.arrayContaining(answered.map(({ id }) => id)),
  );
});

test("3. a wrong answer needs review", async ({ app }) => {
  await missOneQuestion(app);
  await app.getChip("Filter", "Needs review").click();
  await expect(app.getButton("Start 1 question")).toBeEnabled();
  await app.openTab("home");
  await expect(app.getButton("Review 1")).toBeVisible();
});

test("4. three right answers in later sessions clear the review flag", async ({
  app,
}) => {
  await missOneQuestion(app);
  await app.openTab("home");
  for (let round = 0; round < 3; round += 1) {
    await app.pressButton("Review 1");
    await app.answerQuestions([true]);
    await app.pressButton("Done");
  }
  await expect(app.getButton("Review 0")).toBeVisible();
});

test("5. a filter with no matches disables Start", async ({ app }) => {
  await app.openExam("101");
  await app.getChip("Filter", "Needs review").click();
  await expect(app.getText("No questions match this filter")).toBeVisible();
  await expect(app.getButton("Start")).toBeDisabled();
});

test("6. stray spaces in a command are correct", async ({ app }) => {
  await startDiskDrill(app);
  await app.getField().fill("  df   -h /var ");
  await app.pressButton("Submit");
  await expect(app.getText("Correct")).toBeVisible();
});

test("7. Show answer records a wrong attempt and ends the streak", async ({ app }) => {
  await startDiskDrill(app);
  await app.answerQuestions([true]);
  await app.pressButton("Done");
  await app.startSession(1);
  await app.pressButton("Show answer");
  await expect(app.getText("Incorrect")).toBeVisible();
  await app.pressButton("Quit");
  await app.getChip("Filter", "Streak ≥ 1").click();
  await expect(app.getText("No questions match this filter")).toBeVisible();
  expect((await app.readHistory()).attempts.map(({ correct }) => correct)).toEqual([
    true,
    false,
  ]);
});

test("8. a session quit at 4/10 resumes at question 5 after the browser restarts", async ({
  restartBrowser,
}) => {
  let app = await restartBrowser();
  await app.startLesson(10);
  await app.answerQuestions([true, false, true, true]);
  await app.pressButton("Quit");

  app = await restartBrowser();
  await expect(app.getByRole("heading", "Resume where you stopped")).toBeVisible();
  await app.pressButton("Resume 4/10");
  await expect(app.getByRole("heading", "5 / 10")).toBeVisible();
});

test("9. 14 answers after 70 in 7 days show against an average of 10.0", async ({
  app,
}) => {
  await app.restoreHistory(createHistory([4, 16, 0, 20, 10, 5, 15, 11]));
  await app.startLesson(3);
  await app.answerQuestions([true, true, false]);
  await app.pressButton("Done");
  await app.openTab("home");
  await expect(app.getByRole("group", "Today 14")).toBeVisible();
  await expect(app.getByRole("group", "7-day average 10.0")).toBeVisible();
  await app.openTab("analytics");
  await expect(
    app.getByRole("img", /^\w+ \d+: 14 answered/).getByText("14", { exact: true }),
  ).toBeVisible();
});

test("10. a locked exam opens Premium, where Buy fails offline", async ({
  app,
  context,
}) => {
  await app.openExam("201");
  await expect(app.getByRole("heading", "Premium")).toBeVisible();
  await app.page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await app.pressButton("Buy");
  await expect(app.getText("Store unavailable, try later")).toBeVisible();
});

test("11. Japanese applies to menus and questions without a restart", async ({ app }) => {
  await app.openTab("settings");
  await app.getChip("Language", "日本語").click();
  await expect(app.page.getByRole("tab", { name: "ホーム" })).toBeVisible();
  app.language = "ja";
  await app.startLesson(1);
  await expect(app.getByRole("group", "問題")).toContainText(/[ぁ-ん]/);
});

test("12. Reset clears every count", async ({ app }) => {
  await app.restoreHistory(createHistory([30, 30]));
  await app.pressRow("Reset progress");
  await app.getDialogButton("Reset").click();
  await app.openTab("home");
  await expect(app.getButton("Review 0")).toBeVisible();
  await expect(app.getByRole("group", "Today 0")).toBeVisible();
  await app.openTab("analytics");
  await expect(app.getText("Answer a question to see your progress.")).toBeVisible();
});
