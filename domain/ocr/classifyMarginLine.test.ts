import { createBody, createLine } from "@/tests/support/ocrLayouts";

import { classifyMarginLine } from "./classifyMarginLine";

const BODY = createBody(3);

test.each([
  ["- 83 -", 15, "pageNumber"],
  ["xii", 14, "pageNumber"],
  ["83", 20, "possiblePageNumber"],
  ["WINTER TIDES. 83", 20, "possiblePageNumber"],
  ["Winter Tides 83", 15, "numberedTitle"],
  ["Winter Tides", 15, "smallTitle"],
  ["9:41 5G 80%", 20, "deviceStatus"],
  ["4 mins left in chapter", 15, "deviceStatus"],
  ["Chapter 3", 20, "title"],
  ["IV", 20, "title"],
  ["十二", 15, "title"],
  ["rose by 5%", 20, "title"],
  ["20 years went by.", 15, "prose"],
  ["and the boats did not return until 1842", 15, "prose"],
])("classifies %j at font size %d as %s", (text, fontSize, expectedKind) => {
  expect(classifyMarginLine(createLine(text, 100, 140, fontSize), BODY)).toBe(expectedKind);
});

test("classifies a box that spans a title and a distant number as numberedTitle", () => {
  const line = { ...createLine("48 Preface", 100, 140), right: 400 };

  expect(classifyMarginLine(line, BODY)).toBe("numberedTitle");
});

test("does not classify a full line as small because its box is thin", () => {
  const bodyLine = createLine("船は夜明け前に岸を離れて沖へ去り港には", 100, 200);

  expect(classifyMarginLine({ ...bodyLine, thickness: 15 }, [bodyLine])).toBe("title");
});

test("allows for the height of an accent on a letter-spaced capital", () => {
  const line = { ...createLine("MARÉES", 100, 140), thickness: 17 };

  expect(classifyMarginLine(line, [createLine("the ferry left", 100, 200)])).toBe("smallTitle");
});

test.each([
  [100, "title"],
  [420, "smallTitle"],
])("classifies a slightly small line at x = %d as %s", (left, expectedKind) => {
  expect(classifyMarginLine(createLine("Winter Tides", left, 140, 19), BODY)).toBe(expectedKind);
});
