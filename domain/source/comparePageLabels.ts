import { parseRomanNumeral } from "@/domain/text/romanNumerals";

const SECTION_ORDER = { frontMatter: 0, numbered: 1, unnumbered: 2 };
/** In a typed label, a full stop or a space separates two numbers: "2.145" is book 2, line 145. */
const THOUSANDS_COMMA = /,(?=\d{3}\b)/g;

function parsePosition(pageLabel: string | null): { section: number; pageNumber: number } {
  const label = (pageLabel ?? "").normalize("NFKC").toLowerCase();
  const romanValue = parseRomanNumeral(/^[a-z]+/.exec(label)?.[0] ?? "");
  if (romanValue) return { section: SECTION_ORDER.frontMatter, pageNumber: romanValue };
  const digits = /\d+/.exec(label.replace(THOUSANDS_COMMA, ""))?.[0];
  if (digits) return { section: SECTION_ORDER.numbered, pageNumber: Number(digits) };
  return { section: SECTION_ORDER.unnumbered, pageNumber: 0 };
}

/** Reading order: roman numerals, then numbers, then labels without a number, which are equal. */
export function comparePageLabels(firstLabel: string | null, secondLabel: string | null): number {
  const first = parsePosition(firstLabel);
  const second = parsePosition(secondLabel);
  return first.section - second.section || first.pageNumber - second.pageNumber;
}
