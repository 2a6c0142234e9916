import * as fc from "fast-check";

import { splitBlocks, splitInlineCode, stripMarkup } from "@/lib/catalog/markup";
import { searchContent } from "@/lib/catalog/search";
import { library } from "../support/bank";

function searchIds(query, { language = "en", isPremium = false } = {}) {
  return searchContent(library.getSearchIndex(language), query, isPremium).map(
    ({ questionId, path }) => questionId ?? `note:${path.subtopic.id}`,
  );
}

test("finds questions and study notes", () => {
  expect(searchIds("df -h")).toEqual(
    expect.arrayContaining(["104.2-df-var", "note:104.2"]),
  );
});

test.each([
  ["en", "ＤＦ\u3000ーＨ", "df -h"],
  ["ja", "ﾌｧｲﾙｼｽﾃﾑ", "ファイルシステム"],
  ["ja", "ﾊﾟｰﾃｨｼｮﾝ", "パーティション"],
])("in %s, %s finds what %s finds", (language, query, cleanQuery) => {
  const expected = searchIds(cleanQuery, { language });
  expect(expected).not.toEqual([]);
  expect(searchIds(query, { language })).toEqual(expected);
});

test.each(["*", "[", "%", "\\", ".*", "$("])("%s is plain text", (query) => {
  const results = searchContent(library.getSearchIndex("en"), query, false);
  expect(results.length).toBeGreaterThan(0);
  expect(results.every(({ text }) => text.includes(query))).toBe(true);
});

test("searches only the current language", () => {
  expect(searchIds("ファイルシステム")).toEqual([]);
});

test("Premium content is found with Premium", () => {
  expect(searchIds("mdadm", { isPremium: true })).toContain("note:204.1");
});

test("no query shows locked content", () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 2 }), (query) => {
      expect(
        searchContent(library.getSearchIndex("en"), query, false).some(
          ({ path }) => path.exam.premium,
        ),
      ).toBe(false);
    }),
  );
});

describe("markup", () => {
  test("text without backticks is literal", () => {
    const text = "*bold* _x_ <b>&amp;</b> [a](b) {{c}} $t(d)";
    expect(stripMarkup(text)).toBe(text);
  });

  test("a fenced block keeps its spaces and backticks", () => {
    expect(splitBlocks("Read:\n```\n  a  `b`\n```")).toEqual([
      { text: "Read:", isCode: false },
      { text: "  a  `b`", isCode: true },
    ]);
  });

  test("double backticks hold inline code with a backtick", () => {
    expect(splitInlineCode("Run `` echo `id` ``")[1]).toEqual({
      text: "echo `id`",
      isCode: true,
    });
  });
});
