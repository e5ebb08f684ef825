import { insertBooks, type NewBook } from "@/database/queries/books";
import { insertPhrases, type NewPhrase } from "@/database/queries/phrases";
import { linkTags } from "@/database/queries/phraseTags";
import { getSource, insertSources, type NewSource } from "@/database/queries/sources";
import { listTags } from "@/database/queries/tags";
import type { Library } from "@/features/library/types";

let lastTimestamp = new Date(2026, 2, 14).getTime();

/** Each row is newer than the one before it, so that list order is deterministic. */
function createRowDefaults(library: Library): { id: string; createdAt: number; updatedAt: number } {
  lastTimestamp += 1;
  return { id: library.generateId(), createdAt: lastTimestamp, updatedAt: lastTimestamp };
}

async function writeImages(library: Library, fileNames: readonly string[]): Promise<void> {
  for (const fileName of fileNames)
    await library.imageStore.writeBytes(fileName, Buffer.from(fileName));
}

export async function getTagId(library: Library, tagName: string): Promise<string> {
  const tags = await library.database.runQuery(listTags);
  const tag = tags.find(({ name }) => name === tagName);
  if (!tag) throw new Error(`No tag has tagName=${tagName}`);
  return tag.id;
}

export async function seedBook(library: Library, fields: Partial<NewBook> = {}): Promise<string> {
  const book = { ...createRowDefaults(library), title: "The Salt Road", ...fields };
  await writeImages(library, book.thumbnailPath ? [book.thumbnailPath] : []);
  await library.database.runTransaction((handle) => insertBooks(handle, [book]));
  return book.id;
}

export async function seedSource(
  library: Library,
  fields: Partial<NewSource> = {},
): Promise<string> {
  const source: NewSource = {
    ...createRowDefaults(library),
    kind: "typed",
    ocrStatus: "none",
    imagePaths: [],
    text: "The road was white with salt.",
    ...fields,
  };
  await writeImages(library, source.imagePaths);
  await library.database.runTransaction((handle) => insertSources(handle, [source]));
  return source.id;
}

interface PhraseSeed extends Partial<NewPhrase> {
  text: string;
  tagNames?: string[];
  /** For the source that is created when `sourceId` is absent. */
  source?: Partial<NewSource>;
}

/** Anchors the phrase at the first occurrence of `text` in its source. */
export async function seedPhrase(
  library: Library,
  { tagNames = [], source, ...fields }: PhraseSeed,
): Promise<string> {
  const { text } = fields;
  const sourceId = fields.sourceId ?? (await seedSource(library, { text, ...source }));
  const tagIds = await Promise.all(tagNames.map((tagName) => getTagId(library, tagName)));
  return library.database.runTransaction(async (handle) => {
    const start = (await getSource(handle, sourceId))?.text.indexOf(text) ?? -1;
    const anchor = { start, end: start + text.length, anchorText: text, rangeValid: true };
    const phrase = { ...createRowDefaults(library), sourceId, ...anchor, ...fields };
    await insertPhrases(handle, [phrase]);
    await linkTags(handle, [phrase.id], tagIds);
    return phrase.id;
  });
}
