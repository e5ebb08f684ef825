import { findIndentOffsets, insertIndents, PARAGRAPH_INDENT, shiftRange } from "./paragraphIndents";

const PARAGRAPH = "The tide went out. ".repeat(6).trim();
const JAPANESE_PARAGRAPH = "雨が降る。".repeat(11);

test.each([
  ["English", PARAGRAPH],
  ["Japanese", JAPANESE_PARAGRAPH],
])("findIndentOffsets finds each %s paragraph after the first", (_language, paragraph) => {
  const text = [paragraph, paragraph, paragraph].join("\n");

  expect(findIndentOffsets(text)).toEqual([paragraph.length + 1, 2 * (paragraph.length + 1)]);
});

test.each([
  ["verse", "The tide is out.\nThe boats lie down.\nNobody calls."],
  ["a paragraph after a heading", `Low Water\n${PARAGRAPH}`],
  ["a paragraph after a blank line", `${PARAGRAPH}\n\n${PARAGRAPH}`],
  ["a paragraph with its own indent", `${JAPANESE_PARAGRAPH}\n\u3000${JAPANESE_PARAGRAPH}`],
  ["Japanese dialogue", `${JAPANESE_PARAGRAPH}\n「傘はあるの」`],
])("findIndentOffsets skips %s", (_description, text) => {
  expect(findIndentOffsets(text)).toEqual([]);
});

test("insertIndents adds one indent at each offset", () => {
  expect(insertIndents("A.\nB.\nC.", [3, 6])).toBe(
    `A.\n${PARAGRAPH_INDENT}B.\n${PARAGRAPH_INDENT}C.`,
  );
});

test.each([
  ["excludes the indent before a range", { start: 3, end: 5 }, "B."],
  ["excludes the indent after a range", { start: 0, end: 3 }, "A.\n"],
  ["includes an indent inside a range", { start: 3, end: 8 }, `B.\n${PARAGRAPH_INDENT}C.`],
])("shiftRange %s", (_description, range, expectedText) => {
  const { start, end } = shiftRange(range, [3, 6]);

  expect(insertIndents("A.\nB.\nC.", [3, 6]).slice(start, end)).toBe(expectedText);
});
