const CLOCK_TIME = /(^|\s)\d{1,2}:\d\d(\s|[AP]M|$)/;
const PERCENTAGE = /\d ?[%％]/;
const READING_PROGRESS =
  /\d ?(min|minute|hr|hour|page)s? left( in (this )?(chapter|book)|$)|読み終えるまで|残り ?\d+ ?(ページ|分)/i;
const MAX_STATUS_LETTER_COUNT = 12;
/** Misread icons leave stray letters, but not the words of a clause: "rose by 5%". */
const CLAUSE = /\b(at|by|to|is|was|the|and|than|about|until)\b/;

/** Returns true for a screenshot's clock, battery level or reading progress. */
export function isDeviceStatus(text: string): boolean {
  if (READING_PROGRESS.test(text)) return true;
  const isBrief = text.replace(/\P{L}/gu, "").length <= MAX_STATUS_LETTER_COUNT;
  return isBrief && !CLAUSE.test(text) && (CLOCK_TIME.test(text) || PERCENTAGE.test(text));
}
