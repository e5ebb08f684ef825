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
