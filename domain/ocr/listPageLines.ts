import { groupRows } from "./groupRows";
import { listBlockTexts } from "./listBlockTexts";
import { measureLayout } from "./measureLayout";
import { removeFacingPage } from "./removeFacingPage";
import { separateMargins } from "./separateMargins";
import { splitColumns } from "./splitColumns";
import { sortByCenterY } from "./lineGeometry";
import type { OcrPage } from "./types";

/** Returns every recognised line in reading order, with fragments of the facing page last. */
export function listPageLines(page: OcrPage): string {
  const layout = measureLayout(page);
  if (!layout) return listBlockTexts(page).flat().join("\n");

  const mainPage = removeFacingPage(layout);
  const fragments = sortByCenterY(layout.lines.filter((line) => !mainPage.lines.includes(line)));
  const { header, body, footer } = separateMargins(mainPage);
  const bodyLines = splitColumns(body).flatMap((column) =>
    groupRows(column, layout.lineSize).flat(),
  );
  return [...header, ...bodyLines, ...footer, ...fragments].map((line) => line.text).join("\n");
}
