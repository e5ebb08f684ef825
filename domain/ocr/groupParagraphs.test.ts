import { BODY_TEXT, createRow, listTexts } from "@/tests/support/ocrLayouts";

import { groupParagraphs } from "./groupParagraphs";

const FULL_SENTENCE = createRow("The ferry left before dawn.");

test.each([
  ["at an indent", [FULL_SENTENCE, createRow("Nobody saw it", { indent: 1.5 })]],
  ["after extra space", [FULL_SENTENCE, createRow("Nobody saw it", { spaceBefore: 0.8 })]],
  ["after a short row", [createRow("It left.", { trailingSpace: 9 }), createRow("Nobody saw it")]],
  ["after a heading", [createRow("The Crossing", { trailingSpace: 9 }), FULL_SENTENCE]],
  ["at a change of speaker", [createRow("“Has it left?”"), createRow("“An hour ago.”")]],
  ["at a Japanese quotation", [createRow("船は出た。"), createRow("「もう遅い」")]],
  ["at a bullet", [createRow("• two oars"), createRow("• one lamp")]],
])("starts a paragraph %s", (_description, rows) => {
  expect(groupParagraphs([rows])).toHaveLength(2);
});

test.each([
  ["after a sentence that fills its row", [FULL_SENTENCE, createRow("Nobody saw it")]],
  [
    "when the next word did not fit",
    [createRow("It left.", { trailingSpace: 3 }), createRow("Unfortunately, so did")],
  ],
  [
    "at a hanging indent",
    [createRow("Tide tables, compiled by"), createRow("Marta Lind.", { indent: 2 })],
  ],
  [
    "inside an indented block",
    [BODY_TEXT, "until noon.", "Then it turned."].map((text) => createRow(text, { indent: 2 })),
  ],
])("continues a paragraph %s", (_description, rows) => {
  expect(groupParagraphs([rows])).toEqual([listTexts(rows)]);
});

test("continues a paragraph in the next column", () => {
  const columns = [[createRow("The ferry left")], [createRow("before dawn.")]];

  expect(groupParagraphs(columns)).toEqual([["The ferry left", "before dawn."]]);
});

test("starts a paragraph after a headline that spans the columns", () => {
  expect(groupParagraphs([[createRow("The Crossing")], [FULL_SENTENCE]])).toHaveLength(2);
});

test("continues a sentence after a figure", () => {
  const rows = [createRow("The ferry carried"), createRow("Marta home.", { spaceBefore: 9 })];

  expect(groupParagraphs([rows])).toHaveLength(1);
});
