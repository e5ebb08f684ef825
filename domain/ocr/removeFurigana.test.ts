import { createLayout, createLine } from "@/tests/support/ocrLayouts";

import { removeFurigana } from "./removeFurigana";

const BASE_LINE = createLine("船は夜明け前に岸を離れた。", 100, 200);

test.each([
  ["small kana beside a line", createLine("ふね", 100, 185, 10)],
  ["furigana that was misread as kanji", createLine("小ね4", 100, 185, 10)],
])("removes %s", (_description, line) => {
  expect(removeFurigana(createLayout([line, BASE_LINE])).lines).toEqual([BASE_LINE]);
});

test.each([
  ["a body-size line of kana", createLine("そうですか", 100, 178)],
  ["small kana a full line pitch away", createLine("あとがき", 100, 165, 12)],
  ["small kana past the end of the line", createLine("ふね", 600, 185, 10)],
  ["the thin last line of a sentence", createLine("く。", 100, 179, 14)],
])("keeps %s", (_description, line) => {
  expect(removeFurigana(createLayout([line, BASE_LINE])).lines).toEqual([line, BASE_LINE]);
});
