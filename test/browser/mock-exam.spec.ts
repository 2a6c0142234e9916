import { killBrowser } from "@/scripts/browser/chromium";
import { expect, test } from "./fixtures";

test("a whole mock is scored at the end and listed in Analytics", async ({ app }) => {
  await app.startMock();
  for (let index = 0; index < 60; index += 1) {
    await expect(app.getByRole("heading", `${index + 1} / 60`)).toBeVisible();
    await app.enterAnswer(index < 48);
    await expect(app.getText("Explanation")).toHaveCount(0);
    await app.pressButton(index < 59 ? "Next" : "Finish");
  }
  await app.getDialogButton("Hand in").click();
  await expect(app.getByRole("group", "Score 48 / 60")).toBeVisible();
  await expect(app.getText("You reached the practice target of 80%")).toBeVisible();
  await expect(app.getByRole("heading", "Score by topic")).toBeVisible();
  await app.pressButton("Done");
  await app.openTab("analytics");
  await app.pressRow("80% · 48/60");
  await expect(app.getButton("Review wrong ones now")).toBeVisible();
});

test("a killed mock resumes with its answers, flag and clock", async ({
  restartBrowser,
}) => {
  let app = await restartBrowser();
  await app.page.clock.install();
  await app.startMock();
  await app.enterAnswer(true);
  await app.getByRole("checkbox", "Flag").click();
  await app.pressButton("Next");
  await app.page.clock.fastForward("10:05");
  // The clock is saved every second, so the earlier writes have committed by now.
  await expect(app.page.getByRole("timer")).toContainText(/79:(5[0-2]|[0-4]\d)/);
  await killBrowser(app.page.context());

  app = await restartBrowser();
  await app.pressButton("Resume 1/60");
  await expect(app.getByRole("heading", "2 / 60")).toBeVisible();
  await expect(app.getByRole("tab", "Question 1, answered, flagged")).toBeVisible();
  await expect(app.page.getByRole("timer")).toContainText("79:");
});

test.describe("with a controlled clock", () => {
  test.use({ startTime: "2027-02-01T09:00:00" });

  test("time running out hands the mock in, and blanks record nothing", async ({
    app,
  }) => {
    await app.startMock();
    await app.enterAnswer(true);
    await app.page.clock.fastForward("01:30:00");
    await expect(app.getByRole("group", "Score 1 / 60")).toBeVisible();
    await expect(app.getByRole("group", "Time taken 90:00")).toBeVisible();
    await app.pressButton("Done");
    expect((await app.readHistory()).attempts).toHaveLength(1);
  });
});
