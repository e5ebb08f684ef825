import { createEntryReport } from "@/domain/import/entryReports";
import type { SkippedEntry } from "@/domain/import/types";

import { isMetadataLine, parseMetadataLine } from "./parseMetadataLine";
import { parseTitleLine } from "./parseTitleLine";
import { removeLimitNotice } from "./removeLimitNotice";
import type { Clipping } from "./types";

/** Parses one trimmed entry: a title line, a metadata line and the text. */
export function parseEntry(entryText: string, entryNumber: number): Clipping | SkippedEntry {
  const lines = entryText.split("\n");
  const metadataIndex = findMetadataIndex(lines);
  const metadataLine = lines[metadataIndex];
  if (metadataLine === undefined) {
    return { entryNumber, reason: "unrecognizedEntry", bookTitle: null, text: entryText };
  }

  // KOReader writes each further author on a line of its own.
  const titleLines = lines.slice(0, metadataIndex).map((line) => line.trim());
  const body = lines.slice(metadataIndex + 1).join("\n");
  const clipping: Clipping = {
    entryNumber,
    text: removeLimitNotice(body.trim()),
    ...parseTitleLine(titleLines.filter(Boolean).join("; ")),
    ...parseMetadataLine(metadataLine),
  };

  if (clipping.kind === "bookmark") return createEntryReport(clipping, "bookmark");
  if (clipping.text !== "") return clipping;
  return createEntryReport(clipping, body.trim() === "" ? "emptyText" : "clippingLimit");
}

/** A title may itself start with a dash, and an untitled document starts with its metadata. */
function findMetadataIndex(lines: readonly string[]): number {
  const [firstLine = "", secondLine = ""] = lines;
  if (secondLine.trim() === "" && isMetadataLine(firstLine)) return 0;
  return lines.findIndex((line, index) => index > 0 && isMetadataLine(line.trim()));
}
