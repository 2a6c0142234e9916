import * as fc from "fast-check";

import { compareWithNearestAnswer } from "@/lib/study/answer-diff";
import { gradeTypedAnswer } from "@/lib/study/command-match";
import { questions } from "../support/bank";

const drills = questions.filter(({ kind }) => kind === "command");

test.each([
  ["df -h /var", "  df   -h /var ", "correct"],
  ["df -h /var", "df -h /var ;", "correct"],
  ["df -h /var", "df\t-h\u00A0/var\n", "correct"],
  ["df -h /var", "\uFEFFdf -h\u200B /var", "correct"],
  ["df -h /var", "ｄｆ　ーｈ　／ｖａｒ", "correct"],
  ["df -h /var", "df ｰh ･var；", "correct"],
  ["df -h /var", "df \u2212h /var", "correct"],
  ["df -h /var", "df -H /var", "incorrect"],
  ["df -h /var;", "df -h /var", "correct"],
  ["ls --all", "ls \u2014all", "correct"],
  ["ls --all", "ls \u2013all", "correct"],
  ["ls --all", "ls -all", "incorrect"],
  ["ls -la", "ls -al", "incorrect"],
  ['grep "disk full" app.log', "grep \u201Cdisk full\u201D app.log", "correct"],
  ["alias ll='ls -l'", "alias ll=\u2018ls -l\u2019", "correct"],
  ["alias ll='ls -l'", "alias ll=\u00B4ls -l\u00B4", "correct"],
  ["source ~/.bashrc", "source 〜/.bashrc", "correct"],
  ["source ~/.bashrc", "source ￣・。bashrc", "correct"],
  ["ls [a,b]", "ls 「a、b」", "correct"],
  ["find . -exec rm {} \\;", "find . -exec rm {} ¥;", "correct"],
  ["find . -exec rm {} \\;", "find . -exec rm {} ￥； ;", "correct"],
  ["find . -exec rm {} \\;", "find . -exec rm {} \\", "incorrect"],
  ["find . -exec rm {} \\;", "find . -exec rm {} ;", "incorrect"],
  ["ls -a", "ｌｓ　－あ", "needs-latin"],
  ["ls -a", "ls -ｱ", "needs-latin"],
  ["pwd", "   ", "empty"],
  ["pwd", " ; ", "empty"],
  ["pwd", "x".repeat(500), "incorrect"],
  ["pwd", "x".repeat(501), "too-long"],
])("against %j, the input %j is %s", (accepted, input, expected) => {
  expect(gradeTypedAnswer(input, [accepted])).toBe(expected);
});

const KEYBOARD_FORMS = {
  "as written": (text) => text,
  "with stray spaces": (text) => `  ${text.replaceAll(" ", "   ")} `,
  "in full-width forms": (text) =>
    text
      .replace(/[!-~]/g, (character) =>
        String.fromCharCode(character.charCodeAt(0) + 0xfee0),
      )
      .replaceAll(" ", "\u3000"),
  "with smart punctuation": (text) =>
    text.replaceAll("--", "\u2014").replaceAll("'", "\u2019").replaceAll('"', "\u201D"),
  "with kana-mode symbols": (text) =>
    text
      .replaceAll("-", "ー")
      .replaceAll("/", "・")
      .replaceAll(".", "。")
      .replaceAll("~", "〜")
      .replaceAll("\\", "￥"),
};

test.each(Object.entries(KEYBOARD_FORMS))(
  "every accepted answer in the bank is correct %s",
  (_name, convertText) => {
    const refused = drills.flatMap(({ acceptedAnswers }) =>
      acceptedAnswers.filter(
        (answer) => gradeTypedAnswer(convertText(answer), [answer]) !== "correct",
      ),
    );
    expect(refused).toEqual([]);
  },
);

test("an accepted answer stays correct under any mix of keyboard forms", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...drills),
      fc.nat(),
      fc.shuffledSubarray(Object.values(KEYBOARD_FORMS)),
      (drill, index, conversions) => {
        const answer = drill.acceptedAnswers[index % drill.acceptedAnswers.length];
        const input = conversions.reduce(
          (text, convertText) => convertText(text),
          answer,
        );
        expect(gradeTypedAnswer(input, drill.acceptedAnswers)).toBe("correct");
      },
    ),
    { numRuns: 1000 },
  );
});

const anyInput = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ maxLength: 600, size: "max" }),
);

test("any input gets a verdict", () => {
  fc.assert(
    fc.property(anyInput, (input) => {
      expect(["correct", "incorrect", "empty", "needs-latin", "too-long"]).toContain(
        gradeTypedAnswer(input, ["pwd"]),
      );
    }),
  );
});

describe("comparison with the nearest answer", () => {
  const drill = {
    promptEn: "Show the space on the filesystem that holds `/var`.",
    acceptedAnswers: ["df -h /var", "df --human-readable /var", "sudo df -h /var"],
  };
  const listDifferences = (segments) =>
    segments.filter(({ isDifferent }) => isDifferent).map(({ text }) => text);

  test("keeps any input character for character", () => {
    fc.assert(
      fc.property(anyInput, (input) => {
        expect(
          compareWithNearestAnswer(input, drill)
            .typed.map(({ text }) => text)
            .join(""),
        ).toBe(input);
      }),
    );
  });

  test("picks the nearest spelling and marks only the differing word", () => {
    const { typed, nearest } = compareWithNearestAnswer("df --human-redable /var", drill);
    expect([listDifferences(typed), listDifferences(nearest)]).toEqual([
      ["redable"],
      ["readable"],
    ]);
  });

  test("compares unrelated input with the form to learn", () => {
    const { nearest } = compareWithNearestAnswer("no idea about this table", drill);
    expect(nearest.map(({ text }) => text).join("")).toBe("df -h /var");
  });

  test("does not mark stray spaces or full-width forms", () => {
    expect(
      listDifferences(compareWithNearestAnswer(" ｄｆ  ーｉ /var ", drill).typed),
    ).toEqual(["ｉ"]);
  });

  test.each([
    ["df -H /var", "letter-case"],
    ["df -h", "missing-operand"],
    ["df -h -i /var", "surplus-words"],
    ["df /var", null],
    ["-h /var", null],
    ["du -h", null],
  ])("names the slip in %j as %s", (input, expected) => {
    expect(compareWithNearestAnswer(input, drill).slip).toBe(expected);
  });
});
