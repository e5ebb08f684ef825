import { eq } from "drizzle-orm";

import type { QueryHandle } from "@/database/types";

import { backupImages } from "./format";

export async function insertBackupImage(
  backup: QueryHandle,
  fileName: string,
  bytes: Uint8Array,
): Promise<void> {
  await backup.insert(backupImages).values({ fileName, bytes });
}

export async function listBackupFileNames(backup: QueryHandle): Promise<string[]> {
  const rows = await backup.select({ fileName: backupImages.fileName }).from(backupImages);
  return rows.map((row) => row.fileName);
}

export async function readBackupImage(backup: QueryHandle, fileName: string): Promise<Uint8Array> {
  const [image] = await backup
    .select({ bytes: backupImages.bytes })
    .from(backupImages)
    .where(eq(backupImages.fileName, fileName));
  if (!image) throw new Error(`The backup has no image with fileName=${fileName}`);
  return image.bytes;
}
