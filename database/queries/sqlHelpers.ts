import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { QueryHandle } from "@/database/types";
import { splitIntoBatches } from "@/domain/splitIntoBatches";

/** Bounds the length of a statement's JSON parameter. */
const INSERT_BATCH_SIZE = 500;

function toStoredValue(column: SQLiteColumn, value: unknown = column.default): unknown {
  if (value === undefined || value === null) return null;
  // SQLite would decode a lone surrogate's JSON escape to invalid UTF-8.
  return column.mapToDriverValue(typeof value === "string" ? value.toWellFormed() : value);
}

/** Binds a batch as one JSON array, because Drizzle's `values` takes longer than the write. */
export async function insertRows<Table extends SQLiteTable>(
  handle: QueryHandle,
  table: Table,
  rows: readonly Table["$inferInsert"][],
): Promise<void> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const valueList = sql.raw(columns.map((_column, index) => `value ->> ${index}`).join());
  for (const batch of splitIntoBatches<Record<string, unknown>>(rows, INSERT_BATCH_SIZE)) {
    const rowsJson = JSON.stringify(
      batch.map((row) => columns.map(([key, column]) => toStoredValue(column, row[key]))),
    );
    await handle.insert(table).select(sql`select ${valueList} from json_each(${rowsJson})`);
  }
}

/** `column IN (values)` with one parameter, so that the number of values has no limit. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
