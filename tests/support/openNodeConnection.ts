import SqliteDatabase from "libsql";

import type { SqlConnection, SqlValue } from "@/services/types";

function toBoundValue(value: SqlValue): SqlValue {
  // libsql binds a Buffer, but not a plain Uint8Array.
  return ArrayBuffer.isView(value)
    ? Buffer.from(value.buffer, value.byteOffset, value.byteLength)
    : value;
}

/** Real SQLite for tests and benchmarks. */
export function openNodeConnection(filePath = ":memory:"): SqlConnection {
  const database = new SqliteDatabase(filePath);
  // libsql turns foreign keys on by default, and expo-sqlite does not.
  database.exec("PRAGMA foreign_keys = OFF");

  return {
    async executeScript(script) {
      database.exec(script);
    },
    async executeStatement(statement, parameters = []) {
      const prepared = database.prepare(statement);
      const boundValues = parameters.map(toBoundValue);
      if (prepared.columns().length > 0) return prepared.raw().all(boundValues) as SqlValue[][];
      prepared.run(boundValues);
      return [];
    },
    async close() {
      database.close();
    },
  };
}
