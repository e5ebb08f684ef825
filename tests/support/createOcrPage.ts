import type { OcrPage } from "@/domain/ocr/types";

const LINE_HEIGHT = 40;
const CHARACTER_WIDTH = 20;

/**
 * Lays out `printedText` as one column of line boxes. A line of digits becomes the footer, which
 * counts as the page number on a page of at least four lines.
 */
export function createOcrPage(printedText: string): OcrPage {
  const lines = printedText
    .split("\n")
    .filter((text) => text !== "")
    .map((text, index) => {
      const position = /^\d+$/.test(text)
        ? { left: 480, top: 1880 }
        : { left: 100, top: 400 + index * LINE_HEIGHT * 1.3 };
      return {
        text,
        frame: { ...position, width: text.length * CHARACTER_WIDTH, height: LINE_HEIGHT },
      };
    });
  return { imageWidth: 1200, imageHeight: 2000, blocks: [{ lines }] };
}
