/** How to read a date such as 01/02/2024. */
export type NumericDateOrder = "dayFirst" | "monthFirst";

export interface CalendarDate {
  year: number;
  /** 1 to 12 when valid. */
  month: number;
  day: number;
}

// The start of each month's name in English, German, Spanish, French, Italian, Dutch,
// Portuguese and Russian.
const MONTH_PATTERNS = [
  /^(jan|jän|ene|gen|янв)/,
  /^(feb|f[eé]v|фев)/,
  /^(m[aä]r|maa|мар)/,
  /^(a[pbv]r|апр)/,
  /^(ma[yig]|mei|ма[йя])/,
  /^(jun|juin|giu|июн)/,
  /^(jul|juil|lug|июл)/,
  /^(aug|ago|ao[uû]|авг)/,
  /^(se[pt]|сен)/,
  /^(o[cktu]t|окт)/,
  /^(nov|ноя)/,
  /^(d[eéi]c|dez|дек)/,
];

const YEAR_FIRST = /\b(\d{4})\s?[-/.年]\s?(\d\d?)\s?[-/.月]\s?(\d\d?)/;
const YEAR_LAST = /\b(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)\b/;
const DAY_THEN_MONTH_NAME =
  /\b(\d\d?)(?:\.|st|nd|rd|th|er)?[ -](?:de )?(\p{L}{3,})[.,]?[ -](?:de )?(\d{4}|\d\d)\b/u;
const MONTH_NAME_THEN_DAY = /(\p{L}{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})\b/u;

const MONTHS_PER_YEAR = 12;

/** Finds the date in lower-case `text`. The result may not exist in the calendar. */
export function parseCalendarDate(
  text: string,
  order: NumericDateOrder | null,
): CalendarDate | null {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return createCalendarDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const dayFirst = DAY_THEN_MONTH_NAME.exec(text);
  if (dayFirst) return createCalendarDate(dayFirst[3], dayFirst[2], dayFirst[1]);

  const monthFirst = MONTH_NAME_THEN_DAY.exec(text);
  if (monthFirst) return createCalendarDate(monthFirst[3], monthFirst[1], monthFirst[2]);

  const yearLast = YEAR_LAST.exec(text);
  if (!yearLast) return null;
  const [, first, , second, year] = yearLast;
  if (order === "dayFirst" || first === second) return createCalendarDate(year, second, first);
  return order === "monthFirst" ? createCalendarDate(year, first, second) : null;
}

/** Returns null unless `dateTexts` prove one order: a guess would store wrong dates silently. */
export function inferNumericDateOrder(dateTexts: readonly string[]): NumericDateOrder | null {
  let isDayFirst = false;
  let isMonthFirst = false;
  for (const dateText of dateTexts) {
    const [, first, separator, second] = YEAR_LAST.exec(dateText) ?? [];
    // No locale writes month.day.year.
    isDayFirst ||= Number(first) > MONTHS_PER_YEAR || separator === ".";
    isMonthFirst ||= Number(second) > MONTHS_PER_YEAR;
  }
  if (isDayFirst === isMonthFirst) return null;
  return isDayFirst ? "dayFirst" : "monthFirst";
}

/** Follows POSIX: 69 to 99 are in the twentieth century. */
function expandYear(twoDigitYear: number): number {
  return twoDigitYear + (twoDigitYear >= 69 ? 1900 : 2000);
}

function createCalendarDate(year = "", month = "", day = ""): CalendarDate {
  return {
    year: year.length === 2 ? expandYear(Number(year)) : Number(year),
    month: Number(month) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1,
    day: Number(day),
  };
}
