import { en } from "@/lib/i18n/en";
import { ja } from "@/lib/i18n/ja";
import { resolveLanguage } from "@/lib/i18n";

/** Maps each key to the placeholders of its text. */
function collectPlaceholders(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, (value.match(/{{.+?}}/g) ?? []).sort()]]
      : collectPlaceholders(value, `${prefix}${key}.`),
  );
}

test("Japanese has every English key, with the same placeholders", () => {
  const english = collectPlaceholders(en).filter(([key]) => !key.endsWith("_one"));
  expect(Object.fromEntries(collectPlaceholders(ja))).toEqual(
    Object.fromEntries(english),
  );
});

test.each([
  ["system", "ja", "ja"],
  ["system", "de", "en"],
  ["system", null, "en"],
  ["en", "ja", "en"],
  ["ja", "en", "ja"],
])("the setting %s on a %s device gives %s", (setting, systemLanguage, expected) => {
  expect(resolveLanguage(setting, systemLanguage)).toBe(expected);
});

test("plurals work on an engine without Intl.PluralRules, such as Hermes", () => {
  delete Intl.PluralRules;
  jest.resetModules();
  const { i18n } = jest.requireActual("@/lib/i18n");
  const texts = ["en", "ja"].flatMap((lng) =>
    [1, 2].map((count) => i18n.t("commands.drillCount", { lng, count })),
  );
  expect(texts).toEqual(["1 drill", "2 drills", "1問", "2問"]);
});
