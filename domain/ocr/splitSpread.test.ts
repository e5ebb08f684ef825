import { createBody, createLayout, createLine } from "@/tests/support/ocrLayouts";

import { splitSpread } from "./splitSpread";

const FIRST_PAGE = createBody(5, 100);

test("splits horizontal text into its left and right pages", () => {
  const rightPage = createBody(5, 650);

  const pages = splitSpread(createLayout([...rightPage, ...FIRST_PAGE]));

  expect(pages.map((page) => page.lines)).toEqual([FIRST_PAGE, rightPage]);
});

test("splits vertical text at a wide space between its lines", () => {
  const leftPage = createBody(5, 100, 600);

  const pages = splitSpread({ ...createLayout([...leftPage, ...FIRST_PAGE]), isVertical: true });

  expect(pages.map((page) => page.lines)).toEqual([FIRST_PAGE, leftPage]);
});

test("does not split two columns under a shared heading", () => {
  const heading = createLine("The Crossing", 500, 140, 30);

  expect(splitSpread(createLayout([heading, ...FIRST_PAGE, ...createBody(5, 650)]))).toHaveLength(
    1,
  );
});

test("does not treat a distant page number as a page", () => {
  expect(splitSpread(createLayout([...FIRST_PAGE, createLine("83", 900, 900)]))).toHaveLength(1);
});
