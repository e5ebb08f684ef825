import { getOverlap, getWidth, getYAt } from "./lineGeometry";
import { getFraction } from "./statistics";
import type { LayoutLine, PageLayout } from "./types";
import { containsJapanese } from "./typography";

/** Line sizes between the centres of furigana and its base. Body lines lie further apart. */
const MIN_BASE_DISTANCE = 0.25;
const MAX_BASE_DISTANCE = 1.15;
const MIN_OVERLAP_FRACTION = 0.5;
const MIN_KANA_FRACTION = 0.6;
/** Thickness relative to the base line. Misread furigana is not kana, so it must be thinner. */
const MAX_KANA_THICKNESS_RATIO = 0.82;
const MAX_MISREAD_THICKNESS_RATIO = 0.62;

/** Removes thin lines that run directly above (in vertical text, right of) a Japanese line. */
export function removeFurigana(layout: PageLayout): PageLayout {
  const baseLines = layout.lines.filter(
    (line) => !line.isPerpendicular && containsJapanese(line.text),
  );
  const lines = layout.lines.filter(
    (line) => !baseLines.some((base) => isFuriganaOf(line, base, layout.lineSize)),
  );
  return { ...layout, lines };
}

function isFuriganaOf(line: LayoutLine, base: LayoutLine, lineSize: number): boolean {
  const thicknessRatio = line.thickness / base.thickness;
  if (thicknessRatio > MAX_KANA_THICKNESS_RATIO) return false;
  const distance = (getYAt(base, line.left) - line.centerY) / lineSize;
  if (distance < MIN_BASE_DISTANCE || distance > MAX_BASE_DISTANCE) return false;
  if (getOverlap(line, base) < getWidth(line) * MIN_OVERLAP_FRACTION) return false;
  if (line.text.endsWith("。")) return false;
  const kanaFraction = getFraction([...line.text], (character) => /[ぁ-ヿ ]/.test(character));
  return kanaFraction >= MIN_KANA_FRACTION || thicknessRatio <= MAX_MISREAD_THICKNESS_RATIO;
}
