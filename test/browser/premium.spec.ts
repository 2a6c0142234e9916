import { listIds } from "../support/bank";
import { buyPremium, expect, setDevOption, test } from "./fixtures";

for (const [outcome, message] of [
  ["cancelled", "Purchase cancelled"],
  ["unavailable", "Store unavailable, try later"],
  ["pending", /^Your purchase is pending/],
]) {
  test(`a ${outcome} purchase says so and unlocks nothing`, async ({ app }) => {
    await setDevOption(app, "Billing outcome", outcome);
    await app.openExam("201");
    await app.pressButton("Buy");
    await expect(app.getText(message)).toBeVisible();
    await expect(app.getButton("Buy")).toBeEnabled();
  });
}

test("a pending purchase is still shown after a restart", async ({ app }) => {
  await setDevOption(app, "Billing outcome", "pending");
  await app.openExam("201");
  await app.pressButton("Buy");
  await app.getText(/^Your purchase is pending/).waitFor();
  await app.page.reload();
  await expect(app.getText(/^Your purchase is pending/)).toBeVisible();
});

test("a slow store shows a spinner and times out", async ({ app }) => {
  await app.page.clock.install();
  await setDevOption(app, "Billing outcome", "slow");
  await app.openExam("201");
  await app.pressButton("Buy");
  await expect(app.getButton("Buy")).toHaveAttribute("aria-busy", "true");
  await app.page.clock.fastForward(15_000);
  await expect(app.getText("Store unavailable, try later")).toBeVisible();
});

test("Restore with nothing bought says so", async ({ app }) => {
  await app.openTab("settings");
  await app.pressRow("Restore purchases");
  await expect(
    app.getText("This store account has no purchase to restore"),
  ).toBeVisible();
});

for (const [cause, removeBanner] of [
  ["Premium", buyPremium],
  ["a failed ad", (app) => setDevOption(app, "Ad", "failed")],
]) {
  test(`${cause} removes the banner`, async ({ app }) => {
    await expect(app.getText("Advertisement")).toBeVisible();
    await removeBanner(app);
    await app.openTab("home");
    await expect(app.getText("No activity yet")).toBeVisible();
    await expect(app.getText("Advertisement")).toHaveCount(0);
  });
}

test("a mixed lesson combines topics across exams", async ({ app }) => {
  await buyPremium(app);
  await app.pressRow("Mixed lesson");
  await app.getByRole("checkbox", /Topic 101/).click();
  await app.getChip("Exam", "Exam 202").click();
  await app.getByRole("checkbox", /Topic 207/).click();
  await app.startSession("All");
  const count =
    listIds("topic:101", "choice").length + listIds("topic:207", "choice").length;
  await expect(app.getByRole("heading", `1 / ${count}`)).toBeVisible();
});

for (const path of [
  "/lessons/exam/201",
  "/lessons/topic/207",
  "/lessons/subtopic/204.1",
  "/lessons/mixed",
  "/note/204.1",
  "/subtopics",
]) {
  test(`the link ${path} is locked for a free user`, async ({ app, serverUrl }) => {
    await app.getStartButton().waitFor();
    await app.page.goto(serverUrl + path);
    await expect(app.getByRole("heading", "This needs Premium")).toBeVisible();
  });
}

test.describe("after a refund", () => {
  /** Returns the address of the screen that followed the answer. */
  async function answerThenRefund(app, sessionLength) {
    await buyPremium(app);
    await app.openExam("201");
    await app.startSession(sessionLength);
    await app.answerQuestions([false]);
    await app.getByRole("heading", /^(Result|2 \/ 3)$/).waitFor();
    const url = app.page.url();
    await app.pressButton(/^(Done|Quit)$/);
    await setDevOption(app, "Billing outcome", "refunded");
    await expect(app.getText("Free plan")).toBeVisible();
    return url;
  }

  test("a session's link serves no question", async ({ app }) => {
    await app.page.goto(await answerThenRefund(app, 3));
    await expect(app.getByRole("heading", "This needs Premium")).toBeVisible();
  });

  test("a Result's link shows no question and offers no review", async ({ app }) => {
    await app.page.goto(await answerThenRefund(app, 1));
    await expect(app.getText("Premium question")).toBeVisible();
    await expect(app.getButton("Review wrong ones now")).toHaveCount(0);
  });

  test("Home counts nothing locked, and buying again brings it back", async ({ app }) => {
    await answerThenRefund(app, 3);
    await app.openTab("home");
    await expect(app.getButton("Review 0")).toBeVisible();
    await expect(app.getButton("Resume –")).toBeDisabled();
    await buyPremium(app);
    await app.openTab("home");
    await expect(app.getButton("Review 1")).toBeVisible();
    await expect(app.getButton("Resume 1/3")).toBeEnabled();
  });
});
