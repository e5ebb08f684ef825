import { parseDateTime } from "@/domain/import/parseDateTime";
import { removeThousandsSeparators } from "@/domain/import/removeThousandsSeparators";
import { PAGE_NUMBER } from "@/domain/text/pageNumbers";

import type { ClippingMetadata, LocationRange } from "./types";

// The sentence around these words changes with the firmware, and one file can mix languages, so
// each pattern holds one word in every device language instead of one sentence per language.
const BOOKMARK_WORD =
  /bookmark|lesezeichen|marcador|signet|segnalibro|bladwijzer|закладка|ブックマーク|书签|書籤/i;
const NOTE_WORD = /\b(note|nota|notiz|notitie)|заметка|メモ|笔记|筆記/i;
const PAGE_WORD = "page|seite|p[aá]gina|страниц[аеы]|ページ";
const LOCATION_WORD =
  "location|loc\\.|position|pos\\.|posición|emplacement|posizione|locatie|posição|мест[ео]|位置";

const RANGE_SEPARATOR = " ?(?:[-–]|t/m) ?";
const PAGE_RANGE = `${PAGE_NUMBER}(?:${RANGE_SEPARATOR}${PAGE_NUMBER})?`;
const PAGE_AFTER_WORD = new RegExp(`(?:${PAGE_WORD}) ?${PAGE_RANGE}`, "i");
const PAGE_BEFORE_WORD = new RegExp(`${PAGE_RANGE} ?(?:ページ|页|頁)`, "i");
const LOCATIONS = new RegExp(
  `(?:${LOCATION_WORD}) ?(?:No\\.|#)? ?(\\d{1,9})(?:${RANGE_SEPARATOR}(\\d{1,9}))?`,
  "i",
);

const MAX_METADATA_LINE_LENGTH = 300;

/** Whether the trimmed `line` has the form "- Your Highlight on page 8 | Added on …". */
export function isMetadataLine(line: string): boolean {
  return line.length <= MAX_METADATA_LINE_LENGTH && /^[-–—].*[\d|]/.test(line);
}

export function parseMetadataLine(metadataLine: string): ClippingMetadata {
  const line = metadataLine.normalize("NFKC").replace(/\s+/g, " ");
  const positionText = removeThousandsSeparators(line);
  return {
    kind: parseKind(line),
    page: parsePage(positionText),
    locations: parseLocations(positionText),
    createdAt: parseDateTime(line.slice(line.lastIndexOf("|") + 1)),
  };
}

/** An unknown kind, such as a clipped article, counts as a highlight so that its text is kept. */
function parseKind(line: string): ClippingMetadata["kind"] {
  if (BOOKMARK_WORD.test(line)) return "bookmark";
  return NOTE_WORD.test(line) ? "note" : "highlight";
}

function parsePage(line: string): string | null {
  const [, first, last = first] = PAGE_AFTER_WORD.exec(line) ?? PAGE_BEFORE_WORD.exec(line) ?? [];
  if (first === undefined) return null;
  return first === last ? first : `${first}-${last}`;
}

function parseLocations(line: string): LocationRange | null {
  const [, first, lastDigits = ""] = LOCATIONS.exec(line) ?? [];
  if (first === undefined) return null;
  // Early Kindles omit the leading digits that both ends share: "4536-37".
  const last = lastDigits.padStart(first.length, first);
  return { first: Number(first), last: Math.max(Number(first), Number(last)) };
}
