import { comparePageLabels } from "./comparePageLabels";

test.each([
  ["front matter before numbers", ["xii", "9", "10"]],
  ["roman numerals by value", ["iv", "V", "ix", "xl"]],
  ["ranges and prefixes by their first number", ["p. 7", "１２", "83-84", "Loc 2851"]],
  ["numbers with a thousands separator", ["Loc 900", "Loc 1,200"]],
  ["book and line numbers by their book", ["1.234", "2.15"]],
  ["labels without a number last", ["300", "cover"]],
  ["a missing label last", ["300", null]],
])("comparePageLabels orders %s", (_description, expectedOrder) => {
  expect([...expectedOrder].reverse().sort(comparePageLabels)).toEqual(expectedOrder);
});
