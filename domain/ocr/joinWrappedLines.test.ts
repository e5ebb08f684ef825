import { joinWrappedLines } from "./joinWrappedLines";

test.each([
  ["joins Latin lines with a space", ["the ferry", "left"], "the ferry left"],
  ["joins Japanese lines directly", ["船は岸を", "離れた"], "船は岸を離れた"],
  ["joins a Latin word to Japanese directly", ["船のGPS", "が壊れた"], "船のGPSが壊れた"],
  ["repairs a divided word", ["the har-", "bour"], "the harbour"],
  ["repairs a divided word in capitals", ["HAR-", "BOUR"], "HARBOUR"],
  ["keeps a compound's hyphen", ["self-", "taught"], "self-taught"],
  ["adds no space after an unspaced dash", ["it left—", "at last"], "it left—at last"],
  ["adds a space after a spaced dash", ["it left –", "at last"], "it left – at last"],
])("%s", (_description, lines, expectedText) => {
  expect(joinWrappedLines(lines)).toBe(expectedText);
});

test.each([
  ["both nineteenth-", "and twentieth-century"],
  ["the pre-", "and postwar years"],
  ["a two-", "or three-day crossing"],
  ["the 10-", "to 12-year-olds"],
])("keeps the suspended hyphen in %j before %j", (line, nextLine) => {
  expect(joinWrappedLines([line, nextLine])).toBe(`${line} ${nextLine}`);
});

test.each([
  [["a thous-", "and well-built boats"], "a thousand well-built boats"],
  [["sailed in-", "to ice-cold water"], "sailed into ice-cold water"],
  [["a superi-", "or ocean-going boat"], "a superior ocean-going boat"],
  [["the sail-", "or slept"], "the sailor slept"],
  [["bread-", "and-butter"], "bread-and-butter"],
])("finds no suspended hyphen in %j", (lines, expectedText) => {
  expect(joinWrappedLines(lines)).toBe(expectedText);
});
