import { sql } from "drizzle-orm";

import { listReferencedFileNames } from "@/database/queries/imageReferences";
import { isPageSource } from "@/database/queries/sources";
import { books, phrases, sources, tags } from "@/database/schema";
import type { QueryHandle } from "@/database/types";

import { listBackupFileNames } from "./images";

export interface RowCounts {
  phraseCount: number;
  pageCount: number;
  bookCount: number;
}

export interface ContentCounts extends RowCounts {
  tagCount: number;
  imageCount: number;
  /** Images that a row refers to and that are not stored. */
  missingImageCount: number;
}

/** Counts a library or a backup, whose stored images are `storedFileNames`. */
export async function countContents(
  handle: QueryHandle,
  storedFileNames: readonly string[],
): Promise<ContentCounts> {
  const referencedFileNames = new Set(await listReferencedFileNames(handle));
  const imageCount = storedFileNames.filter((fileName) => referencedFileNames.has(fileName)).length;
  return {
    phraseCount: await handle.$count(phrases),
    pageCount: await handle.$count(sources, isPageSource),
    bookCount: await handle.$count(books),
    tagCount: await handle.$count(tags),
    imageCount,
    missingImageCount: referencedFileNames.size - imageCount,
  };
}

export async function countBackupContents(backup: QueryHandle): Promise<ContentCounts> {
  return countContents(backup, await listBackupFileNames(backup));
}

export async function getDatabaseByteCount(handle: QueryHandle): Promise<number> {
  const [byteCount] = await handle.get<[number]>(
    sql`select page_count * page_size from pragma_page_count, pragma_page_size`,
  );
  return byteCount;
}
