import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { books, phrases, settings, sources, tags } from "./schema";

/** What a query function takes. Valid only inside `runQuery` or `runTransaction`. */
export type QueryHandle = SqliteRemoteDatabase;

export type DatabaseOperation<Result> = (handle: QueryHandle) => Promise<Result>;

/** Both run methods take one lock that is not re-entrant: never nest them. */
export interface Database {
  runQuery<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  runTransaction<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
}

export type Book = typeof books.$inferSelect;
export type Source = typeof sources.$inferSelect;
export type Phrase = typeof phrases.$inferSelect;
export type Tag = typeof tags.$inferSelect;
export type Settings = typeof settings.$inferSelect;
