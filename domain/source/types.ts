import type { OcrPage } from "@/domain/ocr/types";

export const DRAFT_KINDS = ["camera", "photo", "typed"] as const;
export type DraftKind = (typeof DRAFT_KINDS)[number];

export const SOURCE_KINDS = [...DRAFT_KINDS, "imported"] as const;

export const OCR_STATUSES = ["none", "pending", "done", "failed", "empty"] as const;
export type OcrStatus = (typeof OCR_STATUSES)[number];

export type CopyrightNotice = "firstSource" | "largeBook";

/** The fields of a source that the user edits, as typed. */
export interface SourceFields {
  bookId: string | null;
  text: string;
  pageLabel: string;
  comment: string;
}

/** One captured image of a draft. */
export interface DraftPage {
  imagePath: string;
  ocrStatus: OcrStatus;
  /** Null until recognition succeeds. */
  ocrPage: OcrPage | null;
  /** The draft's text when this page was added. A retake restores it, with the user's edits. */
  precedingText: string;
  precedingPageLabel: string;
}

/** A source that is not saved yet. `id` becomes the source's id. */
export interface Draft extends SourceFields {
  id: string;
  kind: DraftKind;
  pages: DraftPage[];
  keepsLineBreaks: boolean;
}
