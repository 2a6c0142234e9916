import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./fixtures";
import { visitAllScreens } from "./visit-screens";

/** Runs in the page. Lists targets under 44 points, and text that leaves its box or the screen. */
function findLayoutFaults() {
  const isShown = (element) =>
    element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const isInSideScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === "auto" ||
      isInSideScroller(element.parentElement));

  const smallTargets = [
    ...document.querySelectorAll("button, a, input, [aria-checked], [role=tab]"),
  ].filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return isShown(element) && Math.min(width, height) < 43.5;
  });
  const clippedTexts = [...document.querySelectorAll("[dir=auto]:not(input)")].filter(
    (element) => {
      const isPreview = getComputedStyle(element).webkitLineClamp !== "none";
      if (!isShown(element) || isPreview || isInSideScroller(element)) return false;
      const { left, right } = element.getBoundingClientRect();
      return (
        left < 0 ||
        right > window.innerWidth ||
        element.scrollWidth > element.clientWidth + 1
      );
    },
  );
  return [
    ...smallTargets.map(
      (element) => `small target: ${element.ariaLabel ?? element.textContent}`,
    ),
    ...clippedTexts.map((element) => `clipped text: ${element.textContent}`),
  ];
}

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

// Between them these pair each width, language and text size with each theme.
for (const [width, language, colorScheme, textScale] of [
  [320, "en", "light", 2],
  [320, "ja", "dark", 2],
  [390, "en", "dark", 1],
  [390, "ja", "light", 1],
  [820, "en", "light", 1],
  [820, "ja", "dark", 1],
]) {
  test.describe(`${width} wide, ${language}, ${colorScheme}, text at ${textScale * 100}%`, () => {
    test.use({
      viewport: { width, height: width === 320 ? 640 : 844 },
      locale: language,
      colorScheme,
      reducedMotion: "reduce",
    });

    test("no screen has an axe violation, a small target or clipped text", async ({
      app,
      page,
      serverUrl,
    }, testInfo) => {
      test.slow();
      app.language = language;
      const faults = [];
      await visitAllScreens(app, serverUrl, async (name) => {
        await page.evaluate(
          (scale) => (document.documentElement.style.fontSize = `${scale * 100}%`),
          textScale,
        );
        await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
        const screenFaults = [
          ...(await findAxeViolations(page)),
          ...(await page.evaluate(findLayoutFaults)),
        ];
        faults.push(...screenFaults.map((fault) => `${name}: ${fault}`));
      });
      expect(faults).toEqual([]);
    });
  });
}
