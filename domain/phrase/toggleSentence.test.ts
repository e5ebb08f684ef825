import { toggleSentence } from "./toggleSentence";

const TEXT = "a b c d e";
const SENTENCES = [0, 2, 4, 6, 8].map((start) => ({ start, end: start + 1 }));

function getRange(substring: string) {
  const start = TEXT.indexOf(substring);
  return substring === "" ? null : { start, end: start + substring.length };
}

test.each([
  ["selects a sentence", "", 1, "b"],
  ["extends to the next sentence", "b", 2, "b c"],
  ["extends to the previous sentence", "b c", 0, "a b c"],
  ["shrinks from the start", "b c d", 1, "c d"],
  ["shrinks from the end", "b c d", 3, "b c"],
  ["restarts from a sentence in the middle", "b c d", 2, "c"],
  ["restarts from a distant sentence", "a", 3, "d"],
  ["clears the only sentence", "b", 1, ""],
])("toggleSentence %s", (_description, selectedText, tappedIndex, expectedText) => {
  expect(toggleSentence(SENTENCES, getRange(selectedText), tappedIndex)).toEqual(
    getRange(expectedText),
  );
});
