import { imageReplacements } from "@/database/schema";
import type { QueryHandle } from "@/database/types";

type ImageReplacement = typeof imageReplacements.$inferSelect;

export async function insertImageReplacement(
  handle: QueryHandle,
  replacement: ImageReplacement,
): Promise<void> {
  await handle.insert(imageReplacements).values(replacement);
}

/** Returns the rows that it deleted. */
export function deleteImageReplacements(handle: QueryHandle): Promise<ImageReplacement[]> {
  return handle.delete(imageReplacements).returning();
}
