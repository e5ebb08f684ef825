import { Mutex } from "async-mutex";
import { drizzle } from "drizzle-orm/sqlite-proxy";

import type { SqlConnection, SqlValue } from "@/services/types";

import { runInTransaction } from "./runInTransaction";
import type { Database } from "./types";

/** Serialises access to `connection`, so that no query joins another action's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const handle = drizzle(async (statement, parameters, method) => {
    const rows = await connection.executeStatement(statement, parameters);
    // For "get", Drizzle expects the row itself, or undefined; its types omit the latter.
    return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
  });

  return {
    runQuery: (operation) => mutex.runExclusive(() => operation(handle)),
    runTransaction: (operation) =>
      mutex.runExclusive(() => runInTransaction(connection, () => operation(handle))),
  };
}
