import { createBody, createColumn, createRotatedPage, LINE_SIZE } from "@/tests/support/ocrLayouts";

import { measureLayout } from "./measureLayout";

test("removes skew, so that lines on one margin share their left edge", () => {
  const [firstLine, secondLine] = measureLayout(createRotatedPage(createBody(2), 8))!.lines;

  expect(secondLine!.left).toBeCloseTo(firstLine!.left);
});

test("measures the line size across a skewed line, not its bounding box", () => {
  expect(measureLayout(createRotatedPage(createBody(2), 8))?.lineSize).toBeCloseTo(LINE_SIZE);
});

test("detects vertical Japanese", () => {
  const page = createRotatedPage(createColumn(["船は夜明け前に岸を離れた。"]), 90);

  expect(measureLayout(page)?.isVertical).toBe(true);
});

test("does not treat a sideways photo of Latin text as vertical writing", () => {
  expect(measureLayout(createRotatedPage(createBody(2), 90))?.isVertical).toBe(false);
});

test("marks a horizontal frame on a vertical page as perpendicular", () => {
  const lines = [
    { text: "冬の潮", frame: { left: 200, top: 20, width: 45, height: 15 } },
    { text: "船は夜明け前に岸を離", frame: { left: 300, top: 80, width: 20, height: 200 } },
  ];

  const layout = measureLayout({ imageWidth: 400, imageHeight: 400, blocks: [{ lines }] });

  expect(layout?.lines.map((line) => line.isPerpendicular)).toEqual([true, false]);
});

test("returns null if one line has no geometry", () => {
  const page = createRotatedPage(createBody(2), 0);
  page.blocks.push({ lines: [{ text: "adrift" }] });

  expect(measureLayout(page)).toBeNull();
});
