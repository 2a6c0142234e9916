import { expect, test } from "./fixtures";

test("a second tab says that the app is open elsewhere, and works once the first closes", async ({
  app,
  context,
  openApp,
}) => {
  await app.getStartButton().waitFor();
  const secondTab = await openApp(await context.newPage());
  await expect(secondTab.getByRole("heading", "Suburi is open elsewhere")).toBeVisible();
  await app.page.close();
  await secondTab.pressButton("Retry");
  await expect(secondTab.getText("No activity yet")).toBeVisible();
});

for (const path of [
  "/nowhere",
  "/session/unknown",
  "/result/unknown",
  "/lessons/exam/999",
  "/note/__proto__",
]) {
  test(`the bad link ${path} has a way home`, async ({ app, serverUrl }) => {
    await app.getStartButton().waitFor();
    await app.page.goto(serverUrl + path);
    await app.pressButton("Go to Home");
    await expect(app.getText("No activity yet")).toBeVisible();
  });
}

test("the Result link of a mock in progress reveals nothing", async ({ app }) => {
  await app.startMock();
  await app.page.goto(app.page.url().replace("/session/", "/result/"));
  await expect(app.getByRole("heading", "Page not found")).toBeVisible();
});
