import { splitByRanges } from "./splitByRanges";

test("splitByRanges separates a range from the text around it", () => {
  expect(splitByRanges("low tide today", [{ start: 4, end: 8 }])).toEqual([
    { start: 0, text: "low ", isInRange: false },
    { start: 4, text: "tide", isInRange: true },
    { start: 8, text: " today", isInRange: false },
  ]);
});

test("splitByRanges emits each character once when unsorted ranges overlap", () => {
  const segments = splitByRanges("low tide today", [
    { start: 6, end: 11 },
    { start: 0, end: 8 },
    { start: 1, end: 2 },
  ]);

  expect(segments.map((segment) => segment.text).join("")).toBe("low tide today");
});
