import { parseIsbn } from "./parseIsbn";

test.each([
  ["an ISBN-13", "9780306406157", "9780306406157"],
  ["an ISBN-13 in the 979 range", "9791090636071", "9791090636071"],
  ["an ISBN-10", "0306406152", "0306406152"],
  ["a lower-case check character", "080442957x", "080442957X"],
  ["hyphens", "978-0-306-40615-7", "9780306406157"],
  ["spaces", " 978 0 306\u300040615 7\n", "9780306406157"],
  ["full-width characters", "ＩＳＢＮ９７８－０ー３０６−４０６１５－７", "9780306406157"],
  ["a label", "isbn 0-306-40615-2", "0306406152"],
  ["a label with the length", "ISBN-13: 978-0306406157", "9780306406157"],
  ["a label joined to an ISBN that begins with 13", "ISBN1300000007", "1300000007"],
  ["direction marks", "ISBN-13 \u200f : \u200e 978-0306406157", "9780306406157"],
])("parseIsbn accepts %s", (_description, text, expected) => {
  expect(parseIsbn(text)).toBe(expected);
});

test.each([
  ["a wrong ISBN-13 checksum", "9780306406158"],
  ["a wrong ISBN-10 checksum", "0306406153"],
  ["the price barcode of a Japanese book", "1920193005509"],
  ["an X before the last position", "X000000001"],
  ["a numeric title", "1984"],
  ["a title that contains an ISBN", "About 9780306406157"],
  ["empty text", ""],
])("parseIsbn returns null for %s", (_description, text) => {
  expect(parseIsbn(text)).toBeNull();
});
