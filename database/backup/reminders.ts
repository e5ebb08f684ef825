import { and, gt, lt, sql } from "drizzle-orm";

import { books, phrases, sources } from "@/database/schema";
import type { QueryHandle } from "@/database/types";

// The Phrases screen repeats these queries after every write, so none scans a large table.

export async function hasMinPhraseCount(handle: QueryHandle, minCount: number): Promise<boolean> {
  const rows = await handle.select({ id: phrases.id }).from(phrases).limit(minCount);
  return rows.length === minCount;
}

/** Whether a row's last edit was after `startTime` and before `endTime`. */
export async function hasEditBetween(
  handle: QueryHandle,
  startTime: number,
  endTime: number,
): Promise<boolean> {
  for (const table of [phrases, sources, books]) {
    const rows = await handle
      .select({ exists: sql`1` })
      .from(table)
      .where(and(gt(table.updatedAt, startTime), lt(table.updatedAt, endTime)))
      .limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}
