import type { TextRange } from "@/domain/text/types";

import { normalizeSearchText } from "./normalizeSearchText";

/** A visible character with the marks, half-width voicing signs and jamo that compose with it. */
const CHARACTER_CLUSTER = /\S[\p{M}ﾞﾟ\u1160-\u11ff]*/gu;

const normalizedLengths = new Map<string, number>();

function getNormalizedLength(cluster: string): number {
  const length = normalizedLengths.get(cluster) ?? normalizeSearchText(cluster).length;
  normalizedLengths.set(cluster, length);
  return length;
}

/** For each code unit of `normalizedPrefix`, the range of `text` that produced it. */
function mapToOriginalRanges(text: string, normalizedPrefix: string): TextRange[] {
  const ranges: TextRange[] = [];
  for (const match of text.matchAll(CHARACTER_CLUSTER)) {
    if (ranges.length >= normalizedPrefix.length) break;
    const length = getNormalizedLength(match[0]);
    const isAfterSpace = length > 0 && normalizedPrefix[ranges.length] === " ";
    const endIndex = ranges.length + length + (isAfterSpace ? 1 : 0);
    const range = { start: match.index, end: match.index + match[0].length };
    while (ranges.length < endIndex) ranges.push(range);
  }
  return ranges;
}

/** The first `maxCount` ranges of `text` that search matches with `query`. */
export function findMatchRanges(text: string, query: string, maxCount = Infinity): TextRange[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === "") return [];
  const normalizedText = normalizeSearchText(text);

  const matchIndexes: number[] = [];
  let searchStart = 0;
  while (matchIndexes.length < maxCount) {
    const matchIndex = normalizedText.indexOf(normalizedQuery, searchStart);
    if (matchIndex === -1) break;
    matchIndexes.push(matchIndex);
    searchStart = matchIndex + normalizedQuery.length;
  }

  const originalRanges = mapToOriginalRanges(text, normalizedText.slice(0, searchStart));
  return matchIndexes.flatMap((matchIndex) => {
    const first = originalRanges[matchIndex];
    const last = originalRanges[matchIndex + normalizedQuery.length - 1];
    return first && last ? [{ start: first.start, end: last.end }] : [];
  });
}
