import { createExportFileName } from "./createExportFileName";

const DATE = new Date(2024, 2, 5, 1);

test.each([
  [null, "Keepline 2024-03-05.csv"],
  ["雨の町", "雨の町 2024-03-05.csv"],
  ['../Either/Or: "Why?"', "Either Or Why 2024-03-05.csv"],
  ["???", "Keepline 2024-03-05.csv"],
])("names the export of %j %j", (bookTitle, expected) => {
  expect(createExportFileName(bookTitle, "csv", DATE)).toBe(expected);
});

test("shortens a long title without splitting a character", () => {
  expect(createExportFileName("𠮷".repeat(150), "markdown", DATE)).toBe(
    `${"𠮷".repeat(50)} 2024-03-05.md`,
  );
});
