import { MAX_LENGTH } from "@/domain/limits";
import { comparePageLabels } from "@/domain/source/comparePageLabels";
import { PAGE_NUMBER, parsePageNumber } from "@/domain/text/pageNumbers";
import { formatRomanNumeral, parseRomanNumeral } from "@/domain/text/romanNumerals";

interface PageRange {
  /** Text before the numbers, such as "Loc " or "p. ". */
  prefix: string;
  firstPage: string;
  lastPage: string;
  /** Text after the numbers, such as "ページ". */
  suffix: string;
}

const PAGE_RANGE = new RegExp(
  String.raw`^(\D*?)${PAGE_NUMBER}(?: ?[-–—~〜] ?${PAGE_NUMBER})?(\D*)$`,
  "i",
);
/** An e-book location advances by an unknown amount on each page. */
const LOCATION_PREFIX = /loc|位置/i;
/** Allows for skipped plates and blank pages, but not for a misread tens digit: 94 after 83. */
const MAX_PAGE_ADVANCE = 10;
/** A location is about 150 bytes, so this is several screens of text. */
const MAX_LOCATION_ADVANCE = 100;

/**
 * Returns the label of a source after a page is appended: "83" and "84" give "83-84".
 * A null `nextLabel` means the following page. `currentLabel` is returned unchanged if it is
 * free text, or if the result would exceed MAX_LENGTH.pageLabel.
 */
export function extendPageLabel(currentLabel: string, nextLabel: string | null): string {
  const label = currentLabel.trim() === "" ? nextLabel : formatRange(currentLabel, nextLabel);
  return label !== null && label.length <= MAX_LENGTH.pageLabel ? label : currentLabel;
}

function formatRange(currentLabel: string, nextLabel: string | null): string | null {
  const current = parsePageRange(currentLabel);
  if (!current) return null;
  const lastPage = chooseLastPage(current, parsePageRange(nextLabel ?? ""));
  if (lastPage === null || lastPage === current.lastPage) return null;
  return `${current.prefix}${current.firstPage}-${lastPage}${current.suffix}`;
}

/** A passage runs a short way forward in one numbering, so any other `next` is misread. */
function canFollow(current: PageRange, next: PageRange): boolean {
  const isLocation = LOCATION_PREFIX.test(current.prefix);
  if (isLocation !== LOCATION_PREFIX.test(next.prefix)) return false;
  if (comparePageLabels(current.lastPage, next.lastPage) > 0) return false;
  const advance = parsePageNumber(next.lastPage) - parsePageNumber(current.lastPage);
  return advance <= (isLocation ? MAX_LOCATION_ADVANCE : MAX_PAGE_ADVANCE);
}

function chooseLastPage(current: PageRange, next: PageRange | null): string | null {
  if (next && canFollow(current, next)) return next.lastPage;
  const isCountable = !LOCATION_PREFIX.test(current.prefix) && !current.suffix.includes("%");
  return isCountable ? incrementPageNumber(current.lastPage) : null;
}

function parsePageRange(label: string): PageRange | null {
  const match = PAGE_RANGE.exec(label.normalize("NFKC").trim());
  if (!match) return null;
  const [, prefix = "", firstPage = "", lastPage = firstPage, suffix = ""] = match;
  return { prefix, firstPage, lastPage, suffix };
}

function incrementPageNumber(pageNumber: string): string | null {
  if (/^\d+$/.test(pageNumber)) return String(Number(pageNumber) + 1);
  const value = parseRomanNumeral(pageNumber);
  const numeral = value === null ? null : formatRomanNumeral(value + 1);
  return numeral !== null && /[A-Z]/.test(pageNumber) ? numeral.toUpperCase() : numeral;
}
