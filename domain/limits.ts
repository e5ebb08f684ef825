/** Maximum field lengths in UTF-16 code units. Forms, importers and the schema share them. */
export const MAX_LENGTH = {
  bookTitle: 300,
  author: 300,
  publisher: 300,
  sourceText: 50_000,
  pageLabel: 20,
  phraseText: 2_000,
  tagName: 30,
  comment: 10_000,
  note: 10_000,
} as const;
