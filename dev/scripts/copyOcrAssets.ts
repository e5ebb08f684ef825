import { copyFileSync, mkdirSync } from "node:fs";
import path from "node:path";

const OCR_ASSETS = [
  "tesseract.js/dist/worker.min.js",
  // The worker loads the one core that suits the browser's SIMD support.
  "tesseract.js-core/tesseract-core-lstm.wasm.js",
  "tesseract.js-core/tesseract-core-simd-lstm.wasm.js",
  "tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js",
  "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
  "@tesseract.js-data/jpn/4.0.0_best_int/jpn.traineddata.gz",
  "@tesseract.js-data/jpn_vert/4.0.0_best_int/jpn_vert.traineddata.gz",
];

/** Copies the files that tesseract.js would otherwise download from a CDN. */
export function copyOcrAssets(outputDirectory: string): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const asset of OCR_ASSETS) {
    copyFileSync(require.resolve(asset), path.join(outputDirectory, path.basename(asset)));
  }
}
