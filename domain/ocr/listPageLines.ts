import { groupRows } from "./groupRows";
import { sortByCenterY } from "./lineGeometry";
import { listBlockTexts } from "./listBlockTexts";
import { measureLayout } from "./measureLayout";
import { removeFacingPage } from "./removeFacingPage";
import { separateMargins } from "./separateMargins";
import { splitColumns } from "./splitColumns";
import { splitSpread } from "./splitSpread";
import type { LayoutLine, OcrPage, PageLayout } from "./types";

/** Returns every recognised line in reading order, with fragments of the facing page last. */
export function listPageLines(page: OcrPage): string {
  const layout = measureLayout(page);
  if (!layout) return listBlockTexts(page).flat().join("\n");

  const mainPage = removeFacingPage(layout);
  const fragments = sortByCenterY(layout.lines.filter((line) => !mainPage.lines.includes(line)));
  const lines = [...splitSpread(mainPage).flatMap(orderLines), ...fragments];
  return lines.map((line) => line.text).join("\n");
}

function orderLines(layout: PageLayout): LayoutLine[] {
  const { header, body, footer } = separateMargins(layout);
  const rows = splitColumns(body).flatMap((column) => groupRows(column, layout.lineSize));
  return [...header, ...rows.flat(), ...footer];
}
