import type { SqlConnection } from "@/services/types";

import { MIGRATIONS } from "./migrations";
import { runInTransaction } from "./runInTransaction";

export class NewerFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version=${storedVersion} exceeds supportedVersion=${supportedVersion}`);
  }
}

/** Upgrades the database in one transaction. `user_version` counts the migrations applied. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<{ previousVersion: number }> {
  const [versionRow] = await connection.executeStatement("PRAGMA user_version");
  const previousVersion = Number(versionRow?.[0]);
  if (previousVersion > migrations.length) {
    throw new NewerFormatError(previousVersion, migrations.length);
  }
  if (previousVersion === migrations.length) return { previousVersion };

  // This pragma is ignored inside a transaction. With it on, a table rebuild cascades to its rows.
  await connection.executeScript("PRAGMA foreign_keys = OFF");
  try {
    await runInTransaction(connection, async () => {
      for (const migration of migrations.slice(previousVersion)) {
        await connection.executeScript(migration);
      }
      const violations = await connection.executeStatement("PRAGMA foreign_key_check");
      if (violations.length > 0) {
        throw new Error(`Migration left violationCount=${violations.length} foreign key errors`);
      }
      await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
    });
  } finally {
    await connection.executeScript("PRAGMA foreign_keys = ON");
  }
  return { previousVersion };
}
