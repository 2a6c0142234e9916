import { stripMarkup } from "@/lib/catalog/markup";
import { questions } from "../support/bank";
import { expect, startBookmarked, test } from "./fixtures";

/** Timed inside the page, so that a busy test runner cannot stretch the gap. */
function pressTwice(control, gapMs) {
  return control.evaluate(async (button, delayMs) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    button.click();
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    document.elementFromPoint(x + width / 2, y + height / 2).click();
  }, gapMs);
}

test("a double tap on Done does not press the tab beneath it", async ({ app }) => {
  await app.startLesson(1);
  await app.answerQuestions([true]);
  await app.getButton("Done").click({ trial: true });
  await pressTwice(app.getButton("Done"), 150);
  await expect(app.getByRole("heading", "Exam 101")).toBeVisible();
});

test("a saved session can be ended from Home, and its answers are kept", async ({
  app,
}) => {
  await app.getStartButton().click();
  await app.answerQuestions([false]);
  await app.pressButton("Quit");
  await app.pressButton("End session");
  await app.getDialogButton("End session").click();
  await expect(app.getButton("Resume –")).toBeDisabled();
  await expect(app.getButton("Review 1")).toBeVisible();
});

test("two Submit taps 50 ms apart make one attempt and keep the feedback", async ({
  app,
}) => {
  await app.startLesson(3);
  await app.enterAnswer(true);
  await pressTwice(app.getButton("Submit"), 50);
  await expect(app.getButton("Next")).toBeEnabled();
  await expect(app.getByRole("heading", "1 / 3")).toBeVisible();
  await app.pressButton("Quit");
  expect((await app.readHistory()).attempts).toHaveLength(1);
});

test("option order and selection survive a language switch", async ({ app }) => {
  await app.startLesson(1);
  const question = await app.enterAnswer(true);
  const order = (await app.readOptionTexts()).map((text) =>
    question.options.map(stripMarkup).indexOf(text),
  );
  await app.page.evaluate(() => {
    Object.defineProperty(navigator, "languages", { value: ["ja-JP"] });
    window.dispatchEvent(new Event("languagechange"));
  });
  app.language = "ja";
  expect(await app.readOptionTexts()).toEqual(
    order.map((index) => stripMarkup(question.optionsJa[index])),
  );
  await app.pressButton("解答");
  await expect(app.getText("正解")).toBeVisible();
});

test("option order survives Resume", async ({ app, serverUrl }) => {
  await app.startLesson(3);
  const optionTexts = await app.readOptionTexts();
  await app.page.goto(serverUrl);
  await app.pressButton("Resume 0/3");
  expect(await app.readOptionTexts()).toEqual(optionTexts);
});

test("system Back quits, and the position has moved at Submit", async ({ app }) => {
  await app.getStartButton().click();
  await app.submitAnswer(true);
  await app.page.goBack();
  await expect(app.getButton("Resume 1/10")).toBeVisible();
});

test("Choose 2 enables Submit at exactly two picks", async ({ app }) => {
  await startBookmarked(
    app,
    questions.find(({ correctIdx }) => correctIdx?.length === 2).id,
    "lessons",
  );
  await expect(app.getText("Choose 2")).toBeVisible();
  for (const [key, enabled] of [
    ["1", false],
    ["2", true],
    ["3", false],
    ["1", true],
  ]) {
    await app.page.keyboard.press(key);
    await expect(app.getButton("Submit")).toBeEnabled({ enabled });
  }
});

test("Enter submits a choice and then advances", async ({ app }) => {
  await app.startLesson(3);
  await app.enterAnswer(true);
  await app.page.keyboard.press("Enter");
  await expect(app.getText("Correct")).toBeVisible();
  await app.page.keyboard.press("Enter");
  await expect(app.getByRole("heading", "2 / 3")).toBeVisible();
});

test("feedback has a note under each option", async ({ app }) => {
  await app.startLesson(1);
  const question = await app.submitAnswer(false);
  for (const note of question.optionNotesEn)
    await expect(app.getText(stripMarkup(note)).first()).toBeVisible();
});

test("on a short screen, feedback scrolls to the last marked option", async ({ app }) => {
  await app.startLesson(1);
  await app.enterAnswer(false);
  await app.page.setViewportSize({ width: 360, height: 420 });
  await app.pressButton("Submit");
  await expect(app.getText(/^(Right|Your) answer$/).last()).toBeInViewport();
});

test("the study note opens from feedback and returns to it", async ({ app }) => {
  await app.startLesson(1);
  const { subtopicId } = await app.submitAnswer(false);
  await app.pressButton(`Study note ${subtopicId}`);
  await expect(app.getByRole("heading", "Usual traps")).toBeVisible();
  await app.pressButton("Back");
  await expect(app.getText("Incorrect")).toBeVisible();
});

test("a Result row expands to its explanation", async ({ app }) => {
  await app.startLesson(1);
  const [question] = await app.answerQuestions([true]);
  await app.pressButton(/^Q1 · Correct/);
  await expect(app.getText(stripMarkup(question.explanationEn))).toBeVisible();
});

test("Review wrong ones now asks only this run's wrong questions", async ({ app }) => {
  await app.startLesson(3);
  const answered = await app.answerQuestions([true, false, true]);
  await app.pressButton("Review wrong ones now");
  await expect(app.getByRole("heading", "1 / 1")).toBeVisible();
  expect(await app.readQuestion()).toBe(answered[1]);
});

for (const [choice, expected] of [
  ["Cancel", "Resume 0/3"],
  ["Start new", "Resume 0/5"],
]) {
  test(`a second lesson asks first, and ${choice} leaves ${expected}`, async ({
    app,
  }) => {
    await app.startLesson(3);
    await app.pressButton("Quit");
    await app.getChip("Questions", "5").click();
    await app.getStartButton().click();
    await app.getDialogButton(choice).click();
    if (choice === "Start new") await app.pressButton("Quit");
    await app.openTab("home");
    await expect(app.getButton(expected)).toBeVisible();
  });
}

test("a subtopic's lesson holds only its questions", async ({ app }) => {
  await app.openExam("101");
  await app.pressRow("Linux Installation and Package Management");
  await app.pressRow("Manage shared libraries");
  await app.startSession(3);
  const answered = await app.answerQuestions([true, true, true]);
  expect(answered.map(({ subtopicId }) => subtopicId)).toEqual([
    "102.3",
    "102.3",
    "102.3",
  ]);
});

test("going offline after launch loses nothing", async ({ app, context }) => {
  await app.getStartButton().waitFor();
  await app.page.waitForFunction(
    () =>
      performance
        .getEntriesByType("resource")
        .filter(({ name }) => name.includes("/exam-")).length === 4,
  );
  await context.setOffline(true);
  await app.openExam("102");
  await app.startSession(1);
  await app.answerQuestions([true]);
  await app.pressButton("Done");
  expect((await app.readHistory()).attempts).toHaveLength(1);
});
