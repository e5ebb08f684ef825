import { format } from "date-fns/format";

import type { ExportFormat } from "./types";

const EXTENSIONS: Record<ExportFormat, string> = { markdown: "md", csv: "csv" };
// Reserved on some file system, or special in the URI through which the file is written.
const UNSAFE_CHARACTERS = /[\p{Cc}\s\\/:*?"<>|#%[\]]+/gu;
// Keeps a name of four-byte characters under the usual limit of 255 bytes.
const MAX_TITLE_CODE_POINTS = 50;

/** `bookTitle` is null for an export of the whole library. */
export function createExportFileName(
  bookTitle: string | null,
  exportFormat: ExportFormat,
  date: Date,
): string {
  // A leading dot would hide the file.
  const safeTitle = (bookTitle ?? "").replace(UNSAFE_CHARACTERS, " ").replace(/^[. ]+/, "");
  const stem = [...safeTitle].slice(0, MAX_TITLE_CODE_POINTS).join("").trim() || "Keepline";
  return `${stem} ${format(date, "yyyy-MM-dd")}.${EXTENSIONS[exportFormat]}`;
}
