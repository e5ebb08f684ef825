import { waitFor } from "@testing-library/react-native";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Library } from "@/features/library/types";

/** Waits until a row has `value` in `column`. */
export function waitForStoredValue({ database }: Library, column: SQLiteColumn, value: string) {
  return waitFor(async () => {
    const rows = await database.runQuery((handle) =>
      handle.select({ value: column }).from(column.table),
    );
    expect(rows).toContainEqual({ value });
  });
}
