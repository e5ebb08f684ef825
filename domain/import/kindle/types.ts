/** An inclusive range of Kindle locations. */
export interface LocationRange {
  first: number;
  last: number;
}

export interface ClippingMetadata {
  kind: "highlight" | "note" | "bookmark";
  page: string | null;
  /** Null for PDFs and in KOReader's files, which give only a page. */
  locations: LocationRange | null;
  createdAt: Date | null;
}

export interface BookIdentity {
  bookTitle: string | null;
  author: string | null;
}

/** One entry of a clippings file. */
export interface Clipping extends ClippingMetadata, BookIdentity {
  entryNumber: number;
  text: string;
}
