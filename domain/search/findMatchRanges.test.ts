import { findMatchRanges } from "./findMatchRanges";

function listMatches(text: string, query: string) {
  return findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));
}

test.each([
  ["every occurrence", "Rain, then rain", "rain", ["Rain", "rain"]],
  ["a match after expanded letters", "Große  Straße ahead", "ahead", ["ahead"]],
  ["a match across a line break", "the low\n tide", "low tide", ["low\n tide"]],
  ["a match across a Japanese line break", "あの雨の\n日に", "の日", ["の\n日"]],
  ["half-width kana with its voicing mark", "窓ｶﾞﾗｽ", "が", ["ｶﾞ"]],
  ["the whole of a letter that matches in part", "Fuß", "us", ["uß"]],
  ["a match after a surrogate pair", "𠮷田の家", "田", ["田"]],
  ["nothing for a blank query", "low tide", " ", []],
  ["nothing across a space", "a tide", "at", []],
])("findMatchRanges marks %s", (_description, text, query, expectedMatches) => {
  expect(listMatches(text, query)).toEqual(expectedMatches);
});
