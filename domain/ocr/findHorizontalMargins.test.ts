import { createBody, createLayout, createLine, listTexts } from "@/tests/support/ocrLayouts";

import { findHorizontalMargins } from "./findHorizontalMargins";
import type { LayoutLine } from "./types";

function listMarginTexts(extraLines: LayoutLine[], bodyLineCount = 20) {
  const { header, footer } = findHorizontalMargins(
    createLayout([...createBody(bodyLineCount), ...extraLines]),
  );
  return listTexts([...header, ...footer]);
}

test("finds a running head and the page number in its row", () => {
  const lines = [createLine("Winter Tides", 250, 140), createLine("83", 100, 140, 15)];

  expect(listMarginTexts(lines)).toEqual(["83", "Winter Tides"]);
});

test("finds a screenshot's status bar, title and reading progress", () => {
  const lines = [
    createLine("9:41", 100, 30, 15),
    createLine("5G 80%", 450, 30, 15),
    createLine("WINTER TIDES", 250, 120, 14),
    createLine("Loc 512", 100, 900, 15),
    createLine("12%", 480, 900, 15),
  ];

  expect(listMarginTexts(lines)).toEqual(listTexts(lines));
});

test("finds a small page number one line pitch below the body", () => {
  expect(listMarginTexts([createLine("83", 300, 800, 15)])).toEqual(["83"]);
});

test("keeps a chapter number on a page that is numbered in its footer", () => {
  expect(listMarginTexts([createLine("7", 300, 120), createLine("83", 300, 900, 15)])).toEqual([
    "83",
  ]);
});

test("keeps the small subheading at the top of an excerpt", () => {
  expect(listMarginTexts([createLine("Mending Nets", 250, 140, 15)], 5)).toEqual([]);
});

test.each([
  ["a chapter title", createLine("The Crossing", 230, 120, 28)],
  ["a footnote", createLine("1 See the tide tables.", 100, 900, 15)],
  ["a small first line at the normal pitch", createLine("Low Water", 100, 170, 15)],
])("keeps %s", (_description, line) => {
  expect(listMarginTexts([line])).toEqual([]);
});
