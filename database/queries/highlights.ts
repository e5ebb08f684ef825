import { eq } from "drizzle-orm";

import { phrases, sources } from "@/database/schema";
import type { QueryHandle } from "@/database/types";
import type { ExistingPhrase } from "@/domain/import/plan/types";

/** Every phrase, with the fields that duplicate detection compares. */
export function listExistingPhrases(handle: QueryHandle): Promise<ExistingPhrase[]> {
  return handle
    .select({
      bookId: sources.bookId,
      text: phrases.text,
      anchorText: phrases.anchorText,
      pageLabel: sources.pageLabel,
      createdAt: phrases.createdAt,
    })
    .from(phrases)
    .innerJoin(sources, eq(sources.id, phrases.sourceId));
}

/** The phrases of one book or of the library: oldest source first, then in text order. */
export async function listPhraseIdsForExport(
  handle: QueryHandle,
  bookId: string | undefined,
): Promise<string[]> {
  const rows = await handle
    .select({ id: phrases.id })
    .from(phrases)
    .innerJoin(sources, eq(sources.id, phrases.sourceId))
    .where(bookId === undefined ? undefined : eq(sources.bookId, bookId))
    .orderBy(sources.createdAt, sources.id, phrases.start);
  return rows.map((row) => row.id);
}
