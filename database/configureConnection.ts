import type { SqlConnection } from "@/services/types";

const MEMORY_MAP_BYTE_COUNT = 256 * 1024 * 1024;
/** Without a limit, the log keeps the size of the largest import or restore until a clean close. */
const MAX_IDLE_LOG_BYTE_COUNT = 8 * 1024 * 1024;

/** Call after `applyMigrations`: switching to WAL would modify a database that must be refused. */
export function configureConnection(connection: SqlConnection): Promise<void> {
  return connection.executeScript(`
    PRAGMA foreign_keys = ON;
    PRAGMA journal_mode = WAL;
    PRAGMA journal_size_limit = ${MAX_IDLE_LOG_BYTE_COUNT};
    PRAGMA mmap_size = ${MEMORY_MAP_BYTE_COUNT};
  `);
}
