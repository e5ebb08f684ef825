import fc from "fast-check";

import { normalizeSearchText } from "./normalizeSearchText";

function matchesQuery(text: string, query: string) {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}

test.each([
  ["case", "Harbour LIGHTS", "harbour lights"],
  ["katakana", "ガラス", "がらす"],
  ["half-width voiced katakana", "ｶﾞﾗｽ", "がらす"],
  ["the half-width long vowel mark", "ｺｰﾋｰ", "コーヒー"],
  ["ヴ", "ヴァイオリン", "ゔぁいおりん"],
  ["full-width Latin", "ＡＩ２０", "ai20"],
  ["accents", "Crème brûlée", "creme brulee"],
  ["decomposed accents", "cafe\u0301", "café"],
  ["letters without a decomposition", "Łódź, Søren, œuvre", "lodz, soren, oeuvre"],
  ["ß", "Straße STRAẞE", "strasse strasse"],
  ["curly quotes", "“It’s late”", '"it\'s late"'],
  ["ligatures and soft hyphens", "ﬁre\u00adplace", "fireplace"],
  ["a line break in Latin text", "low\r\n  tide", "low tide"],
  ["a line break in Japanese text", "雨の\n日。\n晴れ", "雨の日。晴れ"],
  ["variation selectors", "葛\u{e0100}城", "葛城"],
])("normalizeSearchText ignores %s", (_difference, text, query) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(query));
});

test.each([
  ["か", "が"],
  ["ｶ", "ｶﾞ"],
  ["は", "ぱ"],
  ["ビル", "ビール"],
  ["lowtide", "low\ntide"],
  ["и", "й"],
])("the query %s does not match %j", (query, text) => {
  expect(matchesQuery(text, query)).toBe(false);
});

const clusters = fc.array(fc.constantFrom(..."aZ éßﬁ’\n\u3000雨がカー。𠮷", "ｶﾞ", "e\u0301"));

test("a text matches any run of its own characters", () => {
  fc.assert(
    fc.property(clusters, clusters, clusters, (before, run, after) => {
      expect(matchesQuery([...before, ...run, ...after].join(""), run.join(""))).toBe(true);
    }),
    { seed: 1 },
  );
});

test("normalizeSearchText is idempotent", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      const normalizedText = normalizeSearchText(text);
      expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
    }),
    { seed: 2 },
  );
});

test("normalizeSearchText adds no digit or kanji to arbitrary text", () => {
  const listDigitsAndKanji = (text: string) => text.match(/[\d一-鿿]/g);
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(listDigitsAndKanji(normalizeSearchText(text))).toEqual(
        listDigitsAndKanji(text.normalize("NFKC")),
      );
    }),
    { seed: 3, numRuns: 500 },
  );
});
