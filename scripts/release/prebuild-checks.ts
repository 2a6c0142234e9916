/** Generates the native projects in a scratch directory and checks them. Needs no mobile SDK. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

const scratchDirectory = mkdtempSync(path.join(tmpdir(), "suburi-prebuild-"));
const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const INFO_PLIST = "ios/Suburi/Info.plist";

function readGeneratedFile(file: string): string {
  return readFileSync(path.join(scratchDirectory, file), "utf8");
}

function resolveAutolinking(platform: string): string {
  return execFileSync(
    "npx",
    ["expo-modules-autolinking", "resolve", "--platform", platform, "--json"],
    { encoding: "utf8" },
  );
}

before(() => {
  for (const entry of [
    "app.json",
    "package.json",
    "assets/images",
    "modules",
    "plugins",
  ]) {
    cpSync(entry, path.join(scratchDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(scratchDirectory, "node_modules"));
  execFileSync("npm", ["run", "expo", "--", "prebuild", "--no-install"], {
    cwd: scratchDirectory,
  });
});

after(() => rmSync(scratchDirectory, { recursive: true }));

test("Android cloud backup is off", () => {
  assert.match(readGeneratedFile(ANDROID_MANIFEST), /android:allowBackup="false"/);
});

test("the Android manifest requests only INTERNET and VIBRATE", () => {
  const permissionTags =
    readGeneratedFile(ANDROID_MANIFEST).match(/<uses-permission [^>]+>/g) ?? [];
  const requested = permissionTags.filter((tag) => !tag.includes('tools:node="remove"'));
  assert.deepEqual(
    requested.map((tag) => /permission\.(\w+)/.exec(tag)?.[1]),
    ["INTERNET", "VIBRATE"],
  );
});

test("the Android activity survives a detour to a bank's app during a purchase", () => {
  assert.match(readGeneratedFile(ANDROID_MANIFEST), /android:launchMode="singleTop"/);
});

test("both platforms use the app's identifier", () => {
  assert.match(
    readGeneratedFile("android/app/build.gradle"),
    /applicationId 'app\.suburi\.study'/,
  );
  assert.match(
    readGeneratedFile("ios/Suburi.xcodeproj/project.pbxproj"),
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.suburi\.study/,
  );
});

test("both platforms declare English and Japanese", () => {
  assert.match(
    readGeneratedFile("android/app/src/main/res/xml/locales_config.xml"),
    /"en"[^]*"ja"/,
  );
  assert.match(
    readGeneratedFile(INFO_PLIST),
    /CFBundleLocalizations<\/key>\s*<array>\s*<string>en<\/string>\s*<string>ja</,
  );
});

test("Info.plist asks for no permission", () => {
  assert.doesNotMatch(readGeneratedFile(INFO_PLIST), /UsageDescription/);
});

test("the iOS privacy manifest declares no collection and no tracking", () => {
  const manifest = readGeneratedFile("ios/Suburi/PrivacyInfo.xcprivacy");
  assert.match(manifest, /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  assert.match(manifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
});

test("autolinking finds the billing module on Android", () => {
  assert.match(
    resolveAutolinking("android"),
    /app\.suburi\.storebilling\.StoreBillingModule/,
  );
});

test("autolinking finds the billing and backup exclusion modules on iOS", () => {
  const modules = resolveAutolinking("apple");
  assert.match(modules, /"StoreBillingModule"/);
  assert.match(modules, /"BackupExclusionModule"/);
});
