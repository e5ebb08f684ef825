import { listTags } from "@/database/queries/tags";
import type { Tag } from "@/database/types";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";

/** Every tag in the user's order. Empty until they have loaded. */
export function useTags(): Tag[] {
  return useLibraryQuery(["tags"], listTags).data ?? [];
}
