import { DrizzleQueryError } from "drizzle-orm";

/** Native errors arrive without a usable code, so this matches SQLite's, Android's and iOS's text. */
const STORAGE_FULL_MESSAGE =
  /disk is full|ENOSPC|no space left|enough space|out of space|空き(領域|容量)/i;

export function isStorageFullError(error: unknown): boolean {
  // Drizzle's own message quotes the statement's parameters, which are the user's text.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return STORAGE_FULL_MESSAGE.test(String(cause));
}
