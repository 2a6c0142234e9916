import { getPrompt } from "@/lib/catalog/localize";
import { stripMarkup } from "@/lib/catalog/markup";
import { library, listIds } from "../support/bank";
import {
  expect,
  setPageVisibility,
  startBookmarked,
  startDiskDrill,
  test,
} from "./fixtures";

test("a 10-drill session needs no mouse", async ({ app }) => {
  const { keyboard } = app.page;
  await app.getTab("commands").press("Enter");
  await app.getStartButton().press("Enter");
  for (let questionNumber = 1; questionNumber <= 10; questionNumber += 1) {
    await expect(app.getByRole("heading", `${questionNumber} / 10`)).toBeVisible();
    await keyboard.type((await app.readQuestion()).acceptedAnswers[0]);
    await keyboard.press("Enter");
    await expect(app.getText("Correct")).toBeVisible();
    await keyboard.press("Enter");
  }
  await expect(app.getByRole("group", "Score 10 / 10")).toBeVisible();
});

test("a symbol key inserts at the cursor and keeps the focus", async ({ app }) => {
  await startDiskDrill(app);
  await app.page.keyboard.type("df var");
  for (let count = 0; count < 3; count += 1) await app.page.keyboard.press("ArrowLeft");
  await app.pressButton("Insert -");
  await app.page.keyboard.type("h ");
  await app.pressButton("Insert .");
  await app.pressButton("Insert /");
  await expect(app.getField()).toHaveValue("df -h ./var");
  await expect(app.getField()).toBeFocused();
});

for (const [input, message] of [
  [" ; ", "Type a command"],
  ["ｄｆ　－あ", /^Switch your keyboard/],
  ["x".repeat(501), /^That is over 500 characters/],
]) {
  test(`the refusal ${message} keeps the text and records nothing`, async ({ app }) => {
    await app.startDrills(1);
    await app.getField().fill(input);
    await app.pressButton("Submit");
    await expect(app.getText(message)).toBeVisible();
    await expect(app.getField()).toHaveValue(input);
    await app.pressButton("Quit");
    expect((await app.readHistory()).attempts).toEqual([]);
  });
}

test("Enter that confirms an IME composition does not submit", async ({ app }) => {
  await startDiskDrill(app);
  await app.getField().fill("ｄｆ");
  await app
    .getField()
    .dispatchEvent("keydown", { key: "Enter", isComposing: true, keyCode: 229 });
  await app.pressButton("Quit");
  expect((await app.readHistory()).attempts).toEqual([]);
});

test("a wrong answer is shown as typed, with its slip named", async ({ app }) => {
  await startDiskDrill(app);
  await app.getField().fill("ｄｆ   -H /var");
  await app.pressButton("Submit");
  await expect(app.getText("Only the letter case is wrong.")).toBeVisible();
  expect(await app.getByRole("group", "You typed").innerText()).toBe(
    "You typed\nｄｆ   -H /var",
  );
});

test("typing it once more records nothing", async ({ app }) => {
  await startDiskDrill(app);
  await app.submitAnswer(false);
  await app.pressButton("Type it once more");
  await app.page.keyboard.type("df -h /var\n");
  await expect(app.getText(/This try is not counted/)).toBeVisible();
  await app.pressButton("Quit");
  expect((await app.readHistory()).attempts.map(({ correct }) => correct)).toEqual([
    false,
  ]);
});

for (const language of ["en", "ja"]) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: language });

    test("the longest task, the field and Submit fit above the keyboard of a 360×640 phone", async ({
      app,
    }) => {
      const getPromptLength = (id) =>
        stripMarkup(getPrompt(library.getQuestion(id), language)).length;
      const [longestId] = listIds("exam:101", "command").sort(
        (a, b) => getPromptLength(b) - getPromptLength(a),
      );
      app.language = language;
      await startBookmarked(app, longestId, "commands");
      await app.page.setViewportSize({ width: 360, height: 340 });
      for (const part of [
        app.getByRole("group", app.labels.session.question),
        app.getField(),
        app.getButton(app.labels.session.submit),
      ]) {
        await expect(part).toBeInViewport({ ratio: 1 });
      }
    });
  });
}

test.describe("with a controlled clock", () => {
  test.use({ startTime: "2027-02-01T09:00:00" });

  test("a drill goes from New to Instant over two days", async ({ app }) => {
    await startDiskDrill(app);
    await app.submitAnswer(true);
    await expect(app.getText("Now Recalled")).toBeVisible();
    await app.pressButton("Quit");
    await app.page.clock.fastForward("24:00:00");
    await app.pressRow("Speed round");
    await app.answerQuestions([true]);
    await expect(app.getButton(/^Q1 · Correct.*Now Instant/)).toBeVisible();
    await app.pressButton("Done");
    await app.page.getByRole("searchbox").fill("df");
    await expect(app.getButton(/^df: New \(Instant 1,/)).toBeVisible();
  });

  for (const [visibilityState, quick] of [
    ["visible", false],
    ["hidden", true],
  ]) {
    test(`a minute with the page ${visibilityState} before typing gives quick ${quick}`, async ({
      app,
    }) => {
      await startDiskDrill(app);
      await setPageVisibility(app, visibilityState);
      await app.page.clock.fastForward("01:00");
      await setPageVisibility(app, "visible");
      await app.submitAnswer(true);
      await app.pressButton("Quit");
      expect((await app.readHistory()).attempts).toMatchObject([
        { correct: true, quick },
      ]);
    });
  }
});
