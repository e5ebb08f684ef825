import { Mutex } from "async-mutex";
import { createWorker, OEM, PSM, type Page, type Worker } from "tesseract.js";

import type { OcrPage } from "@/domain/ocr/types";
import type { TextRecognizer } from "@/services/types";

import { convertLine } from "./convertLine";
import { cropDensestRegion, normalizeLighting } from "./preprocessImage";

const LANGUAGES = ["eng", "jpn", "jpn_vert"];
/** A language that reaches this confidence (0 to 100) is chosen without trying the others. */
const DECISIVE_CONFIDENCE = 80;

const WORKER_OPTIONS = {
  workerPath: "/ocr/worker.min.js",
  corePath: "/ocr",
  langPath: "/ocr",
  cacheMethod: "none",
  // The failed job's promise rejects; without a handler, tesseract.js also throws it uncaught.
  errorHandler: console.warn,
};
/** Keeps Tesseract's diagnostics out of the browser console. */
const ENGINE_CONFIG = "debug_file /dev/null";

async function runTesseract(
  worker: Worker,
  language: string,
  image: HTMLCanvasElement,
): Promise<Page> {
  await worker.reinitialize(language);
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
  const { data } = await worker.recognize(image, {}, { blocks: true });
  return data;
}

/** Compares the languages on a small region, because the wrong one is slow on a whole page. */
async function detectLanguage(worker: Worker, image: HTMLCanvasElement): Promise<string> {
  const region = cropDensestRegion(image);
  let best = { language: "eng", confidence: 0 };
  for (const language of LANGUAGES) {
    const { confidence } = await runTesseract(worker, language, region);
    if (confidence >= DECISIVE_CONFIDENCE) return language;
    if (confidence > best.confidence) best = { language, confidence };
  }
  return best.language;
}

async function recognizePage(worker: Worker, imageUri: string): Promise<OcrPage> {
  const image = await normalizeLighting(imageUri);
  const page = await runTesseract(worker, await detectLanguage(worker, image), image);
  const blocks = (page.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .map(({ lines }) => ({ lines: lines.map(convertLine).filter((line) => line.text !== "") }))
    .filter((block) => block.lines.length > 0);
  return { imageWidth: image.width, imageHeight: image.height, blocks };
}

/** Resolves once every language is in memory, so that recognition works offline from then on. */
export async function loadTextRecognizer(): Promise<TextRecognizer> {
  const worker = await createWorker(LANGUAGES, OEM.LSTM_ONLY, WORKER_OPTIONS, ENGINE_CONFIG);
  const mutex = new Mutex();
  return { recognizeText: (imageUri) => mutex.runExclusive(() => recognizePage(worker, imageUri)) };
}
