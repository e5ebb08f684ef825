import { buildReport } from "./ocrEvaluation/buildReport";
import { readEvaluationPages } from "./ocrEvaluation/readEvaluationPages";

const LEGEND = `CER is the mean character error rate of layout, not of character recognition.
Baselines: "raw" keeps the recogniser's lines; "joined" joins the lines of each block.`;

try {
  const directory = process.argv[2];
  if (!directory) throw new Error("Usage: npm run evaluate:ocr -- <directory>");
  console.table(buildReport(readEvaluationPages(directory)));
  console.log(LEGEND);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
