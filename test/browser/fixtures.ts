import { test as baseTest, expect } from "@playwright/test";

import { createSampleHistory } from "@/dev/sample-history";
import { EMPTY_HISTORY } from "@/lib/services/progress-store";
import { AppDriver } from "@/scripts/browser/app-driver";
import { launchProfile } from "@/scripts/browser/chromium";
import { serveExport } from "@/scripts/browser/serve-export";
import { banks } from "@/scripts/content/built-content";
import { createEnvironment } from "../support/environment";

export { expect };

export const test = baseTest.extend({
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern here.
    async ({}, provideValue) => {
      const server = await serveExport("dev/dist");
      await provideValue(server.url);
      server.close();
    },
    { scope: "worker" },
  ],

  /** The page's clock starts here, when set. */
  startTime: [undefined, { option: true }],

  /** Opens the app in a page. Every test fails on console output or a request to another origin. */
  openApp: async ({ serverUrl, startTime }, provideValue) => {
    const problems = [];
    await provideValue(async (page) => {
      page.on("console", (message) => problems.push(`console: ${message.text()}`));
      page.on("pageerror", (error) => problems.push(`error: ${error.message}`));
      page.on("request", (request) => {
        if (new URL(request.url()).origin !== serverUrl)
          problems.push(`request: ${request.url()}`);
      });
      if (startTime) await page.clock.install({ time: startTime });
      await page.goto(serverUrl);
      return new AppDriver(page);
    });
    expect(problems).toEqual([]);
  },

  app: async ({ page, openApp }, provideValue) => provideValue(await openApp(page)),

  /** Each call closes the browser and starts another on the same profile. */
  restartBrowser: async ({ openApp }, provideValue, testInfo) => {
    let context;
    await provideValue(async () => {
      await context?.close();
      context = await launchProfile(testInfo.outputPath("profile"));
      return openApp(context.pages()[0]);
    });
    await context?.close();
  },
});

export function createHistory(dailyCounts) {
  return createSampleHistory(banks[0].questions, dailyCounts, {
    ...createEnvironment(),
    getTime: Date.now,
  });
}

/** Starts a session of exactly one question, by way of the Bookmarked filter. */
export async function startBookmarked(app, questionId, tab) {
  await app.restoreHistory({ ...EMPTY_HISTORY, bookmarks: [questionId] });
  await (tab === "commands" ? app.openTab(tab) : app.openExam("101"));
  await app.getChip(app.labels.practice.filter, app.labels.filter.bookmarked).click();
  await app.startSession(1);
}

/** The drill whose form to learn is `df -h /var`. */
export function startDiskDrill(app) {
  return startBookmarked(app, "104.2-df-var", "commands");
}

export async function setDevOption(app, groupName, value) {
  await app.openTab("settings");
  await app.pressButton("Dev");
  await app.getChip(groupName, value).click();
  await app.pressButton("Close");
}

export async function buyPremium(app) {
  await app.openExam("201");
  await app.pressButton(app.labels.premium.buy);
  await app.pressButton(app.labels.common.done);
}

export function setPageVisibility(app, visibilityState) {
  return app.page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}
