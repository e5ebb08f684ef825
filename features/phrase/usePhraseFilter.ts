import { useDebounce } from "use-debounce";

import type { PhraseFilter } from "@/database/queries/searchPhrases";
import { useTags } from "@/features/tag/useTags";
import { usePhraseFilterStore } from "@/stores/phraseFilterStore";

/** Long enough to merge a burst of keystrokes, and too short to notice. */
const SEARCH_DEBOUNCE_MS = 60;

/** The filter that the Phrases tab searches with: debounced, and without deleted tags. */
export function usePhraseFilter(): PhraseFilter {
  const tags = useTags();
  const { query, includesSourceText, tagIds } = usePhraseFilterStore();
  const [debouncedQuery] = useDebounce(query, SEARCH_DEBOUNCE_MS);
  return {
    query: debouncedQuery,
    includesSourceText,
    tagIds: tagIds.filter((tagId) => tags.some((tag) => tag.id === tagId)),
  };
}
