import { clipRanges } from "./clipRanges";

test("clipRanges returns the overlap relative to the window", () => {
  expect(clipRanges([{ start: 5, end: 14 }], { start: 10, end: 20 })).toEqual([
    { start: 0, end: 4 },
  ]);
});

test("clipRanges drops a range that only touches the window", () => {
  expect(clipRanges([{ start: 5, end: 10 }], { start: 10, end: 20 })).toEqual([]);
});
