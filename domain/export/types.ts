export const EXPORT_FORMATS = ["markdown", "csv"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportedPhrase {
  text: string;
  pageLabel: string | null;
  note: string | null;
  tagNames: string[];
  createdAt: Date;
}

/** The phrases of one book. `title` is null for the phrases that have no book. */
export interface ExportedBook {
  title: string | null;
  author: string | null;
  comment: string | null;
  phrases: ExportedPhrase[];
}
