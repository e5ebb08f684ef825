import { formatLocationLabel } from "@/domain/source/formatLocationLabel";
import { sanitizeText } from "@/domain/text/sanitizeText";

import { attachNotes } from "./kindle/attachNotes";
import { findReplacements } from "./kindle/findReplacements";
import { parseEntry } from "./kindle/parseEntry";
import type { Clipping } from "./kindle/types";
import { createEntryReport, sortByEntryNumber } from "./entryReports";
import type { Highlight, HighlightParseResult } from "./types";

const ENTRY_SEPARATOR = /^[^\S\n]*={10}[^\S\n]*$/m;

export function hasClippingSeparator(fileText: string): boolean {
  return ENTRY_SEPARATOR.test(fileText);
}

/** Parses a Kindle's or KOReader's `My Clippings.txt`. Never throws. */
export function parseKindleClippings(fileText: string): HighlightParseResult {
  const entries = sanitizeText(fileText)
    .split(ENTRY_SEPARATOR)
    // trim() also removes the byte order mark that can precede any title.
    .map((entryText) => entryText.trim())
    .filter((entryText) => entryText !== "")
    .map((entryText, index) => parseEntry(entryText, index + 1));
  const clippings = entries.filter((entry) => "kind" in entry);
  const highlights = clippings.filter(({ kind }) => kind === "highlight");
  const notes = clippings.filter(({ kind }) => kind === "note");

  const replacements = findReplacements(highlights);
  const { notesByHighlight, skippedNotes } = attachNotes(notes, highlights, replacements);
  const earlierVersions = [...replacements.keys()].map((outdated) => createHighlight(outdated, []));

  return {
    highlights: highlights
      .filter((highlight) => !replacements.has(highlight))
      .map((highlight) => createHighlight(highlight, notesByHighlight.get(highlight) ?? [])),
    skippedEntries: sortByEntryNumber([
      ...entries.filter((entry) => "reason" in entry),
      ...earlierVersions.map((version) => createEntryReport(version, "superseded")),
      ...skippedNotes,
    ]),
    earlierVersions,
  };
}

function createHighlight(clipping: Clipping, notes: readonly Clipping[]): Highlight {
  const { entryNumber, text, bookTitle, author, page, locations, createdAt } = clipping;
  return {
    entryNumber,
    text,
    bookTitle,
    author,
    note: notes.map((note) => note.text).join("\n\n") || null,
    pageLabel: page ?? (locations && formatLocationLabel(locations.first)),
    tagNames: [],
    createdAt,
  };
}
