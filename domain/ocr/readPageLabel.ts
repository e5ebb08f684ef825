import { formatLocationLabel } from "@/domain/source/formatLocationLabel";
import { parsePageNumber } from "@/domain/text/pageNumbers";
import { parseRomanNumeral } from "@/domain/text/romanNumerals";

import { isDeviceStatus } from "./isDeviceStatus";

const EBOOK_LOCATION = /(?:\b(?:Loc|LOC|Location)\.?|位置 ?(?:No\.?)?):? ?(\d[\d,]{0,8})/;
/** "Page 83", "p. 83", "83 of 312", "83/312" or "83ページ", with any reading progress after it. */
const EXPLICIT_PAGE =
  /^(?:page |p\. ?|(?=\d+ ?(?:of|\/|ページ|頁)))(\d{1,4})(?:of|ページ|頁|[\d /%•・])*$/i;
/** One token with optional ornaments: "83", "- 83 -", "[xii]". */
const ORNAMENTED_TOKEN = /^[-–—―ー~·•・|[( ]*(\w+)[-–—―ー~·•・|\]) ]*$/;
/** A number after one of these words belongs to the title. */
const SECTION_NUMBER =
  /\b(chapter|chap|part|book|volume|vol|section|canto|act|scene|sonnet|psalm|figure|fig|table)\.? \w+/gi;

/** Returns the label of a line that holds only a page number or an e-book position. */
export function parseStandaloneLabel(text: string): string | null {
  const normalizedText = text.normalize("NFKC");
  const location = EBOOK_LOCATION.exec(normalizedText)?.[1];
  if (location) return formatLocationLabel(Number(location.replaceAll(",", "")));
  const token = (EXPLICIT_PAGE.exec(normalizedText) ?? ORNAMENTED_TOKEN.exec(normalizedText))?.[1];
  return token && (isArabicPageNumber(token) || isRomanPageNumber(token)) ? token : null;
}

/** Returns the page number at either end of a running head, such as "42 Winter Tides". */
export function parseEmbeddedLabel(text: string): string | null {
  if (isDeviceStatus(text) || parseStandaloneLabel(text)) return null;
  const tokens = text
    .normalize("NFKC")
    .replace(SECTION_NUMBER, "$1")
    .split(/[\s|]+/)
    .filter(Boolean);
  const endTokens = [...tokens.slice(-1), ...tokens.slice(0, 1)];
  // A single capital is more often a word or part of a name: "I Remember", "Henry V".
  const romanToken = endTokens.find((token) => isRomanPageNumber(token) && !/^[A-Z]$/.test(token));
  return endTokens.find(isArabicPageNumber) ?? romanToken ?? null;
}

/** Returns the page label that the header and footer lines show: "83", "12-13" or "Loc 2851". */
export function readPageLabel(marginTexts: readonly string[]): string | null {
  const labels = [
    ...marginTexts.map(parseStandaloneLabel),
    ...marginTexts.map(parseEmbeddedLabel),
  ].filter((label) => label !== null);
  for (const label of labels) {
    const facingLabel = labels.find(
      (other) => parsePageNumber(other) === parsePageNumber(label) + 1,
    );
    if (facingLabel) return `${label}-${facingLabel}`;
  }
  // A speck is often misread as "i" or "l", so a label with digits takes priority.
  return labels.find((label) => /\d/.test(label)) ?? labels[0] ?? null;
}

function isArabicPageNumber(token: string): boolean {
  return /^\d{1,4}$/.test(token) && Number(token) > 0;
}

function isRomanPageNumber(token: string): boolean {
  return /^([a-z]+|[A-Z]+)$/.test(token) && parseRomanNumeral(token) !== null;
}
