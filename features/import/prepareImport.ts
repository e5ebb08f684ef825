import { listBooks } from "@/database/queries/books";
import { listExistingPhrases } from "@/database/queries/highlights";
import { listTags } from "@/database/queries/tags";
import type { QueryHandle } from "@/database/types";
import { parseHighlightFile } from "@/domain/import/parseHighlightFile";
import type { ImportPlan, LibraryContents } from "@/domain/import/plan/types";
import { planImport } from "@/domain/import/planImport";
import type { HighlightParseResult } from "@/domain/import/types";
import type { Library } from "@/features/library/types";
import type { ReportProgress } from "@/features/task/taskControl";
import type { PickedFile } from "@/services/types";

import { ImportFileError } from "./ImportFileError";

export const MAX_FILE_MEGABYTES = 50;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Reads `file` and plans its import without writing. An unusable file is an `ImportFileError`. */
export async function prepareImport(
  { database }: Library,
  file: Pick<PickedFile, "byteCount" | "readBytes">,
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  checkByteCount(file.byteCount);
  const bytes = await file.readBytes();
  // A document provider may not know a file's size until it has been read.
  checkByteCount(bytes.length);
  await reportProgress(0.2);

  const parseResult = parseFileText(decodeUtf8(bytes));
  await reportProgress(0.7);

  const libraryContents = await database.runQuery(readLibraryContents);
  await reportProgress(0.9);
  return planImport(parseResult, libraryContents);
}

function checkByteCount(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) throw new ImportFileError("tooLarge");
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError("notUtf8");
  }
}

function parseFileText(fileText: string): HighlightParseResult {
  const result = parseHighlightFile(fileText);
  const entryCount = result.highlights.length + result.skippedEntries.length;
  if (entryCount === 0 || fileText.trim() === "") throw new ImportFileError("noEntries");
  if (result.skippedEntries[0]?.reason === "missingHighlightColumn") {
    throw new ImportFileError("unknownFormat");
  }
  return result;
}

async function readLibraryContents(handle: QueryHandle): Promise<LibraryContents> {
  return {
    books: await listBooks(handle),
    phrases: await listExistingPhrases(handle),
    tagNames: (await listTags(handle)).map((tag) => tag.name),
  };
}
