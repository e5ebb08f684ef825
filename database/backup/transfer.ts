import type { QueryHandle } from "@/database/types";

/** The two databases of a backup or a restore. */
export interface HandlePair {
  local: QueryHandle;
  backup: QueryHandle;
}

/** Awaited after each batch with its number of rows. A rejection stops the operation. */
export type BatchListener = (rowCount: number) => Promise<void>;

/** Bounds memory: a batch of the longest sources is 10 million characters. */
export const ROW_BATCH_SIZE = 200;

/** For queries that handle ids and no text. */
export const ID_BATCH_SIZE = 2_000;
