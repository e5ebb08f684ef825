import { trimRange } from "./trimRange";

test("trimRange moves the offsets past white space, U+3000 included", () => {
  expect(trimRange("a\u3000雨の日\n b", { start: 1, end: 7 })).toEqual({ start: 2, end: 5 });
});

test("trimRange widens a range that splits surrogate pairs", () => {
  expect(trimRange("𠮷田𠮷", { start: 1, end: 4 })).toEqual({ start: 0, end: 5 });
});

test("trimRange clamps to the text", () => {
  expect(trimRange("tide", { start: -3, end: 9 })).toEqual({ start: 0, end: 4 });
});

test("trimRange returns null for a blank selection", () => {
  expect(trimRange("low  tide", { start: 3, end: 5 })).toBeNull();
});
