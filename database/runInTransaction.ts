import type { SqlConnection } from "@/services/types";

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await operation();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK would hide the cause.
    await connection.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
