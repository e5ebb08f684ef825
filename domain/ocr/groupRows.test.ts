import {
  BODY_TEXT,
  createColumn,
  createLine,
  LINE_SIZE,
  listTexts,
} from "@/tests/support/ocrLayouts";

import { groupRows } from "./groupRows";

test("orders lines from the top", () => {
  const column = createColumn(["first", "second"]).reverse();

  expect(groupRows(column, LINE_SIZE).map(listTexts)).toEqual([["first"], ["second"]]);
});

test("groups the parts of a printed line from left to right", () => {
  const column = [createLine("before dawn", 300, 198), createLine("The ferry left", 100, 202)];

  expect(groupRows(column, LINE_SIZE).map(listTexts)).toEqual([["The ferry left", "before dawn"]]);
});

test("follows the slope of a curled line to its last part", () => {
  const column = [
    { ...createLine(BODY_TEXT, 100, 200), slope: -0.1 },
    createLine("again", 550, 175),
  ];

  expect(groupRows(column, LINE_SIZE).map(listTexts)).toEqual([[BODY_TEXT, "again"]]);
});

test("keeps overlapping boxes in separate rows", () => {
  const column = [createLine(BODY_TEXT, 100, 200), createLine(BODY_TEXT, 100, 208)];

  expect(groupRows(column, LINE_SIZE)).toHaveLength(2);
});
