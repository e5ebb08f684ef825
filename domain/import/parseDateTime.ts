import { isExists } from "date-fns/isExists";

import { type NumericDateOrder, parseCalendarDate } from "./parseCalendarDate";

// Bounds the pattern searches when a damaged file has prose where a date belongs.
const MAX_DATE_TEXT_LENGTH = 200;
const MILLISECONDS_PER_MINUTE = 60_000;

// Early German Kindles write "4.45 Uhr".
const TIME = /(\d\d?)(?::|\.(?=\d\d uhr))(\d\d)(?::(\d\d)(\.\d{1,3})?\d*)?(.*)/;
const BEFORE_NOON = /\d ?a\.? ?m\b|上午|凌晨|早上|午前/;
const AFTER_NOON = /\d ?p\.? ?m\b|下午|晚上|午後/;
// After a digit, a hyphen belongs to a date that follows the time.
const UTC_OFFSET = /(?<!\d)([+-])(\d\d?):?(\d\d)?/;
const UTC_NAME = /\b(z|utc|gmt|greenwich)\b/;

/**
 * Reads a date and optional time as Kindles, Readwise and spreadsheets write them. A time without
 * a zone is local. Returns null when `dateText` holds no valid, unambiguous date.
 */
export function parseDateTime(
  dateText: string,
  numericDateOrder: NumericDateOrder | null = null,
): Date | null {
  if (dateText.length > MAX_DATE_TEXT_LENGTH) return null;
  const text = dateText.normalize("NFKC").toLowerCase().replace(/\s+/g, " ");
  const date = parseCalendarDate(text, numericDateOrder);
  if (!date || !isExists(date.year, date.month - 1, date.day)) return null;

  const [, hour = 0, minute = 0, second = 0, fraction = 0, zone = ""] = TIME.exec(text) ?? [];
  if (Number(hour) > 23 || Number(minute) > 59 || Number(second) > 59) return null;

  const fields = [
    date.year,
    date.month - 1,
    date.day,
    convertTo24Hour(Number(hour), text),
    Number(minute),
    Number(second),
    Math.round(Number(fraction) * 1000),
  ] as const;
  const offsetMinutes = parseOffsetMinutes(zone);
  if (offsetMinutes === null) return new Date(...fields);
  return new Date(Date.UTC(...fields) - offsetMinutes * MILLISECONDS_PER_MINUTE);
}

function convertTo24Hour(hour: number, text: string): number {
  if (AFTER_NOON.test(text)) return (hour % 12) + 12;
  return BEFORE_NOON.test(text) ? hour % 12 : hour;
}

function parseOffsetMinutes(zone: string): number | null {
  const [, sign, hours, minutes = 0] = UTC_OFFSET.exec(zone) ?? [];
  if (!sign) return UTC_NAME.test(zone) ? 0 : null;
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}
