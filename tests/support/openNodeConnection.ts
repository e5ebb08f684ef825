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

  // libsql cannot finalize a statement, so each holds its image until it is garbage collected.
  let lastStatement: { statement: string; prepared: SqliteDatabase.Statement } | undefined;
  function prepareStatement(statement: string): SqliteDatabase.Statement {
    if (lastStatement?.statement !== statement) {
      lastStatement = { statement, prepared: database.prepare(statement) };
    }
    return lastStatement.prepared;
  }

  return {
    async executeScript(script) {
      database.exec(script);
    },
    async executeStatement(statement, parameters = []) {
      const prepared = prepareStatement(statement);
      const boundValues = parameters.map(toBoundValue);
      if (prepared.columns().length > 0) return prepared.raw().all(boundValues) as SqlValue[][];
      prepared.run(boundValues);
      return [];
    },
    async close() {
      lastStatement = undefined;
      database.close();
    },
  };
}
