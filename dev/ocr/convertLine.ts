import type { Line } from "tesseract.js";

import type { OcrLine } from "@/domain/ocr/types";

type TesseractLine = Pick<Line, "text" | "bbox" | "baseline">;

const JAPANESE_CHARACTER = "[\\p{scx=Han}\\p{scx=Hiragana}\\p{scx=Katakana}]";
/** Tesseract separates Japanese words with spaces. ML Kit does not. */
const JAPANESE_SPACE_PATTERN = new RegExp(
  `(?<=${JAPANESE_CHARACTER}) +| +(?=${JAPANESE_CHARACTER})`,
  "gu",
);

/** Tesseract has no corner points, so a horizontal line's box is sheared along its baseline. */
function getCornerPoints({ bbox, baseline }: TesseractLine): OcrLine["cornerPoints"] {
  const rightDrop = Math.max(baseline.y1 - baseline.y0, 0);
  const leftDrop = Math.max(baseline.y0 - baseline.y1, 0);
  return [
    { x: bbox.x0, y: bbox.y0 + leftDrop },
    { x: bbox.x1, y: bbox.y0 + rightDrop },
    { x: bbox.x1, y: bbox.y1 - leftDrop },
    { x: bbox.x0, y: bbox.y1 - rightDrop },
  ];
}

export function convertLine(line: TesseractLine): OcrLine {
  const { x0, y0, x1, y1 } = line.bbox;
  const frame = { left: x0, top: y0, width: x1 - x0, height: y1 - y0 };
  return {
    text: line.text.replace(JAPANESE_SPACE_PATTERN, "").trim(),
    frame,
    cornerPoints: frame.width > frame.height ? getCornerPoints(line) : undefined,
  };
}
