function normalizeField(text: string): string {
  return text.normalize("NFKC").toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, " ").trim();
}

/** "Marsh, Ida" and "Ida Marsh" are one author, and so are "森 葉子" and "森葉子". */
function normalizeAuthor(author: string): string {
  return normalizeField(author)
    .replace(/^([^,]+),([^,]+)$/, "$2$1")
    .replace(/[\s.]/g, "");
}

/** Two books with equal keys are the same book, however each was typed or imported. */
export function getBookMatchKey(book: { title: string; author: string | null }): string {
  return `${normalizeField(book.title)}\n${normalizeAuthor(book.author ?? "")}`;
}
