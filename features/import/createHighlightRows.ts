import type { NewPhrase } from "@/database/queries/phrases";
import type { NewSource } from "@/database/queries/sources";
import { extractPrefix } from "@/domain/import/extractPrefix";
import type { Highlight } from "@/domain/import/types";
import { normalizeTagName } from "@/domain/tag/normalizeTagName";

export interface LinkedHighlight extends Highlight {
  bookId: string | null;
}

export interface RowContext {
  generateId: () => string;
  importedAt: number;
}

interface HighlightRows {
  source: NewSource;
  phrase: NewPhrase;
  phraseTags: { phraseId: string; tagId: string }[];
}

/** The source holds the whole highlight, and the phrase as much of it as a phrase may. */
export function createHighlightRows(
  { text, bookId, pageLabel, note, tagNames, createdAt }: LinkedHighlight,
  tagIdsByName: ReadonlyMap<string, string>,
  { generateId, importedAt }: RowContext,
): HighlightRows {
  const sourceId = generateId();
  const phraseId = generateId();
  const phraseText = extractPrefix(text);
  const timestamps = { createdAt: createdAt?.getTime() ?? importedAt, updatedAt: importedAt };
  const tagIds = new Set(
    tagNames.flatMap((name) => tagIdsByName.get(normalizeTagName(name)) ?? []),
  );

  return {
    source: {
      id: sourceId,
      bookId,
      kind: "imported",
      ocrStatus: "none",
      imagePaths: [],
      pageLabel,
      text,
      ...timestamps,
    },
    phrase: {
      id: phraseId,
      sourceId,
      text: phraseText,
      anchorText: phraseText,
      start: 0,
      end: phraseText.length,
      rangeValid: true,
      note,
      ...timestamps,
    },
    phraseTags: [...tagIds].map((tagId) => ({ phraseId, tagId })),
  };
}
