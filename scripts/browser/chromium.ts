import { spawnSync } from "node:child_process";
import { chromium } from "@playwright/test";
import type { BrowserContext, BrowserContextOptions } from "@playwright/test";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on PATH: install it, or set CHROMIUM_PATH");
  return executablePath;
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** A browser whose storage is on disk in `profileDirectory`, so it survives a restart. */
export function launchProfile(
  profileDirectory: string,
  options: BrowserContextOptions = {},
): Promise<BrowserContext> {
  return chromium.launchPersistentContext(profileDirectory, {
    executablePath: findChromium(),
    viewport: PHONE_VIEWPORT,
    locale: "en-US",
    ...options,
  });
}

/** Sends SIGKILL to every process of this browser, so that none can flush or clean up. */
export async function killBrowser(context: BrowserContext): Promise<void> {
  const session = await context.browser()?.newBrowserCDPSession();
  if (!session) throw new Error("The context has no browser to kill");
  const { processInfo } = await session.send("SystemInfo.getProcessInfo");
  const closed = context.waitForEvent("close");
  spawnSync("kill", ["-KILL", ...processInfo.map(({ id }) => String(id))]);
  await closed;
}
