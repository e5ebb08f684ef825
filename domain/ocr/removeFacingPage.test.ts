import { createBody, createColumn, createLayout } from "@/tests/support/ocrLayouts";

import { removeFacingPage } from "./removeFacingPage";

const BODY = createBody(8, 400);

test.each([
  ["left", 0],
  ["right", 1130],
])("removes lines that the %s border cuts off", (_side, left) => {
  const fragments = createColumn(["ong ago", "ver seen", "of"], left);

  expect(removeFacingPage(createLayout([...fragments, ...BODY])).lines).toEqual(BODY);
});

test("keeps a narrow note that does not reach the border", () => {
  const layout = createLayout([...createColumn(["A note", "in the", "margin"], 200), ...BODY]);

  expect(removeFacingPage(layout)).toEqual(layout);
});

test("keeps a full-width column that touches the border", () => {
  const layout = createLayout([...createBody(8, 0), ...createBody(8, 600)]);

  expect(removeFacingPage(layout)).toEqual(layout);
});

test("keeps the short lines of a tightly cropped page", () => {
  const layout = createLayout([...createColumn(["“Yes.”", "“No.”"], 0, 140), ...createBody(8, 0)]);

  expect(removeFacingPage(layout)).toEqual(layout);
});
