import { getTableName, sql } from "drizzle-orm";

import * as schema from "@/database/schema";
import type { Library } from "@/features/library/types";

/** Every row and image of `library`, in an order that does not depend on how they were written. */
export async function readSnapshot({ database, imageStore }: Library) {
  const tables: Record<string, unknown[]> = {};
  for (const table of Object.values(schema)) {
    // Every primary key lies within its table's first two columns.
    tables[getTableName(table)] = await database.runQuery((handle) =>
      handle
        .select()
        .from(table)
        .orderBy(sql`1, 2`),
    );
  }
  const images: Record<string, string> = {};
  for (const fileName of await imageStore.listFileNames()) {
    images[fileName] = Buffer.from(await imageStore.readBytes(fileName)).toString("latin1");
  }
  return { tables, images };
}
