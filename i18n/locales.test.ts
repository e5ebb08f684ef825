import { en } from "./en";
import { ja } from "./ja";

/** Maps each dotted key to its string. */
function flattenStrings(strings: object, prefix = ""): Record<string, string> {
  return Object.assign(
    {},
    ...Object.entries(strings).map(([key, value]) =>
      typeof value === "string"
        ? { [prefix + key]: value }
        : flattenStrings(value, `${prefix}${key}.`),
    ),
  );
}

/** `count` is left out, because a plural form may use it without showing it. */
function listPlaceholders(text: string) {
  return [...new Set(text.match(/(?<=\{\{)[\w.]+/g))].filter((name) => name !== "count").sort();
}

const englishStrings = flattenStrings(en);
const japaneseStrings = flattenStrings(ja);
const englishKeys = Object.keys(englishStrings);

test("both locales have the same keys, apart from the singular that Japanese lacks", () => {
  const expectedKeys = englishKeys.filter((key) => !key.endsWith("_one"));

  expect(Object.keys(japaneseStrings).sort()).toEqual(expectedKeys.sort());
});

test("every English plural has a singular", () => {
  const singularKeys = englishKeys
    .filter((key) => key.endsWith("_other"))
    .map((key) => key.replace(/_other$/, "_one"));

  expect(englishKeys).toEqual(expect.arrayContaining(singularKeys));
});

test("each Japanese string has the placeholders of its English one", () => {
  const mismatchedKeys = Object.keys(japaneseStrings).filter(
    (key) =>
      listPlaceholders(japaneseStrings[key] ?? "").join() !==
      listPlaceholders(englishStrings[key] ?? "").join(),
  );

  expect(mismatchedKeys).toEqual([]);
});
