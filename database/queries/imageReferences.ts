import { sql } from "drizzle-orm";

import { books, drafts, sources } from "@/database/schema";
import type { QueryHandle } from "@/database/types";

/** Every image file name that a source, a cover or the draft refers to. */
export async function listReferencedFileNames(handle: QueryHandle): Promise<string[]> {
  const rows = await handle.values<[string]>(sql`
    select image.value from ${sources}, json_each(${sources.imagePaths}) as image
    union
    select ${books.thumbnailPath} from ${books} where ${books.thumbnailPath} is not null
    union
    select page.value ->> 'imagePath' from ${drafts}, json_each(${drafts.pages}) as page
  `);
  return rows.map(([fileName]) => fileName);
}
