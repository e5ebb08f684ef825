import fc from "fast-check";
import Papa from "papaparse";

import { parseHighlightCsv } from "@/domain/import/parseHighlightCsv";
import { sanitizeText } from "@/domain/text/sanitizeText";

import { formatCsv } from "./formatCsv";

function formatPhrase(text: string, pageLabel: string | null = null) {
  const createdAt = new Date("2024-03-05T21:07:08Z");
  const phrases = [{ text, pageLabel, note: null, tagNames: ["雨", "町"], createdAt }];
  return [...formatCsv([{ title: "雨の町", author: "山田 花", comment: null, phrases }])].join("");
}

function readFirstRow(csvText: string) {
  return Papa.parse<Record<string, string>>(csvText, { header: true }).data[0];
}

test("writes the byte order mark and CRLF rows that Excel expects", () => {
  expect(formatPhrase("雨が上がる。", "12")).toBe(
    "\uFEFFHighlight,Title,Author,Page,Note,Tags,Date\r\n" +
      '雨が上がる。,雨の町,山田 花,12,,"雨,町",2024-03-05T21:07:08.000Z\r\n',
  );
});

test.each(["=1+1", "+1", "- Wait.", "@SUM(A1)", "＝１", "=1+1\nsecond line"])(
  "marks the formula %j as text",
  (text) => {
    expect(readFirstRow(formatPhrase(text))?.Highlight).toBe(`'${text}`);
  },
);

test("marks a page range as text, so that it does not become a date", () => {
  expect(readFirstRow(formatPhrase("Tide.", "11-12"))?.Page).toBe("'11-12");
});

test.each(["- Wait.", "— Wait.", "=1+1", "'Tis late.", "'-ish", "''=", 'Say "when"\n\nnow'])(
  "%j survives export and import",
  (text) => {
    expect(parseHighlightCsv(formatPhrase(text)).highlights).toMatchObject([{ text }]);
  },
);

test("importing any export gives the same phrases", () => {
  const character = fc.oneof(
    fc.constantFrom(..."'\"=+-@,;\t\n /12雨"),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  );
  const text = fc
    .string({ unit: character })
    .map((value) => sanitizeText(value).trim())
    .filter((value) => value !== "");
  const phrase = fc.record({
    text,
    pageLabel: fc.option(text),
    note: fc.option(text),
    tagNames: fc.uniqueArray(text, { maxLength: 3 }),
    createdAt: fc.date({ min: new Date(0), max: new Date("2100-01-01"), noInvalidDate: true }),
  });
  const book = fc.record({
    title: fc.option(text),
    author: fc.option(text),
    comment: fc.constant(null),
    phrases: fc.array(phrase, { maxLength: 3 }),
  });

  fc.assert(
    fc.property(fc.array(book, { maxLength: 3 }), (books) => {
      const highlights = books.flatMap(({ title, author, phrases }) =>
        phrases.map((exported) => ({ ...exported, bookTitle: title, author })),
      );

      expect(parseHighlightCsv([...formatCsv(books)].join(""))).toMatchObject({
        highlights,
        skippedEntries: [],
      });
    }),
    { seed: 5, numRuns: 300 },
  );
});

test("quotes a cell with a semicolon, at which some spreadsheets split", () => {
  expect(formatPhrase("a;=1+1")).toContain('"a;=1+1"');
});
