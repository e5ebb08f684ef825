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
