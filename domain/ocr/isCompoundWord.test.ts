import { isCompoundWord } from "./isCompoundWord";

test.each([
  ["well", "worn"],
  ["twenty", "one"],
  ["two", "thirds"],
  ["pear", "shaped"],
  ["landing", "stage"],
  ["sister-in", "law"],
  ["mid", "Atlantic"],
  ["1914", "18"],
  ["re", "enter"],
])("keeps the hyphen in %s-%s", (firstPart, lastPart) => {
  expect(isCompoundWord(firstPart, lastPart, "")).toBe(true);
});

test.each([
  ["some", "thing"],
  ["self", "ish"],
  ["un", "known"],
  ["willing", "ly"],
  ["Welling", "ton"],
])("removes the hyphen in %s-%s", (firstPart, lastPart) => {
  expect(isCompoundWord(firstPart, lastPart, "")).toBe(false);
});

test("follows a hyphenated spelling in contextText", () => {
  expect(isCompoundWord("to", "morrow", "To-morrow we sail.")).toBe(true);
});

test("follows a closed spelling in contextText", () => {
  expect(isCompoundWord("well", "spring", "a wellspring of talk")).toBe(false);
});

test("follows the spelling of a plural in contextText", () => {
  expect(isCompoundWord("well", "spring", "the wellsprings of talk")).toBe(false);
});

test("ignores a closed spelling inside a longer word", () => {
  expect(isCompoundWord("co", "op", "It needs cooperation.")).toBe(true);
});

test("ignores a hyphenated spelling inside a longer compound", () => {
  expect(isCompoundWord("in", "to", "a thin-toed bird")).toBe(false);
});
