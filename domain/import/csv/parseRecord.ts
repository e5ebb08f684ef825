import type { NumericDateOrder } from "@/domain/import/parseCalendarDate";
import { parseDateTime } from "@/domain/import/parseDateTime";
import { removeThousandsSeparators } from "@/domain/import/removeThousandsSeparators";
import type { Highlight } from "@/domain/import/types";
import { formatLocationLabel } from "@/domain/source/formatLocationLabel";

import { parseTagsCell, unescapeCell } from "./cellEncoding";
import type { CsvField, CsvHeader } from "./findHeader";

/** The non-blank values of one row. */
type CsvRecord = Partial<Record<CsvField, string>>;

export function createRecord(cells: readonly string[], header: CsvHeader): CsvRecord {
  const record: CsvRecord = {};
  header.fields.forEach((field, columnIndex) => {
    const value = cells[columnIndex]?.trim();
    if (field && value) record[field] ??= unescapeCell(value).trim();
  });
  return record;
}

export function parseRecord(
  record: CsvRecord,
  entryNumber: number,
  dateOrder: NumericDateOrder | null,
): Highlight {
  return {
    entryNumber,
    text: record.text ?? "",
    bookTitle: record.bookTitle ?? null,
    author: record.author ?? null,
    note: record.note ?? null,
    pageLabel: record.page ?? parseLocation(record),
    tagNames: record.tags ? parseTagsCell(record.tags) : [],
    createdAt: record.date ? parseDateTime(record.date, dateOrder) : null,
  };
}

/** Readwise's other location types (order, offset, time_offset) are not positions in a book. */
function parseLocation({ location, locationType = "location" }: CsvRecord): string | null {
  const type = locationType.toLowerCase();
  if (!location || (type !== "page" && type !== "location")) return null;

  const position = Number(removeThousandsSeparators(location.normalize("NFKC")));
  if (!Number.isInteger(position)) return location;
  // Readwise writes 0 when a highlight has no location.
  if (position <= 0) return null;
  return type === "page" ? String(position) : formatLocationLabel(position);
}
