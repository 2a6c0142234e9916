/** Draws the README's picture from the export that `npm run build` wrote. */
import { randomUUID } from "node:crypto";
import { chromium } from "@playwright/test";
import sharp from "sharp";

import { PALETTES } from "@/constants/palette";
import { createSampleHistory, SAMPLE_DAILY_COUNTS } from "@/dev/sample-history";
import { AppDriver } from "./browser/app-driver";
import { findChromium, PHONE_VIEWPORT } from "./browser/chromium";
import { serveExport } from "./browser/serve-export";
import { banks } from "./content/built-content";
import { createSeededRandom } from "./seeded-random";

const QUESTION_IDS = ["103.1-assignment-with-spaces", "104.2-df-var"];
const ANIMATION_MS = 500;

async function captureScreens(app: AppDriver): Promise<Buffer[]> {
  const images: Buffer[] = [];

  async function captureAfter(step: Promise<unknown>): Promise<void> {
    await step;
    await app.page.waitForTimeout(ANIMATION_MS);
    images.push(await app.page.screenshot());
  }

  async function startBookmarked(): Promise<void> {
    await app.getChip("Filter", "Bookmarked").click();
    await app.startSession(1);
  }

  const environment = {
    getTime: Date.now,
    createId: randomUUID,
    getRandom: createSeededRandom(1),
  };
  await app.restoreHistory({
    ...createSampleHistory(banks[0].questions, SAMPLE_DAILY_COUNTS, environment),
    bookmarks: QUESTION_IDS,
  });
  await app.page.reload();
  await captureAfter(app.openTab("home"));

  await app.openExam("101");
  await startBookmarked();
  await captureAfter(app.submitAnswer(true));
  await app.pressButton("Quit");

  await app.openTab("commands");
  await startBookmarked();
  await app.getField().pressSequentially("df -H /var", { delay: 300 });
  await captureAfter(app.pressButton("Submit"));
  await app.pressButton("Quit");

  await app.openTab("settings");
  await app.getChip("Theme", "Dark").click();
  await app.getChip("Language", "日本語").click();
  app.language = "ja";
  await captureAfter(app.openTab("analytics"));
  return images;
}

async function writeScreenshots(): Promise<void> {
  const server = await serveExport("dist");
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 1.5,
    locale: "en-US",
  });
  await page.goto(server.url);
  const images = await captureScreens(new AppDriver(page));
  await browser.close();
  server.close();
  await sharp(images, {
    join: { across: images.length, shim: 16, background: PALETTES.light.border },
  })
    .png({ palette: true })
    .toFile("docs/screenshots.png");
}

void writeScreenshots();
