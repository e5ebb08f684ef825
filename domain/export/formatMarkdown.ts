import { escapeMarkdown, escapeMarkdownLine } from "./escapeMarkdown";
import type { ExportedBook, ExportedPhrase } from "./types";

/** The document's own words, in the user's language. */
export interface MarkdownLabels {
  noBook: string;
  note: string;
  tags: string;
  formatPageLabel: (pageLabel: string) => string;
}

/** Formats a heading per book and a block quote per phrase. Yields one chunk per book. */
export function* formatMarkdown(
  books: readonly ExportedBook[],
  labels: MarkdownLabels,
): Generator<string> {
  for (const [index, book] of books.entries()) {
    yield `${index > 0 ? "\n" : ""}${formatBook(book, labels)}\n`;
  }
}

function formatBook(book: ExportedBook, labels: MarkdownLabels): string {
  return joinBlocks([
    `# ${escapeMarkdownLine(book.title ?? labels.noBook)}`,
    book.author && escapeMarkdownLine(book.author),
    book.comment && escapeMarkdown(book.comment),
    book.phrases.map((phrase) => formatPhrase(phrase, labels)).join("\n\n---\n\n"),
  ]);
}

function formatPhrase(phrase: ExportedPhrase, labels: MarkdownLabels): string {
  const tagList = phrase.tagNames.join(", ");
  const quoteLines = escapeMarkdown(phrase.text).split("\n");
  return joinBlocks([
    quoteLines.map((line) => (line ? `> ${line}` : ">")).join("\n"),
    phrase.pageLabel && escapeMarkdownLine(labels.formatPageLabel(phrase.pageLabel)),
    phrase.note && `**${labels.note}:** ${escapeMarkdown(phrase.note)}`,
    tagList && `**${labels.tags}:** ${escapeMarkdownLine(tagList)}`,
  ]);
}

function joinBlocks(blocks: readonly (string | null)[]): string {
  return blocks.filter(Boolean).join("\n\n");
}
