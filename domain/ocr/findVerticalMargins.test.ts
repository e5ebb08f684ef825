import { createColumn, createLayout, createLine } from "@/tests/support/ocrLayouts";

import { findVerticalMargins } from "./findVerticalMargins";

const BODY = createColumn(["船は夜明け前に岸を離れて沖へ去", "り、港には誰もいなかった。"]);

/** In reading coordinates, a horizontal line's height runs along x. */
function createHorizontalLine(text: string, top: number, height: number) {
  return { ...createLine(text, top, 215, height), right: top + height, isPerpendicular: true };
}

test("finds the running head above the columns and the page number below them", () => {
  const runningHead = createHorizontalLine("冬の潮", 50, 15);
  const pageNumber = createHorizontalLine("183", 450, 15);

  expect(findVerticalMargins(createLayout([pageNumber, ...BODY, runningHead]))).toEqual({
    header: [runningHead],
    footer: [pageNumber],
  });
});

test.each([
  ["a headline", createHorizontalLine("港の一年", 30, 40)],
  ["a caption", createHorizontalLine("朝の港を写す。", 450, 15)],
  ["a short line in the lower tier", createLine("た。", 450, 200)],
])("keeps %s", (_description, line) => {
  expect(findVerticalMargins(createLayout([line, ...BODY]))).toEqual({ header: [], footer: [] });
});
