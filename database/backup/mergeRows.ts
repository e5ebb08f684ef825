import { and, isNull } from "drizzle-orm";

import { insertBooks, updateBook } from "@/database/queries/books";
import { insertPhrases, updatePhrases } from "@/database/queries/phrases";
import { insertSources, updateSource } from "@/database/queries/sources";
import { isOneOf } from "@/database/queries/sqlHelpers";
import { books, phrases, sources } from "@/database/schema";
import type { Book, Phrase, QueryHandle, Source } from "@/database/types";
import { reanchorPhrase } from "@/domain/phrase/reanchorPhrase";
import { splitIntoBatches } from "@/domain/splitIntoBatches";

import type { MergePlan, RowComparison } from "./planMerge";
import { ROW_BATCH_SIZE, type BatchListener, type HandlePair } from "./transfer";

interface TableMerger<Row> {
  readRows(ids: string[]): Promise<Row[]>;
  insertRows(rows: Row[]): Promise<void>;
  updateRow(row: Row): Promise<void>;
}

async function mergeTable<Row>(
  { addedIds, updatedIds }: RowComparison,
  onBatch: BatchListener,
  merger: TableMerger<Row>,
): Promise<void> {
  for (const ids of splitIntoBatches(addedIds, ROW_BATCH_SIZE)) {
    await merger.insertRows(await merger.readRows(ids));
    await onBatch(ids.length);
  }
  for (const ids of splitIntoBatches(updatedIds, ROW_BATCH_SIZE)) {
    for (const row of await merger.readRows(ids)) await merger.updateRow(row);
    await onBatch(ids.length);
  }
}

/**
 * Re-anchors each phrase in the source text that won. A phrase that had lost its range is searched
 * for again only in `keptSourceIds`, whose text can differ from the backup's.
 */
async function anchorToLocalSources(
  local: QueryHandle,
  backupPhrases: readonly Phrase[],
  keptSourceIds: ReadonlySet<string>,
): Promise<Phrase[]> {
  const sourceIds = backupPhrases.map((phrase) => phrase.sourceId);
  const localSources = await local
    .select({ id: sources.id, text: sources.text })
    .from(sources)
    .where(isOneOf(sources.id, sourceIds));
  const sourceTexts = new Map(localSources.map((source) => [source.id, source.text]));

  return backupPhrases.map((phrase) => {
    if (!phrase.rangeValid && !keptSourceIds.has(phrase.sourceId)) return phrase;
    return { ...phrase, ...reanchorPhrase(sourceTexts.get(phrase.sourceId) ?? "", phrase) };
  });
}

/** Deleting a book unlinks its sources without changing their `updatedAt`, so they would tie. */
async function relinkSources({ local, backup }: HandlePair, addedBookIds: string[]): Promise<void> {
  const unlinkedSources = await local
    .select({ id: sources.id })
    .from(sources)
    .where(isNull(sources.bookId));
  const unlinkedIds = unlinkedSources.map((source) => source.id);
  const links = await backup
    .select({ sourceId: sources.id, bookId: sources.bookId })
    .from(sources)
    .where(and(isOneOf(sources.id, unlinkedIds), isOneOf(sources.bookId, addedBookIds)));
  for (const { sourceId, bookId } of links) await updateSource(local, sourceId, { bookId });
}

/** Writes the books, sources and phrases that `plan` adds or updates. */
export async function mergeRows(
  handles: HandlePair,
  plan: MergePlan,
  onBatch: BatchListener,
): Promise<void> {
  const { local, backup } = handles;
  await mergeTable<Book>(plan.books, onBatch, {
    readRows: (ids) => backup.select().from(books).where(isOneOf(books.id, ids)),
    insertRows: (rows) => insertBooks(local, rows),
    updateRow: ({ id, ...fields }) => updateBook(local, id, fields),
  });

  await mergeTable<Source>(plan.sources, onBatch, {
    readRows: (ids) => backup.select().from(sources).where(isOneOf(sources.id, ids)),
    insertRows: (rows) => insertSources(local, rows),
    updateRow: ({ id, ...fields }) => updateSource(local, id, fields),
  });
  await relinkSources(handles, plan.books.addedIds);

  const keptSourceIds = new Set(plan.sources.keptIds);
  await mergeTable<Phrase>(plan.phrases, onBatch, {
    async readRows(ids) {
      const rows = await backup.select().from(phrases).where(isOneOf(phrases.id, ids));
      return anchorToLocalSources(local, rows, keptSourceIds);
    },
    insertRows: (rows) => insertPhrases(local, rows),
    updateRow: ({ id, ...fields }) => updatePhrases(local, [id], fields),
  });
}
