import { z } from "zod";

import type { BookHit } from "@/domain/book/types";

export const SEARCH_FIELDS = "key,title,author_name,cover_i,publisher,editions";

const textSchema = z.string().trim().min(1);
const textListSchema = z.array(textSchema).catch([]);

// The catalogue is edited by the public. A field with an unexpected value counts as absent.
const editionSchema = z.object({
  title: textSchema.optional().catch(undefined),
  publisher: textListSchema,
  cover_i: z.int().positive().optional().catch(undefined),
});

const workSchema = editionSchema.extend({
  key: textSchema,
  author_name: textListSchema,
  editions: z.object({ docs: z.array(editionSchema) }).catch({ docs: [] }),
});

const responseSchema = z.object({ docs: z.array(workSchema.nullable().catch(null)) });

/** Without `default=false`, a missing cover is served as a blank image instead of a 404. */
function getCoverUrl(coverId: number): string {
  return `https://covers.openlibrary.org/b/id/${coverId}-M.jpg?default=false`;
}

function convertWork(work: z.infer<typeof workSchema>): BookHit | null {
  // The first edition is the one that matched. The work lists the publishers of all editions.
  const edition = work.editions.docs[0] ?? work;
  const title = edition.title ?? work.title;
  if (!title) return null;

  const coverId = edition.cover_i ?? work.cover_i;
  return {
    externalId: work.key,
    title,
    authors: [...new Set(work.author_name)],
    publisher: edition.publisher[0],
    thumbnailUrl: coverId ? getCoverUrl(coverId) : undefined,
  };
}

/** Throws unless `body` has a `docs` array. Skips a record that has no key or no title. */
export function parseSearchResponse(body: unknown): BookHit[] {
  const works = responseSchema.parse(body).docs.filter((work) => work !== null);
  return works.map(convertWork).filter((hit) => hit !== null);
}
