import type { OcrPage } from "@/domain/ocr/types";

export const SOURCE_KINDS = ["camera", "photo", "typed", "imported"] as const;

export const OCR_STATUSES = ["none", "pending", "done", "failed", "empty"] as const;
export type OcrStatus = (typeof OCR_STATUSES)[number];

/** One captured image of a draft. `ocrPage` is null until recognition succeeds. */
export interface DraftPage {
  imagePath: string;
  ocrStatus: OcrStatus;
  ocrPage: OcrPage | null;
}
