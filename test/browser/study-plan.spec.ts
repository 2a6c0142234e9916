import { listIds } from "../support/bank";
import { expect, test } from "./fixtures";

test.use({ startTime: "2027-02-01T09:00:00" });

test("a lucky guess comes back the next day, before a sure answer does", async ({
  app,
}) => {
  await app.startLesson(3);
  await app.getByRole("checkbox", "Not sure").click();
  const [guessed] = await app.answerQuestions([true, true, true]);
  await app.pressButton("Done");
  await app.openTab("home");
  await expect(app.getText("Due today")).toHaveCount(0);
  await app.page.clock.fastForward("24:00:00");
  await app.pressRow("Due today");
  await expect(app.getByRole("heading", "1 / 1")).toBeVisible();
  expect(await app.readQuestion()).toBe(guessed);
});

test("a 102 target with a date sets the pace and the next questions", async ({ app }) => {
  await app.pressButton("Set a target");
  await app.getChip("Exam", "Exam 102").click();
  await app.pressButton("Add a date");
  await app.getByRole("textbox", "Exam date").fill("2027-02-22");
  await app.pressButton("Done");
  await expect(app.getText("21 days left to exam 102")).toBeVisible();
  await expect(
    app.getText(
      `${Math.ceil(listIds("exam:102").length / 21)} new questions a day finish it in time`,
    ),
  ).toBeVisible();
  await app.getStartButton().click();
  expect((await app.readQuestion()).subtopicId).toBe("105.1");
});

test("the target is offered only until it is declined", async ({ app }) => {
  await app.pressButton("No thanks");
  await expect(app.getButton("Set a target")).toHaveCount(0);
});

for (const [locale, language, query] of [
  ["en-US", "en", "ＤＦ -h /VAR filesystem"],
  ["ja-JP", "ja", "df -h /var ﾌｧｲﾙｼｽﾃﾑ"],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test("a question found by search can be bookmarked", async ({ app }) => {
      app.language = language;
      await app.openTab("lessons");
      await app.pressButton(app.labels.search.title);
      await app.page.getByRole("searchbox").fill(query);
      await app.getButton(/1024/).first().click();
      await app.getByRole("checkbox", app.labels.session.bookmark).click();
      await app.pressButton(app.labels.common.back);
      expect((await app.readHistory()).bookmarks).toEqual(["104.2-df-var"]);
    });
  });
}
