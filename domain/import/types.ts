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
  | "noteWithoutHighlight"
  | "unrecognizedEntry"
  | "missingHighlightColumn"
  | "unbalancedQuotes"
  | "extraCells"
  | "textTooLong"
  | "bookTitleTooLong"
  | "noteTooLong";

export interface SkippedEntry {
  entryNumber: number;
  reason: SkipReason;
  /** With `text`, lets the user recognise the entry. */
  bookTitle: string | null;
  text: string;
}

export interface HighlightParseResult {
  highlights: Highlight[];
  skippedEntries: SkippedEntry[];
}
