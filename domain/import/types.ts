export interface Highlight {
  /** The 1-based position among the file's entries. A CSV header and blank rows do not count. */
  entryNumber: number;
  text: string;
  bookTitle: string | null;
  author: string | null;
  note: string | null;
  pageLabel: string | null;
  tagNames: string[];
  createdAt: Date | null;
}

export type SkipReason =
  | "bookmark"
  | "emptyText"
  | "clippingLimit"
  | "superseded"
  | "earlierVersionKept"
  | "noteWithoutHighlight"
  | "unrecognizedEntry"
  | "missingHighlightColumn"
  | "unbalancedQuotes"
  | "extraCells"
  | "textTooLong"
  | "bookTitleTooLong"
  | "noteTooLong";

/** Why an entry is not imported as written, with enough of it for the user to recognise. */
export interface EntryReport<Reason> {
  entryNumber: number;
  reason: Reason;
  bookTitle: string | null;
  text: string;
}

export type SkippedEntry = EntryReport<SkipReason>;

export interface HighlightParseResult {
  highlights: Highlight[];
  skippedEntries: SkippedEntry[];
  /** The highlights that `skippedEntries` reports as superseded. Only a clippings file has them. */
  earlierVersions?: Highlight[];
}
