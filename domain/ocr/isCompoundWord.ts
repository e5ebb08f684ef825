import { containsWholeWords } from "@/domain/text/containsWholeWords";

/** Endings that never follow a compound's hyphen: "self-ish", "ill-ness". */
const SUFFIX = /^(ings?|ed|er|ers|est|ish\w*|ness|less\w*|ly|ful\w*|ments?|tions?|able)$/;
const COMPOUND_FIRST_PART =
  /^(self|well|ill|half|quasi|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)$/;
const COMPOUND_LAST_PART =
  /^(shaped|looking|eyed|haired|faced|fashioned|natured|tempered|humou?red|minded|colou?red|based|known|called|class|century)$/;
/** A lower-case gerund, as in "dressing-table". Names such as "Washing-ton" are one word. */
const GERUND = /^[a-z]*[aeiouy][a-z]*ing$/;
const FRACTION = /^(one|two|three|four|five)-(half|(third|quarter|fourth|fifth)s?)$/;
/** Prefixes that form one word with a COMPOUND_LAST_PART: "overlooking", "unknown". */
const PREFIX = /^(un|re|de|dis|mis|pre|sur|ef|out|over|under|sub)$/;
/** A hyphen separates a prefix from a repeat of its vowel: "co-op", "re-enter". */
const REPEATED_VOWEL = /^(co-o|(de|re|pre)-e|(anti|semi)-i)/;
/** The inner words of phrases such as "mother-in-law" and "out-of-date". */
const LINK_BEFORE_BREAK = /-(in|of|to|and|the|a|by|year)$/;
const LINK_AFTER_BREAK = /^(in|of|to|and|the|by|year|[a-z])-/;
/** A plural or a possessive shows the spelling as well as the word itself does. */
const NOUN_ENDINGS = ["", "s", "'s", "’s"];

/**
 * Returns true if the hyphen between `firstPart` and `lastPart` at a line's end is the author's.
 * A spelling found elsewhere in `contextText` decides; otherwise common English compounds do.
 */
export function isCompoundWord(firstPart: string, lastPart: string, contextText: string): boolean {
  if (/\d$/.test(firstPart) || /^\d/.test(lastPart)) return true;
  if (/\p{Ll}$/u.test(firstPart) && /^\p{Lu}/u.test(lastPart)) return true;

  const first = firstPart.toLowerCase();
  const last = lastPart.toLowerCase();
  const hyphenatedWord = `${first}-${last}`;
  const context = contextText.toLowerCase();
  if (containsWordForm(context, first + last)) return false;
  if (containsWordForm(context, hyphenatedWord)) return true;
  if (REPEATED_VOWEL.test(hyphenatedWord)) return true;
  if (LINK_BEFORE_BREAK.test(first) || LINK_AFTER_BREAK.test(last)) return true;
  if (PREFIX.test(first) || SUFFIX.test(last)) return false;
  return (
    COMPOUND_FIRST_PART.test(first) ||
    COMPOUND_LAST_PART.test(last) ||
    GERUND.test(firstPart) ||
    FRACTION.test(hyphenatedWord)
  );
}

function containsWordForm(text: string, word: string): boolean {
  return NOUN_ENDINGS.some((ending) => containsWholeWords(text, word + ending));
}
