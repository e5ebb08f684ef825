import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "@/services/types";

const LIBRARY_DATABASE_NAME = "keepline.db";

/**
 * iOS binds every number as REAL. An INTEGER column converts it exactly, millisecond timestamps
 * included, but SQL must not rely on a bound number for integer division or conversion to text.
 */
export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    executeScript: (script) => database.execAsync(script),

    async executeStatement(statement, parameters = []) {
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result =
          await preparedStatement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // sqlite3_finalize fails only to repeat the statement's error, which it must not replace.
        await preparedStatement.finalizeAsync().catch(() => undefined);
      }
    },

    close: () => database.closeAsync(),
  };
}

export async function openLibraryConnection(): Promise<SqlConnection> {
  return createSqlConnection(await openDatabaseAsync(LIBRARY_DATABASE_NAME));
}
