import { createLine } from "@/tests/support/ocrLayouts";

import { removeSplitDigits } from "./removeSplitDigits";

test("removes single digits that lie side by side", () => {
  expect(removeSplitDigits([createLine("2", 100, 50), createLine("3", 112, 50)], 20)).toEqual([]);
});

test("keeps the single-digit numbers of facing pages", () => {
  const lines = [createLine("2", 100, 50), createLine("3", 900, 50)];

  expect(removeSplitDigits(lines, 20)).toEqual(lines);
});
