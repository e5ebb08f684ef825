import type { EntryReport, Highlight, SkippedEntry } from "@/domain/import/types";

export interface ExistingBook {
  id: string;
  title: string;
  author: string | null;
  thumbnailPath: string | null;
}

export interface ExistingPhrase {
  bookId: string | null;
  text: string;
  anchorText: string;
  pageLabel: string | null;
  createdAt: number;
}

export interface LibraryContents {
  books: readonly ExistingBook[];
  phrases: readonly ExistingPhrase[];
  tagNames: readonly string[];
}

/** A book that receives highlights. `id` is null when the import has to create it. */
export interface TargetBook extends Omit<ExistingBook, "id"> {
  id: string | null;
}

export interface PlannedBook {
  /** Null for highlights that name no book. */
  book: TargetBook | null;
  highlights: Highlight[];
}

/** A change that makes an entry fit the length limits. */
export type AdjustmentReason =
  "phraseShortened" | "authorOmitted" | "pageLabelOmitted" | "tagOmitted";

/** What an import will do. The preview shows it and `importHighlights` carries it out. */
export interface ImportPlan {
  books: PlannedBook[];
  newTagNames: string[];
  bookCount: number;
  phraseCount: number;
  duplicateCount: number;
  undatedCount: number;
  adjustedEntries: EntryReport<AdjustmentReason>[];
  skippedEntries: SkippedEntry[];
}
