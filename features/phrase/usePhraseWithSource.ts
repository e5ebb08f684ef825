import type { UseQueryResult } from "@tanstack/react-query";

import { listPhraseItems, type PhraseItem } from "@/database/queries/phraseItems";
import { getSource } from "@/database/queries/sources";
import type { Source } from "@/database/types";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";

export function usePhraseWithSource(
  phraseId: string,
): UseQueryResult<{ phrase: PhraseItem; source: Source } | null> {
  return useLibraryQuery(["phraseWithSource", phraseId], async (handle) => {
    const [phrase] = await listPhraseItems(handle, [phraseId]);
    const source = phrase && (await getSource(handle, phrase.sourceId));
    return source ? { phrase, source } : null;
  });
}
