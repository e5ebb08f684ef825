import { createEntryReport } from "@/domain/import/entryReports";
import type { SkippedEntry } from "@/domain/import/types";

import { PositionIndex } from "./PositionIndex";
import type { Clipping } from "./types";

// A highlight and the note typed with it are written within this time of each other.
const SAME_ACTION_INTERVAL_MS = 1_000;

interface AttachedNotes {
  notesByHighlight: Map<Clipping, Clipping[]>;
  skippedNotes: SkippedEntry[];
}

/** Assigns each note to its highlight, or to the version in `replacements` that replaced it. */
export function attachNotes(
  notes: readonly Clipping[],
  highlights: readonly Clipping[],
  replacements: ReadonlyMap<Clipping, Clipping>,
): AttachedNotes {
  const index = new PositionIndex();
  for (const highlight of highlights) index.add(highlight);

  const notesByHighlight = new Map<Clipping, Clipping[]>();
  const skippedNotes: SkippedEntry[] = [];
  for (const note of notes) {
    const annotated = chooseHighlight(note, index.findOverlapping(note));
    if (!annotated) {
      skippedNotes.push(createEntryReport(note, "noteWithoutHighlight"));
      continue;
    }
    const highlight = replacements.get(annotated) ?? annotated;
    const keptNotes: Clipping[] = [];
    // Editing a note appends it again, like resizing a highlight.
    for (const earlier of notesByHighlight.get(highlight) ?? []) {
      if (isEditedVersion(earlier, note))
        skippedNotes.push(createEntryReport(earlier, "superseded"));
      else keptNotes.push(earlier);
    }
    notesByHighlight.set(highlight, [...keptNotes, note]);
  }
  return { notesByHighlight, skippedNotes };
}

function isEditedVersion(earlier: Clipping, later: Clipping): boolean {
  return later.text.startsWith(earlier.text) || earlier.text.startsWith(later.text);
}

/** Prefers a highlight that ends at the note, then one made with it, then the nearest entry. */
function chooseHighlight(note: Clipping, overlapping: Clipping[]): Clipping | undefined {
  const endingAtNote = narrowCandidates(
    overlapping,
    (highlight) => highlight.locations?.last === note.locations?.last,
  );
  const candidates = narrowCandidates(endingAtNote, (highlight) => isSameAction(highlight, note));
  const getDistance = ({ entryNumber }: Clipping): number =>
    Math.abs(entryNumber - note.entryNumber);
  return candidates.sort(
    (first, second) =>
      getDistance(first) - getDistance(second) || first.entryNumber - second.entryNumber,
  )[0];
}

/** The candidates that satisfy `isPreferred`, or all of them when none does. */
function narrowCandidates(
  candidates: Clipping[],
  isPreferred: (candidate: Clipping) => boolean,
): Clipping[] {
  const preferred = candidates.filter(isPreferred);
  return preferred.length > 0 ? preferred : candidates;
}

function isSameAction({ createdAt: first }: Clipping, { createdAt: second }: Clipping): boolean {
  if (!first || !second) return false;
  return Math.abs(first.getTime() - second.getTime()) <= SAME_ACTION_INTERVAL_MS;
}
