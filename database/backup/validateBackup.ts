import { DrizzleQueryError } from "drizzle-orm";

import { applyMigrations, NewerFormatError } from "@/database/applyMigrations";
import { createDatabase } from "@/database/createDatabase";
import { InvalidBackupError, type InvalidBackupReason } from "@/domain/backup/InvalidBackupError";
import type { SqlConnection, SqlValue } from "@/services/types";

import { BACKUP_APPLICATION_ID, TEMPORARY_FILE_PRAGMAS } from "./format";
import { validateRows } from "./validateRows";

// Native errors arrive without a usable code, so these match SQLite's text.
const NOT_SQLITE_MESSAGE = /not a database/i;
const DAMAGE_MESSAGE =
  /malformed|unsupported file format|no such (table|column)|already exists|foreign key/i;

async function readPragma(connection: SqlConnection, pragma: string): Promise<SqlValue> {
  const [row] = await connection.executeStatement(`PRAGMA ${pragma}`);
  return row?.[0] ?? null;
}

async function validateHeader(connection: SqlConnection, byteCount: number | null): Promise<void> {
  // SQLite opens an empty file as a database that has never had a table.
  if ((await readPragma(connection, "schema_version")) === 0) {
    throw new InvalidBackupError("empty", "schema_version=0");
  }

  const applicationId = await readPragma(connection, "application_id");
  if (applicationId !== BACKUP_APPLICATION_ID) {
    throw new InvalidBackupError("foreign", `application_id=${applicationId}`);
  }

  // SQLite reads the missing end of a last page as zeros, which inside an image it cannot detect.
  const pageCount = Number(await readPragma(connection, "page_count"));
  const expectedByteCount = pageCount * Number(await readPragma(connection, "page_size"));
  if (byteCount !== null && byteCount < expectedByteCount) {
    const detail = `byteCount=${byteCount}, expectedByteCount=${expectedByteCount}`;
    throw new InvalidBackupError("damaged", detail);
  }
}

async function validateIntegrity(connection: SqlConnection): Promise<void> {
  const result = await readPragma(connection, "integrity_check(1)");
  if (result !== "ok") throw new InvalidBackupError("damaged", `integrity_check=${result}`);
}

/** Null for an error that is not the file's fault, such as an I/O error. */
function getInvalidReason(error: unknown): InvalidBackupReason | null {
  if (error instanceof NewerFormatError) return "newerFormat";
  const message = String(error instanceof DrizzleQueryError ? error.cause : error);
  if (NOT_SQLITE_MESSAGE.test(message)) return "foreign";
  return DAMAGE_MESSAGE.test(message) ? "damaged" : null;
}

/**
 * Migrates the temporary file behind `connection` to the current schema, and rejects with
 * `InvalidBackupError` unless it can be restored. `byteCount` is the file's size, where known.
 */
export async function validateBackup(
  connection: SqlConnection,
  byteCount: number | null = null,
): Promise<void> {
  try {
    await validateHeader(connection, byteCount);
    await connection.executeScript(TEMPORARY_FILE_PRAGMAS);
    await applyMigrations(connection);
    await validateIntegrity(connection);
    await createDatabase(connection).runQuery(validateRows);
  } catch (error) {
    if (error instanceof InvalidBackupError) throw error;
    const reason = getInvalidReason(error);
    throw reason ? new InvalidBackupError(reason, String(error)) : error;
  }
}
