import { importHighlights } from "@/features/import/importHighlights";
import { prepareImport } from "@/features/import/prepareImport";
import type { Library } from "@/features/library/types";
import type { ReportProgress } from "@/features/task/taskControl";
import type { PickedFile } from "@/services/types";

export const ignoreProgress: ReportProgress = async () => undefined;

export function createMemoryFile(content: string | Uint8Array): PickedFile {
  const bytes = Buffer.from(content);
  return { uri: "memory:", byteCount: bytes.length, readBytes: async () => bytes };
}

/** A CSV file of distinct highlights in one book, each with the tag "sea". */
export function createNumberedCsv(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => `Wave ${index + 1}.,Salt Roads,sea`);
  return ["Highlight,Title,Tags", ...rows].join("\n");
}

export async function importFile(
  library: Library,
  fileText: string,
  reportProgress = ignoreProgress,
) {
  const plan = await prepareImport(library, createMemoryFile(fileText), ignoreProgress);
  await importHighlights(library, plan, reportProgress);
  return plan;
}
