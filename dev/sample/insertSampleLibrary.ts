import { subDays } from "date-fns/subDays";

import { insertBooks } from "@/database/queries/books";
import { insertPhrases } from "@/database/queries/phrases";
import { linkTags } from "@/database/queries/phraseTags";
import { updateSettings } from "@/database/queries/settings";
import { insertSources, updateSource } from "@/database/queries/sources";
import { appendTags, listTags } from "@/database/queries/tags";
import type { QueryHandle } from "@/database/types";
import { drawCover } from "@/dev/drawing/drawCover";
import { drawPage } from "@/dev/drawing/drawPage";
import { getPageImageFileName, getThumbnailFileName } from "@/domain/imageFileNames";
import { normalizeTagName } from "@/domain/tag/normalizeTagName";
import { getNewTagColor } from "@/domain/tag/tagColors";
import type { Services } from "@/services/types";

import type { SampleBook, SampleLibrary, SampleSource } from "./types";

interface InsertContext extends Pick<Services, "generateId" | "imageStore"> {
  handle: QueryHandle;
}

function getCreationTime(source: SampleSource): number {
  return subDays(Date.now(), source.ageInDays).getTime();
}

async function insertTagIfAbsent(
  { handle, generateId }: InsertContext,
  name: string,
): Promise<void> {
  const tags = await listTags(handle);
  if (tags.some((tag) => tag.normalizedName === normalizeTagName(name))) return;
  const color = getNewTagColor(tags.map((tag) => tag.color));
  await appendTags(handle, [{ id: generateId(), name, color }]);
}

async function insertPhrasesOfSource(
  { handle, generateId }: InsertContext,
  source: SampleSource,
  sourceId: string,
): Promise<void> {
  const tags = await listTags(handle);
  let start = 0;
  for (const segment of source.segments) {
    if (typeof segment === "string") {
      start += segment.length;
      continue;
    }
    const { text, note } = segment;
    const id = generateId();
    const range = { start, end: start + text.length, rangeValid: true, anchorText: text };
    // Adding the offset gives the phrases of one source a stable order in lists.
    const createdAt = getCreationTime(source) + start;
    await insertPhrases(handle, [
      { id, sourceId, text, note, ...range, createdAt, updatedAt: createdAt },
    ]);
    const tagIds = tags
      .filter((tag) => segment.tags.includes(tag.defaultKey ?? tag.name))
      .map((tag) => tag.id);
    await linkTags(handle, [id], tagIds);
    start = range.end;
  }
}

async function insertSource(
  context: InsertContext,
  source: SampleSource,
  book?: { id: string; title: string },
): Promise<void> {
  const { handle, generateId, imageStore } = context;
  const { kind, pageLabel, comment, segments, laterEdit } = source;
  const id = generateId();
  const text = segments
    .map((segment) => (typeof segment === "string" ? segment : segment.text))
    .join("");

  const imagePaths = kind === "typed" ? [] : [getPageImageFileName(id, 0)];
  for (const imagePath of imagePaths) {
    const content = { runningHead: book?.title ?? "", pageLabel: pageLabel ?? "", text };
    await imageStore.importTemporaryFile(await drawPage(content), imagePath);
  }

  const ocrStatus = kind === "typed" ? "none" : "done";
  const createdAt = getCreationTime(source);
  const fields = { id, bookId: book?.id, kind, imagePaths, text, pageLabel, comment };
  await insertSources(handle, [{ ...fields, ocrStatus, createdAt, updatedAt: createdAt }]);
  await insertPhrasesOfSource(context, source, id);
  if (laterEdit) {
    await updateSource(handle, id, { text: text.replace(laterEdit.search, laterEdit.replacement) });
  }
}

async function insertBook(context: InsertContext, book: SampleBook): Promise<void> {
  const { handle, generateId, imageStore } = context;
  const { coverColor, sources, ...fields } = book;
  const id = generateId();

  let thumbnailPath: string | null = null;
  if (coverColor) {
    thumbnailPath = getThumbnailFileName(id);
    const coverUrl = drawCover(book.title, book.author, coverColor);
    const temporaryUri = await imageStore.downloadTemporaryFile(coverUrl);
    await imageStore.importTemporaryFile(temporaryUri, thumbnailPath);
  }

  const createdAt = Math.min(...sources.map(getCreationTime));
  await insertBooks(handle, [{ id, ...fields, thumbnailPath, createdAt, updatedAt: createdAt }]);
  for (const source of sources) await insertSource(context, source, { id, title: book.title });
}

export async function insertSampleLibrary(
  context: InsertContext,
  sample: SampleLibrary,
): Promise<void> {
  for (const name of sample.customTagNames) await insertTagIfAbsent(context, name);
  for (const book of sample.books) await insertBook(context, book);
  for (const source of sample.unlinkedSources) await insertSource(context, source);
  // The owner of a library this old has seen both notices.
  await updateSettings(context.handle, { copyrightNoticeShown: true, backupNoticeShown: true });
}
