import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { loadAsync } from "expo-font";

import { createCanvasContext, encodeJpeg } from "./canvas";

export interface PageContent {
  runningHead: string;
  pageLabel: string;
  /** Paragraphs separated by "\n". A page holds about 650 Latin or 300 Japanese characters. */
  text: string;
}

export const DESK_COLOR = "#43342A";

const FONT_FAMILY = "SamplePage, 'Noto Serif CJK JP', 'Hiragino Mincho ProN', 'Yu Mincho', serif";
const PHOTO = { width: 1200, height: 1600 };
const PAPER = { left: 70, top: 70, width: 1060, height: 1460 };
const HEADER_BASELINE = 180;
/** The running head is this close because Tesseract discards an isolated number as noise. */
const PAGE_LABEL_WIDTH = 76;
const BODY = { left: 190, top: 330, width: 830, fontSize: 40, lineHeight: 64 };
/** A Latin word with its trailing space, or one other character with its closing punctuation. */
const UNBREAKABLE_PATTERN = /[!-~‘’“”]+ ?|.[、。」]*/gu;

function drawPaper(context: CanvasRenderingContext2D): void {
  context.fillStyle = DESK_COLOR;
  context.fillRect(0, 0, PHOTO.width, PHOTO.height);

  const gutterGradient = context.createLinearGradient(PAPER.left, 0, PAPER.left + PAPER.width, 0);
  gutterGradient.addColorStop(0, "#D5C9B0");
  gutterGradient.addColorStop(0.09, "#F0E8D6");
  gutterGradient.addColorStop(1, "#F7F1E3");

  context.save();
  context.fillStyle = gutterGradient;
  context.shadowColor = "rgba(0, 0, 0, 0.3)";
  context.shadowBlur = 6;
  for (const sheetOffset of [12, 6, 0]) {
    const [width, height] = [PAPER.width + sheetOffset, PAPER.height + sheetOffset / 2];
    context.beginPath();
    context.roundRect(PAPER.left, PAPER.top, width, height, [2, 12, 12, 2]);
    context.fill();
  }
  context.restore();
}

function drawHeader(
  context: CanvasRenderingContext2D,
  runningHead: string,
  pageLabel: string,
): void {
  context.save();
  context.font = `30px ${FONT_FAMILY}`;
  context.textAlign = "right";
  context.fillText(pageLabel, BODY.left + BODY.width, HEADER_BASELINE);
  context.letterSpacing = "3px";
  context.fillText(
    runningHead.toUpperCase(),
    BODY.left + BODY.width - PAGE_LABEL_WIDTH,
    HEADER_BASELINE,
  );
  context.restore();
}

function wrapParagraph(context: CanvasRenderingContext2D, paragraph: string): string[] {
  const lines: string[] = [];
  let line = "";
  for (const token of paragraph.match(UNBREAKABLE_PATTERN) ?? []) {
    if (context.measureText((line + token).trimEnd()).width > BODY.width) {
      lines.push(line.trimEnd());
      line = "";
    }
    line += token;
  }
  return [...lines, line];
}

function drawJustifiedLine(context: CanvasRenderingContext2D, line: string, y: number): void {
  const spaceCount = line.split(" ").length - 1;
  const remainingWidth = BODY.width - context.measureText(line).width;
  context.wordSpacing = `${remainingWidth / Math.max(spaceCount, 1)}px`;
  context.fillText(line, BODY.left, y);
  context.wordSpacing = "0px";
}

function drawBody(context: CanvasRenderingContext2D, text: string): void {
  context.font = `${BODY.fontSize}px ${FONT_FAMILY}`;
  let y = BODY.top;
  // An em space indents every paragraph but the first.
  for (const paragraph of text.replaceAll("\n", "\n\u2003").split("\n")) {
    const lines = wrapParagraph(context, paragraph);
    for (const [index, line] of lines.entries()) {
      if (index < lines.length - 1) drawJustifiedLine(context, line, y);
      else context.fillText(line, BODY.left, y);
      y += BODY.lineHeight;
    }
  }
}

/** Draws a photo of a book page on a desk and returns its JPEG data URI. */
export async function drawPage({ runningHead, pageLabel, text }: PageContent): Promise<string> {
  await loadAsync({ SamplePage: Literata_400Regular });
  const context = createCanvasContext(PHOTO.width, PHOTO.height);
  drawPaper(context);

  context.fillStyle = "#2A241C";
  drawHeader(context, runningHead, pageLabel);
  drawBody(context, text);
  return encodeJpeg(context);
}
