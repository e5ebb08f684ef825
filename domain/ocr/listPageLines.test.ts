import {
  createBody,
  createColumn,
  createLine,
  createRotatedPage,
} from "@/tests/support/ocrLayouts";

import { listPageLines } from "./listPageLines";

test("lists the header, each column and the footer in reading order", () => {
  const leftTexts = ["The ferry left the har-", "bour before dawn and", "crossed the sound"];
  const rightTexts = ["without a light, while", "the town went on", "sleeping behind it."];
  const lines = [
    createLine("83", 100, 900, 15),
    ...createColumn(rightTexts, 400),
    ...createColumn(leftTexts, 100),
    createLine("Winter Tides", 450, 140, 15),
  ];

  expect(listPageLines(createRotatedPage(lines, 3)).split("\n")).toEqual([
    "Winter Tides",
    ...leftTexts,
    ...rightTexts,
    "83",
  ]);
});

test("lists fragments of the facing page after the page", () => {
  const lines = [...createColumn(["ong ago", "ver seen"], 0), ...createBody(6, 150)];

  expect(listPageLines(createRotatedPage(lines, 0))).toMatch(/sides\nong ago\nver seen$/);
});

test("keeps the recogniser's order when lines have no geometry", () => {
  const blocks = [{ lines: [{ text: "second" }, { text: " " }, { text: "first" }] }];

  expect(listPageLines({ imageWidth: 100, imageHeight: 100, blocks })).toBe("second\nfirst");
});
