import { createBody, createColumn, createLayout, createLine } from "@/tests/support/ocrLayouts";

import { splitColumns } from "./splitColumns";

const LEFT_COLUMN = createBody(8, 100);
const RIGHT_COLUMN = createBody(8, 600);

test("orders columns from left to right", () => {
  const thirdColumn = createBody(8, 1100);
  const layout = createLayout([...thirdColumn, ...LEFT_COLUMN, ...RIGHT_COLUMN]);

  expect(splitColumns(layout)).toEqual([LEFT_COLUMN, RIGHT_COLUMN, thirdColumn]);
});

test("puts a heading that spans the gutter before both columns", () => {
  const heading = createLine("The Crossing", 480, 140, 30);
  const layout = createLayout([...RIGHT_COLUMN, ...LEFT_COLUMN, heading]);

  expect(splitColumns(layout)).toEqual([[heading], LEFT_COLUMN, RIGHT_COLUMN]);
});

test("finds a last column of one line", () => {
  const lastColumn = createBody(1, 600);

  expect(splitColumns(createLayout([...lastColumn, ...LEFT_COLUMN]))).toEqual([
    LEFT_COLUMN,
    lastColumn,
  ]);
});

test("reads the left page first when its text starts below the right page's", () => {
  const leftPage = createBody(8, 100, 700);

  expect(splitColumns(createLayout([...RIGHT_COLUMN, ...leftPage]))).toEqual([
    leftPage,
    RIGHT_COLUMN,
  ]);
});

test("does not split list markers from their items", () => {
  const markers = createColumn(["1.", "2.", "3.", "4."], 60);

  expect(splitColumns(createLayout([...markers, ...LEFT_COLUMN]))).toHaveLength(1);
});

test("does not split at one printed line that was recognised in two parts", () => {
  const parts = [
    createLine("before it was light", 100, 170),
    createLine("on the morning", 350, 170),
  ];

  expect(splitColumns(createLayout([...parts, ...LEFT_COLUMN]))).toHaveLength(1);
});
