/** Checks the output of `npm run build`. */
import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";

import licenseNotices from "@/assets/licenses.json";
import { findBundledPackages, listBundleSources, PLATFORMS } from "./bundle-sources";

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds nothing from dev/, test/, scripts/ or content/`, () => {
    const sources = listBundleSources(platform);
    assert.ok(
      sources.includes("/index.tsx"),
      "the source map lists the production entry",
    );
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|scripts|content)\//.test(source)),
      [],
    );
  });
}

test("the Android assets hold only the two fonts in use", () => {
  const fonts = listBundleSources("android").filter((source) => /\.[ot]tf$/.test(source));
  assert.deepEqual(fonts.map((source) => path.basename(source)).sort(), [
    "Ionicons.ttf",
    "RobotoMono_400Regular.ttf",
  ]);
});

test("every bundled package has a licence notice (npm run licenses writes them)", () => {
  const listedNames = licenseNotices.map(({ name }) => name);
  assert.deepEqual(
    [...findBundledPackages().keys()].filter((name) => !listedNames.includes(name)),
    [],
  );
});
