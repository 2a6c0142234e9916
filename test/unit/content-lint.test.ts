import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { containsTerm } from "@/scripts/content/coverage";
import { lintContent } from "@/scripts/content/lint";
import { loadContent } from "@/scripts/content/load";

const DRILL = {
  id: "sample",
  area: "hardware listing commands",
  command: "lspci",
  en: "List the PCI devices.",
  ja: "PCIデバイスを一覧表示してください。",
  answers: ["lspci"],
  explanationEn: "It lists PCI devices.",
  explanationJa: "PCIデバイスを一覧表示します。",
};

/** Lints a content directory that has the real syllabus and only these files. */
function lintFiles(textByFile) {
  const directory = mkdtempSync(path.join(tmpdir(), "suburi-content-"));
  cpSync("content/syllabus.yaml", path.join(directory, "syllabus.yaml"));
  for (const [file, text] of Object.entries(textByFile)) {
    mkdirSync(path.dirname(path.join(directory, file)), { recursive: true });
    writeFileSync(path.join(directory, file), text);
  }
  const errors = lintContent(loadContent([], directory));
  rmSync(directory, { recursive: true });
  return errors.map((error) => error.replaceAll(directory + path.sep, ""));
}

function lintDrills(...drills) {
  return lintFiles({ "101/101.1/typed.yaml": JSON.stringify(drills) });
}

test("a sound item passes", () => {
  expect(lintDrills(DRILL)).toEqual([]);
});

test.each([
  [{ explanationJa: undefined }, "explanationJa: Invalid input"],
  [{ ja: "List the PCI devices." }, "no Japanese"],
  [{ explanationEn: "Option B is right." }, "positional wording"],
  [{ en: "Run `lspci." }, "unbalanced backtick"],
  [{ area: "cooking" }, 'area "cooking" is not in the syllabus'],
  [{ answers: ["ｌｓ"] }, 'answer "ｌｓ" is not one line of ASCII'],
])("an item with %j is reported with its file, id and cause", (overrides, cause) => {
  expect(lintDrills({ ...DRILL, ...overrides })).toEqual([
    expect.stringContaining(`101/101.1/typed.yaml: sample: ${cause}`),
  ]);
});

test("a reused id is reported", () => {
  expect(lintDrills(DRILL, DRILL)).toEqual([expect.stringContaining("id already used")]);
});

test("a near-duplicate is reported", () => {
  expect(
    lintDrills(DRILL, { ...DRILL, id: "copy", en: "List all the PCI devices." }),
  ).toEqual([expect.stringContaining("copy: near-duplicate of sample")]);
});

test("an LPIC-2 drill with the answer of an LPIC-1 drill is reported", () => {
  const reworded = { ...DRILL, id: "copy", en: "Show what sits on that bus." };
  const errors = lintFiles({
    "101/101.1/typed.yaml": JSON.stringify([DRILL]),
    "201/201.3/typed.yaml": JSON.stringify([reworded]),
  });
  expect(errors).toContainEqual(
    expect.stringContaining("copy: near-duplicate of sample"),
  );
});

test("text that a YAML comment would truncate is reported", () => {
  expect(
    lintFiles({ "101/101.1/typed.yaml": "- id: sample\n  en: It starts with #!" }),
  ).toEqual([expect.stringContaining("quote the #")]);
});

test.each([
  ["Run `at now`.", "at", true],
  ["Look at this.", "at", false],
  ["Run `egrep`.", "grep", false],
  ["Set `LC_TIME`.", "LC_", true],
  ["Read `/etc/cups`.", "/etc/cups/", true],
  ["Read `/etc/hostname`.", "/etc/HOSTNAME", false],
])("%j contains the term %s: %s", (text, term, expected) => {
  expect(containsTerm(text, term)).toBe(expected);
});
