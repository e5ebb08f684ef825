import { eq, sql } from "drizzle-orm";

import type { QueryHandle } from "@/database/types";

import { backupImages } from "./format";

// These queries run once for each image, so their SQL is built once and not on every call.

export function prepareImageInsert(
  backup: QueryHandle,
): (fileName: string, bytes: Uint8Array) => Promise<unknown> {
  const query = backup
    .insert(backupImages)
    .values({ fileName: sql.placeholder("fileName"), bytes: sql.placeholder("bytes") })
    .prepare();
  return (fileName, bytes) => query.run({ fileName, bytes });
}

export function prepareImageRead(backup: QueryHandle): (fileName: string) => Promise<Uint8Array> {
  const query = backup
    .select({ bytes: backupImages.bytes })
    .from(backupImages)
    .where(eq(backupImages.fileName, sql.placeholder("fileName")))
    .prepare();
  return async (fileName) => {
    const [image] = await query.all({ fileName });
    if (!image) throw new Error(`The backup has no image with fileName=${fileName}`);
    return image.bytes;
  };
}

export async function listBackupFileNames(backup: QueryHandle): Promise<string[]> {
  const rows = await backup.select({ fileName: backupImages.fileName }).from(backupImages);
  return rows.map((row) => row.fileName);
}
