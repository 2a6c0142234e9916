import { SAMPLE_DAILY_COUNTS } from "@/dev/sample-history";
import { buyPremium, createHistory } from "./fixtures";

/** Walks through every screen and its main states, calling `visitScreen(name)` at each. */
export async function visitAllScreens(app, serverUrl, visitScreen) {
  const { labels } = app;

  async function visitAfter(name, step) {
    await step;
    await visitScreen(name);
  }

  await visitAfter("home-empty", app.getStartButton().waitFor());
  await visitAfter("analytics-empty", app.openTab("analytics"));
  await app.chooseBackupFile(Buffer.from("{}"));
  await visitAfter("settings", app.getText(labels.backup.fault.foreign).waitFor());
  await visitAfter("reset-dialog", app.pressRow(labels.settings.reset));
  await app.getDialogButton(labels.common.cancel).click();
  await app.restoreHistory(createHistory(SAMPLE_DAILY_COUNTS));
  await app.getText(labels.backup.restored).waitFor({ state: "hidden" });

  await app.pressRow(labels.target.title);
  await app.getChip(labels.analytics.exam, /101/).click();
  await visitAfter("target", app.pressButton(labels.target.addDate));
  await app.pressButton(labels.common.done);

  await visitAfter("about", app.pressRow(labels.about.title));
  for (const [name, title] of [
    ["privacy", labels.privacy.title],
    ["licenses", labels.about.licenses],
  ]) {
    await visitAfter(name, app.pressRow(title));
    await app.pressButton(labels.common.back);
  }
  await app.pressButton(labels.common.back);

  await app.openExam("201");
  await app.pressButton(labels.premium.restore);
  await visitAfter(
    "premium",
    app.getText(labels.premium.outcome["nothing-to-restore"]).waitFor(),
  );
  await app.pressButton(labels.common.back);

  await visitAfter("search-empty", app.pressButton(labels.search.title));
  await app.page.getByRole("searchbox").fill("chmod");
  await visitAfter(
    "search",
    app.page.getByRole("button", { expanded: false }).first().click(),
  );
  await app.pressButton(labels.common.back);

  for (let round = 0; round < 2; round += 1) {
    await app.startMock();
    await app.enterAnswer(round === 1);
    if (round === 1)
      await visitAfter("mock", app.getByRole("checkbox", labels.mock.flag).click());
    await app.handInMock();
    if (round === 1)
      await visitAfter(
        "mock-result",
        app.getByRole("heading", labels.result.title).waitFor(),
      );
    await app.pressButton(labels.common.done);
  }

  await visitAfter(
    "exam",
    app
      .getChip(labels.practice.filter, labels.filter.streak.replace("{{min}}", "1"))
      .click(),
  );
  await app.getChip(labels.practice.filter, labels.filter.all).click();
  await visitAfter("topic", app.pressButton(/(Topic |トピック)103/));
  await visitAfter("subtopic", app.pressButton(/103\.4/));
  await visitAfter("note", app.pressRow(labels.note.title));
  await app.pressButton(labels.common.back);
  await visitAfter("question", app.startSession(1));
  await visitAfter("feedback", app.submitAnswer(false));
  await app.pressButton(labels.session.next);
  await visitAfter(
    "result",
    app.page.getByRole("button", { expanded: false }).first().click(),
  );
  await app.pressButton(labels.common.done);

  await visitAfter("drill", app.startDrills(3));
  await visitAfter("drill-feedback", app.submitAnswer(false));
  await visitAfter("drill-retype", app.pressButton(labels.drill.retype));
  await visitAfter("commands", app.pressButton(labels.session.quit));
  await visitAfter("home", app.openTab("home"));
  await visitAfter("analytics", app.openTab("analytics"));

  await visitAfter("lessons", buyPremium(app));
  await visitAfter("mixed", app.pressRow(labels.lessons.mixed));
  await app.openTab("analytics");
  await visitAfter("subtopic-analytics", app.pressRow(labels.analytics.bySubtopic));

  await app.page.goto(`${serverUrl}/nowhere`);
  await visitAfter("not-found", app.getButton(labels.common.goHome).waitFor());
}
