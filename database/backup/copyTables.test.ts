import { getTableName } from "drizzle-orm";

import * as schema from "@/database/schema";

import { COPIED_TABLES } from "./copyTables";

test("a backup copies every table that holds the user's data", () => {
  const omittedTables = Object.values(schema).filter((table) => !COPIED_TABLES.includes(table));

  expect(omittedTables.map(getTableName).sort()).toEqual([
    "book_phrase_counts",
    "image_replacements",
  ]);
});
