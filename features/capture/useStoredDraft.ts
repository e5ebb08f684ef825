import type { UseQueryResult } from "@tanstack/react-query";

import { getDraft } from "@/database/queries/drafts";
import type { Draft } from "@/domain/source/types";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";

export function useStoredDraft(): UseQueryResult<Draft | null> {
  return useLibraryQuery(["draft"], getDraft);
}
