import { and, gt, sql } from "drizzle-orm";

import { isPageSource } from "@/database/queries/sources";
import { isOneOf } from "@/database/queries/sqlHelpers";
import { books, phrases, phraseTags, sources } from "@/database/schema";
import type { QueryHandle } from "@/database/types";

import type { RowCounts } from "./countContents";
import { ID_BATCH_SIZE, type BatchListener, type HandlePair } from "./transfer";

/** The backup's ids by how each row compares with the local one. Rows that tie are in no list. */
export interface RowComparison {
  /** Absent from the library. */
  addedIds: string[];
  /** Newer in the backup. */
  updatedIds: string[];
  /** Newer in the library. */
  keptIds: string[];
}

export type MergePlan = Record<"books" | "sources" | "phrases", RowComparison>;

interface RowVersion {
  rowId: number;
  id: string;
  updatedAt: number;
}

type VersionedTable = typeof books | typeof sources | typeof phrases;

/** Insertion order keeps a source's phrases together, which random ids would scatter. */
const rowId = sql<number>`rowid`;

async function compareRows(
  { local, backup }: HandlePair,
  table: VersionedTable,
  onBatch: BatchListener,
): Promise<RowComparison> {
  const comparison: RowComparison = { addedIds: [], updatedIds: [], keptIds: [] };
  const columns = { id: table.id, updatedAt: table.updatedAt };
  let lastRowId: number | undefined = 0;
  while (lastRowId !== undefined) {
    const backupRows: RowVersion[] = await backup
      .select({ ...columns, rowId })
      .from(table)
      .where(gt(rowId, lastRowId))
      .orderBy(rowId)
      .limit(ID_BATCH_SIZE);
    const ids = backupRows.map((row) => row.id);
    const localRows = await local.select(columns).from(table).where(isOneOf(table.id, ids));
    const localTimes = new Map(localRows.map((row) => [row.id, row.updatedAt]));

    for (const { id, updatedAt } of backupRows) {
      const localTime = localTimes.get(id);
      if (localTime === undefined) comparison.addedIds.push(id);
      else if (updatedAt > localTime) comparison.updatedIds.push(id);
      else if (updatedAt < localTime) comparison.keptIds.push(id);
    }
    lastRowId = backupRows[ID_BATCH_SIZE - 1]?.rowId;
    await onBatch(ids.length);
  }
  return comparison;
}

export async function planMerge(handles: HandlePair, onBatch: BatchListener): Promise<MergePlan> {
  return {
    books: await compareRows(handles, books, onBatch),
    sources: await compareRows(handles, sources, onBatch),
    phrases: await compareRows(handles, phrases, onBatch),
  };
}

/** An imported source is not counted: the user knows it only as its phrase. */
export async function countPlannedRows(
  backup: QueryHandle,
  plan: MergePlan,
  listName: keyof RowComparison,
): Promise<RowCounts> {
  const isPlanned = isOneOf(sources.id, plan.sources[listName]);
  return {
    phraseCount: plan.phrases[listName].length,
    pageCount: await backup.$count(sources, and(isPlanned, isPageSource)),
    bookCount: plan.books[listName].length,
  };
}

/** The total of the row counts that `mergeRows` and `mergeTags` pass to their `onBatch`. */
export async function countRowsToMerge(backup: QueryHandle, plan: MergePlan): Promise<number> {
  return [plan.books, plan.sources, plan.phrases].reduce(
    (rowCount, { addedIds, updatedIds }) => rowCount + addedIds.length + updatedIds.length,
    await backup.$count(phraseTags),
  );
}

/** The images of the local books and sources that `plan` overwrites. */
export async function listUpdatedFileNames(local: QueryHandle, plan: MergePlan): Promise<string[]> {
  const bookRows = await local
    .select({ fileNames: books.thumbnailPath })
    .from(books)
    .where(isOneOf(books.id, plan.books.updatedIds));
  const sourceRows = await local
    .select({ fileNames: sources.imagePaths })
    .from(sources)
    .where(isOneOf(sources.id, plan.sources.updatedIds));
  return [...bookRows, ...sourceRows].flatMap((row) => row.fileNames ?? []);
}
