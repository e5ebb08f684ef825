import { extendPageLabel } from "./extendPageLabel";

test.each([
  ["83", "84", "83-84"],
  ["83-84", "85", "83-85"],
  ["83", "86", "83-86"],
  ["12–13", "14-15", "12-15"],
  ["xii", "xiii", "xii-xiii"],
  ["xii", "1", "xii-1"],
  ["p. 83", "84", "p. 83-84"],
  ["８３ページ", "84", "83-84ページ"],
  ["Loc 2851", "Loc 2866", "Loc 2851-2866"],
  ["", "84", "84"],
])("extends %j with %j to %j", (currentLabel, nextLabel, expectedLabel) => {
  expect(extendPageLabel(currentLabel, nextLabel)).toBe(expectedLabel);
});

test.each([
  ["83", "83-84"],
  ["83-84", "83-85"],
  ["viii", "viii-ix"],
  ["XIX", "XIX-XX"],
])("counts on from %j to %j when nextLabel is null", (currentLabel, expectedLabel) => {
  expect(extendPageLabel(currentLabel, null)).toBe(expectedLabel);
});

test("counts on when nextLabel is lower than currentLabel", () => {
  expect(extendPageLabel("83", "34")).toBe("83-84");
});

test.each([
  ["both labels are missing", "", null],
  ["a location has no successor", "Loc 2851", null],
  ["it is free text", "Preface", "84"],
  ["the page is the same", "83", "83"],
  ["the range would exceed the length limit", "Location no. 128510", "Loc 128525"],
])("returns currentLabel when %s", (_description, currentLabel, nextLabel) => {
  expect(extendPageLabel(currentLabel, nextLabel)).toBe(currentLabel);
});

test.each([
  ["83", "i", "83-84"],
  ["xii", "iv", "xii-xiii"],
  ["83", "Loc 2851", "83-84"],
  ["83", "1984", "83-84"],
  ["83", "94", "83-84"],
  ["xii", "1984", "xii-xiii"],
  ["Loc 2851", "Loc 28660", "Loc 2851"],
])("after %j, ignores the misread label %j", (currentLabel, nextLabel, expectedLabel) => {
  expect(extendPageLabel(currentLabel, nextLabel)).toBe(expectedLabel);
});
