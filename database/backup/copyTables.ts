import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import * as schema from "@/database/schema";
import type { QueryHandle } from "@/database/types";

import { ROW_BATCH_SIZE, type BatchListener, type HandlePair } from "./transfer";

/**
 * Parents come before their children, so that the backup's own triggers fill `bookPhraseCounts`.
 * `imageReplacements` is left out because it describes this phone's files.
 */
export const COPIED_TABLES: readonly SQLiteTable[] = [
  schema.books,
  schema.sources,
  schema.sourceSearchTexts,
  schema.phrases,
  schema.tags,
  schema.phraseTags,
  schema.drafts,
  schema.settings,
];

export async function countAllRows(handle: QueryHandle): Promise<number> {
  let rowCount = 0;
  for (const table of COPIED_TABLES) rowCount += await handle.$count(table);
  return rowCount;
}

/** Each batch crosses as one JSON string that only SQLite parses, so no JavaScript runs per row. */
async function copyTable(
  { local, backup }: HandlePair,
  table: SQLiteTable,
  onBatch: BatchListener,
): Promise<void> {
  const columnNames = Object.values(getTableColumns(table)).map(({ name }) => `"${name}"`);
  const columnList = sql.raw(columnNames.join());
  const valueList = sql.raw(columnNames.map((_name, index) => `value ->> ${index}`).join());

  let lastRowId = 0;
  for (;;) {
    const [rowCount, maxRowId, rowsJson] = await local.get<[number, number, string]>(sql`
      select count(*), max(rowid), json_group_array(json_array(${columnList}))
      from (
        select rowid, * from ${table}
        where rowid > ${lastRowId} order by rowid limit ${ROW_BATCH_SIZE}
      )
    `);
    if (rowCount === 0) return;
    await backup.run(
      sql`insert into ${table} (${columnList}) select ${valueList} from json_each(${rowsJson})`,
    );
    lastRowId = maxRowId;
    await onBatch(rowCount);
  }
}

export async function copyTables(handles: HandlePair, onBatch: BatchListener): Promise<void> {
  for (const table of COPIED_TABLES) await copyTable(handles, table, onBatch);
}
