import { BODY_TEXT, createRow } from "@/tests/support/ocrLayouts";

import { findVerseRows } from "./findVerseRows";

test("detects verse from capitals in mid-sentence", () => {
  const rows = [
    createRow("The gulls come in before the rain,"),
    createRow("The boats come after,", { trailingSpace: 2 }),
    createRow("And all the lamps are lit again", { trailingSpace: 1 }),
  ];

  expect(findVerseRows(rows)).toEqual(rows);
});

test("detects lower-case verse from rows that break early", () => {
  const rows = [
    createRow("low tide", { trailingSpace: 12 }),
    createRow("one boot", { trailingSpace: 12 }),
    createRow("in the mud", { trailingSpace: 11 }),
    createRow("still pointing the way it was going"),
  ];

  expect(findVerseRows(rows)).toEqual(rows);
});

test("does not start a line of verse at the overflow of a long one", () => {
  const overflow = createRow("again,", { indent: 3, trailingSpace: 10 });
  const verseRows = [
    createRow("The gulls come in,", { trailingSpace: 6 }),
    createRow("The boats come after,", { trailingSpace: 5 }),
    createRow("The nets are hung,", { trailingSpace: 6 }),
    createRow("And all the harbour lamps are lit"),
  ];

  expect(findVerseRows([...verseRows, overflow])).toEqual(verseRows);
});

test("does not treat justified rows that start with names as verse", () => {
  const rows = ["The letter came from", "Marta, who had it from", "Captain Okafor, and so"].map(
    (text) => createRow(text),
  );

  expect(findVerseRows(rows)).toEqual([]);
});

test("does not treat a narrow block quotation as verse", () => {
  const rows = Array.from({ length: 5 }, () =>
    createRow(BODY_TEXT, { indent: 5, trailingSpace: 5 }),
  );

  expect(findVerseRows(rows)).toEqual([]);
});
