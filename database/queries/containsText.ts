import { sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/** In UTF-8, the encoding of the database. */
const MIN_THREE_BYTE_CODE_POINT = 0x800;

/** In English prose, most frequent last. Every other character is rarer than these. */
const FREQUENT_CHARACTERS = [..."bpygfwmucldrhsnioate "];
/** The same for Japanese in UTF-8: the first byte of kanji, the first two of punctuation and kana. */
const FREQUENT_BYTES = [0xe9, 0xe8, 0xe7, 0xe4, 0xe6, 0xe5, 0x80, 0x82, 0x81, 0xe3];

// A shorter suffix occurs on most pages, so it would rule out few.
const MIN_SUFFIX_CHARACTER_COUNT = 4;
const MIN_SUFFIX_BYTE_COUNT = 2;

/** GLOB skips LIKE's case folding, which the normalised text does not need. */
function matchesGlob(column: SQLiteColumn, substring: string): SQL {
  const pattern = `*${substring.replace(/[*?[]/g, "[$&]")}*`;
  return sql`${column} glob ${pattern}`;
}

/** The index of the rarest of `units` that starts a suffix of at least `minLength`, or 0. */
function findRareStart<Unit>(units: Unit[], frequentUnits: Unit[], minLength: number): number {
  const startCount = Math.max(units.length - minLength + 1, 1);
  const frequencyRanks = units.slice(0, startCount).map((unit) => frequentUnits.indexOf(unit));
  return frequencyRanks.indexOf(Math.min(...new Set(frequencyRanks)));
}

/**
 * Whether `column` contains `searchText`.
 *
 * SQLite starts a comparison at every occurrence of the first character that it is searching for.
 * Searching first for a suffix with a rarer start therefore rules out most rows sooner.
 */
export function containsText(column: SQLiteColumn, searchText: string): SQL {
  const hasWholeText = matchesGlob(column, searchText);
  if (searchText.charCodeAt(0) >= MIN_THREE_BYTE_CODE_POINT) {
    // GLOB would decode every character, so this suffix is compared as bytes.
    const bytes = [...new TextEncoder().encode(searchText)];
    const start = findRareStart(bytes, FREQUENT_BYTES, MIN_SUFFIX_BYTE_COUNT);
    const suffix = sql`substr(cast(${searchText} as blob), ${start + 1})`;
    return sql`(instr(cast(${column} as blob), ${suffix}) and ${hasWholeText})`;
  }
  const characters = [...searchText];
  const start = findRareStart(characters, FREQUENT_CHARACTERS, MIN_SUFFIX_CHARACTER_COUNT);
  if (start === 0) return hasWholeText;
  return sql`(${matchesGlob(column, characters.slice(start).join(""))} and ${hasWholeText})`;
}
