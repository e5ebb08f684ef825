import { sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { QueryHandle } from "@/database/types";
import { splitIntoBatches } from "@/domain/splitIntoBatches";

/** Keeps a statement well under SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

export async function insertRows<Table extends SQLiteTable>(
  handle: QueryHandle,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) {
    await handle.insert(table).values(batch);
  }
}

/** `column IN (values)` with one parameter, so that the number of values has no limit. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
