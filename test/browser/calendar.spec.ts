import { expect, test } from "./fixtures";

async function answerOneQuestion(app) {
  await app.startLesson(1);
  await app.answerQuestions([true]);
  await app.pressButton("Done");
}

test.describe("in Tokyo at 07:30, which is still yesterday in UTC", () => {
  test.use({ timezoneId: "Asia/Tokyo", startTime: "2027-02-10T07:30:00+09:00" });

  test("an answer counts on the local day", async ({ app }) => {
    await answerOneQuestion(app);
    await app.openTab("analytics");
    await expect(app.getByRole("img", /^Feb 10: 1 answered/)).toBeVisible();
  });
});

test.describe("in New York just after clocks go forward", () => {
  test.use({ timezoneId: "America/New_York", startTime: "2027-03-15T00:30:00-04:00" });

  test("the week has seven distinct days", async ({ app }) => {
    await answerOneQuestion(app);
    await app.openTab("analytics");
    const description = await app
      .getByRole("img", /1 answered/)
      .getAttribute("aria-label");
    expect(description.match(/Mar \d+/g)).toEqual(
      [15, 14, 13, 12, 11, 10, 9].map((day) => `Mar ${day}`),
    );
  });
});

test.describe("around midnight", () => {
  test.use({ timezoneId: "Asia/Tokyo", startTime: "2027-02-10T23:59:00+09:00" });

  test("answers at 23:59 and 00:01 fall on two days with no restart", async ({ app }) => {
    await answerOneQuestion(app);
    await app.openTab("home");
    await expect(app.getByRole("group", "Today 1")).toBeVisible();
    await app.page.clock.fastForward("02:00");
    await expect(app.getByRole("group", "Today 0")).toBeVisible();
    await answerOneQuestion(app);
    expect((await app.readHistory()).attempts.map(({ day }) => day)).toEqual([
      "2027-02-10",
      "2027-02-11",
    ]);
  });
});
