const CLOCK_TIME = /(^|\s)\d{1,2}:\d\d(\s|[AP]M|$)/;
const PERCENTAGE = /\d ?[%％]/;
const READING_PROGRESS =
  /\b(mins?|minutes?|hrs?|hours?|pages?) left\b|読み終えるまで|残り ?\d+ ?(ページ|分)/i;
const MAX_STATUS_LETTER_COUNT = 12;

/** Returns true for a screenshot's clock, battery level or reading progress. */
export function isDeviceStatus(text: string): boolean {
  const isBrief = text.replace(/\P{L}/gu, "").length <= MAX_STATUS_LETTER_COUNT;
  return (
    READING_PROGRESS.test(text) || (isBrief && (CLOCK_TIME.test(text) || PERCENTAGE.test(text)))
  );
}
