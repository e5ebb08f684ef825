import type { Language } from "@/domain/settings/types";

/** Returns a comparator that orders titles as `language` does, with "Part 2" before "Part 10". */
export function createTitleComparator(language: Language): Intl.Collator["compare"] {
  const collator = new Intl.Collator(language, { numeric: true, sensitivity: "base" });
  return (firstTitle, secondTitle) => collator.compare(firstTitle, secondTitle);
}
