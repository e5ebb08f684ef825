import { sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/** In UTF-8, the encoding of the database. */
const MIN_THREE_BYTE_CODE_POINT = 0x800;
/** In English prose, most frequent last. Every other character is rarer than these. */
const FREQUENT_CHARACTERS = "bpygfwmucldrhsnioate ";
/** A shorter suffix occurs on most pages, so it would rule out few. */
const MIN_SUFFIX_LENGTH = 4;

/** GLOB skips LIKE's case folding, which the normalised text does not need. */
function matchesGlob(column: SQLiteColumn, substring: string): SQL {
  const pattern = `*${substring.replace(/[*?[]/g, "[$&]")}*`;
  return sql`${column} glob ${pattern}`;
}

/** The suffix of `searchText` whose first character is rarest. */
function findRareSuffix(searchText: string): string {
  const characters = [...searchText];
  const lastStartIndex = characters.length - MIN_SUFFIX_LENGTH;
  if (lastStartIndex <= 0) return searchText;
  const frequencyRanks = characters
    .slice(0, lastStartIndex + 1)
    .map((character) => FREQUENT_CHARACTERS.indexOf(character));
  return characters.slice(frequencyRanks.indexOf(Math.min(...frequencyRanks))).join("");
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
    // Most kana share their first two bytes, so this suffix starts at the third.
    const suffixBytes = sql`substr(cast(${searchText} as blob), 3)`;
    return sql`(instr(cast(${column} as blob), ${suffixBytes}) and ${hasWholeText})`;
  }
  const suffix = findRareSuffix(searchText);
  if (suffix === searchText) return hasWholeText;
  return sql`(${matchesGlob(column, suffix)} and ${hasWholeText})`;
}
