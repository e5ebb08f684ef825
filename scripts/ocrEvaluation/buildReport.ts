import { assemblePageText } from "@/domain/ocr/assemblePageText";
import { listBlockTexts } from "@/domain/ocr/listBlockTexts";
import { getMedian, sumValues } from "@/domain/ocr/statistics";
import { containsJapanese } from "@/domain/ocr/typography";

import { measureErrorRate } from "./measureErrorRate";
import type { EvaluationPage } from "./readEvaluationPages";

interface PageScore {
  page: EvaluationPage;
  rawErrorRate: number;
  joinedErrorRate: number;
  errorRate: number;
  isLabelCorrect: boolean;
  durationMs: number;
}

type ReportRow = Record<string, number>;

const TIMING_RUN_COUNT = 9;

/** Returns one row for each category, then one for each origin, keyed by the row's name. */
export function buildReport(pages: readonly EvaluationPage[]): Record<string, ReportRow> {
  const scores = pages.map(scorePage);
  const report: Record<string, ReportRow> = {};
  for (const category of new Set(pages.map((page) => page.category))) {
    report[category] = summarizeScores(scores.filter(({ page }) => page.category === category));
  }
  for (const origin of new Set(pages.map((page) => page.origin))) {
    report[`all ${origin}`] = summarizeScores(scores.filter(({ page }) => page.origin === origin));
  }
  return report;
}

function scorePage(page: EvaluationPage): PageScore {
  const blocks = listBlockTexts(page);
  const joinedBlocks = blocks.map((lines) => lines.join(lines.some(containsJapanese) ? "" : " "));
  const { text, pageLabel } = assemblePageText(page);
  return {
    page,
    rawErrorRate: measureErrorRate(blocks.flat().join("\n"), page.expected.text),
    joinedErrorRate: measureErrorRate(joinedBlocks.join("\n"), page.expected.text),
    errorRate: measureErrorRate(text, page.expected.text),
    isLabelCorrect: pageLabel === page.expected.pageLabel,
    durationMs: getMedian(Array.from({ length: TIMING_RUN_COUNT }, () => timeAssembly(page))),
  };
}

function timeAssembly(page: EvaluationPage): number {
  const startTime = performance.now();
  assemblePageText(page);
  return performance.now() - startTime;
}

function summarizeScores(scores: PageScore[]): ReportRow {
  const getMeanPercentage = (getRate: (score: PageScore) => number): number =>
    Number(((100 * sumValues(scores.map(getRate))) / scores.length).toFixed(2));
  return {
    pages: scores.length,
    "raw CER %": getMeanPercentage((score) => score.rawErrorRate),
    "joined CER %": getMeanPercentage((score) => score.joinedErrorRate),
    "CER %": getMeanPercentage((score) => score.errorRate),
    "exact texts": scores.filter((score) => score.errorRate === 0).length,
    "correct labels": scores.filter((score) => score.isLabelCorrect).length,
    "max ms": Number(Math.max(...scores.map((score) => score.durationMs)).toFixed(1)),
  };
}
