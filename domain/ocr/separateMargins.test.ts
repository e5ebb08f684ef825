import { createBody, createLayout, createLine } from "@/tests/support/ocrLayouts";

import { separateMargins } from "./separateMargins";

const RUNNING_HEAD = createLine("Winter Tides", 250, 140, 15);
const PAGE_NUMBER = createLine("83", 300, 900, 15);

test("moves the header and footer out of the body", () => {
  const layout = createLayout([PAGE_NUMBER, ...createBody(5), RUNNING_HEAD]);

  expect(separateMargins(layout)).toEqual({
    header: [RUNNING_HEAD],
    body: createLayout(createBody(5)),
    footer: [PAGE_NUMBER],
  });
});

test("keeps every line of a three-line close-up", () => {
  const layout = createLayout([RUNNING_HEAD, ...createBody(1), PAGE_NUMBER]);

  expect(separateMargins(layout).body).toEqual(layout);
});
