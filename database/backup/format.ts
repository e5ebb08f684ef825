import { customType, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { applyMigrations } from "@/database/applyMigrations";
import type { SqlConnection } from "@/services/types";

/** "KPLB" in ASCII. It tells a backup from any other SQLite file, the library's own included. */
export const BACKUP_APPLICATION_ID = 0x4b504c42;

/** SQLite reads and writes one page a system call, and an image spans many pages. */
const PAGE_BYTE_COUNT = 32_768;
const CACHE_KIBIBYTE_COUNT = 8_192;

/** A backup is open only as a temporary file that is deleted on failure, so it needs no journal. */
export const TEMPORARY_FILE_PRAGMAS = `
  PRAGMA journal_mode = OFF;
  PRAGMA synchronous = OFF;
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA cache_size = -${CACHE_KIBIBYTE_COUNT};
`;

/** Drizzle's own `blob` converts each value through `Buffer`, which Hermes lacks. */
const binary = customType<{ data: Uint8Array }>({ dataType: () => "blob" });

/** The one table that a backup adds to the library's schema. Migrations never change it. */
export const backupImages = sqliteTable("backup_images", {
  fileName: text().primaryKey(),
  bytes: binary().notNull(),
});

export async function createBackupSchema(connection: SqlConnection): Promise<void> {
  await connection.executeScript(
    `PRAGMA page_size = ${PAGE_BYTE_COUNT}; ${TEMPORARY_FILE_PRAGMAS}`,
  );
  await applyMigrations(connection);
  await connection.executeScript(`
    PRAGMA application_id = ${BACKUP_APPLICATION_ID};
    CREATE TABLE backup_images (fileName text PRIMARY KEY NOT NULL, bytes blob NOT NULL);
  `);
}
