import { createBody, createColumn, createLine, LINE_SIZE } from "@/tests/support/ocrLayouts";

import { measureRows } from "./measureRows";
import type { LayoutLine } from "./types";

function measureLastRow(lines: LayoutLine[]) {
  const rows = lines.map((line) => [line]);
  return measureRows(rows, LINE_SIZE).at(-1);
}

test("measures an indent in line sizes", () => {
  const row = measureLastRow([...createBody(3), createLine("Then", 140, 290)]);

  expect(row?.indent).toBeCloseTo(2);
});

test("measures the space after a short row", () => {
  const row = measureLastRow(createColumn(["船は夜明け前に岸を", "離れた。"]));

  expect(row?.trailingSpace).toBeCloseTo(4.5);
});

test("measures the space before a row beyond the line pitch", () => {
  const row = measureLastRow([...createBody(3), createLine("Then", 100, 310)]);

  expect(row?.spaceBefore).toBeCloseTo(1);
});

test("measures no indent along a margin that perspective slants", () => {
  const lines = createBody(20).map((line, index) => ({ ...line, left: line.left + index * 2 }));

  expect(measureLastRow(lines)?.indent).toBeCloseTo(0);
});

test("does not count the blank half of a Japanese bracket as an indent", () => {
  const row = measureLastRow([
    createLine("船の名は昔から", 100, 200),
    createLine("「朝風」といった", 110, 230),
  ]);

  expect(row?.indent).toBeCloseTo(0);
});
