import { createI18n } from "./createI18n";
import { formatDate, formatPageLabel } from "./formatters";

// Already 9 March in the tests' time zone.
const TIMESTAMP = Date.parse("2026-03-08T20:00:00Z");

test.each([
  ["en", "9 March 2026"],
  ["ja", "2026年3月9日"],
] as const)("formatDate writes the local date in %s", (language, expectedDate) => {
  expect(formatDate(createI18n(language).t, TIMESTAMP, "long")).toBe(expectedDate);
});

test.each([
  ["83", "p. 83"],
  ["xii", "p. xii"],
  ["12-13", "p. 12-13"],
  ["Loc 2851", "Loc 2851"],
  ["p. 4", "p. 4"],
])("formatPageLabel shows %s as %s", (pageLabel, expectedText) => {
  expect(formatPageLabel(createI18n("en").t, pageLabel)).toBe(expectedText);
});
