/** Many words end in "or" or "to", so those two count only before a hyphenated compound. */
const LEADING_CONJUNCTION = /^(and(?=\/or | )|(or|to)(?= [\p{L}\d]+[-‐]))/u;
/** Common words that printers divide before a syllable that spells a conjunction. */
const WORD_WITH_CONJUNCTION_ENDING =
  /^((thous|husb|err|brig|vi)and|(col|hon|hum|man|mete|rig|sail|tail|ten|val|vig|\w*[rv]i)or|(au|hither|in|mot|on|pho|pota|there|toma|un)to)$/;

/**
 * Returns true if the hyphen after `firstPart` at a line's end stands for the ending of a later
 * compound, as in "two- or three-day".
 */
export function isSuspendedHyphen(firstPart: string, nextLine: string): boolean {
  const conjunction = LEADING_CONJUNCTION.exec(nextLine.toLowerCase())?.[0];
  if (conjunction === undefined) return false;
  return !WORD_WITH_CONJUNCTION_ENDING.test(firstPart.toLowerCase() + conjunction);
}
