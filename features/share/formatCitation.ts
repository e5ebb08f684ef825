import type { TFunction } from "i18next";

import { formatPageLabel } from "@/i18n/formatters";

interface CitedPhrase {
  text: string;
  pageLabel: string | null;
  book: { title: string; author: string | null } | null;
}

const FULLY_QUOTED_TEXT = /^(“[^“”]*”|"[^"]*"|「[^「」]*」)$/;

/** The phrase in quotation marks, then a line with its author, title and page where known. */
export function formatCitation(t: TFunction, { text, pageLabel, book }: CitedPhrase): string {
  const quotation = FULLY_QUOTED_TEXT.test(text) ? text : t("phrases.citation.quotation", { text });
  if (!book) return quotation;

  const title = t("phrases.citation.title", { title: book.title });
  const reference = [book.author, title, formatPageLabel(t, pageLabel)]
    .filter(Boolean)
    .join(t("phrases.citation.separator"));
  return `${quotation}\n— ${reference}`;
}
