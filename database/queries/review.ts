import { not } from "drizzle-orm";

import { phrases } from "@/database/schema";
import type { QueryHandle } from "@/database/types";

import { isOneOf } from "./sqlHelpers";

/** Phrases never reviewed come first. Ties go by the random id, which mixes the books. */
export async function listLeastRecentlyReviewedIds(
  handle: QueryHandle,
  maxCount: number,
  excludedIds: readonly string[],
): Promise<string[]> {
  const rows = await handle
    .select({ id: phrases.id })
    .from(phrases)
    .where(not(isOneOf(phrases.id, excludedIds)))
    .orderBy(phrases.lastReviewedAt, phrases.id)
    .limit(maxCount);
  return rows.map((row) => row.id);
}
