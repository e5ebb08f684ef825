import { createEntryReport } from "@/domain/import/entryReports";
import type { SkippedEntry } from "@/domain/import/types";

import { PositionIndex } from "./PositionIndex";
import type { Clipping } from "./types";

// A highlight and the note typed with it are written within this time of each other.
const SAME_ACTION_INTERVAL_MS = 1_000;

interface AttachedNote extends Clipping {
  /** The text of the highlight version that the note was written on. */
  annotatedText: string;
  /** Whether another highlight at the same position could own the note. */
  isAmbiguous: boolean;
}

interface AttachmentResult {
  notesByHighlight: Map<Clipping, Clipping[]>;
  skippedNotes: SkippedEntry[];
}

/** Assigns each note to its highlight, or to the version in `replacements` that replaced it. */
export function attachNotes(
  notes: readonly Clipping[],
  highlights: readonly Clipping[],
  replacements: ReadonlyMap<Clipping, Clipping>,
): AttachmentResult {
  const index = new PositionIndex();
  for (const highlight of highlights) index.add(highlight);

  const getLastVersion = (highlight: Clipping): Clipping =>
    replacements.get(highlight) ?? highlight;

  const notesByHighlight = new Map<Clipping, AttachedNote[]>();
  const skippedNotes: SkippedEntry[] = [];
  for (const note of notes) {
    const candidates = findCandidates(note, index);
    const annotated = chooseHighlight(note, candidates);
    if (!annotated) {
      skippedNotes.push(createEntryReport(note, "noteWithoutHighlight"));
      continue;
    }
    const highlight = getLastVersion(annotated);
    const attachedNote: AttachedNote = {
      ...note,
      annotatedText: annotated.text,
      isAmbiguous: candidates.some((candidate) => getLastVersion(candidate) !== highlight),
    };
    const keptNotes: AttachedNote[] = [];
    for (const earlier of notesByHighlight.get(highlight) ?? []) {
      if (isEditedVersion(earlier, attachedNote))
        skippedNotes.push(createEntryReport(earlier, "superseded"));
      else keptNotes.push(earlier);
    }
    notesByHighlight.set(highlight, [...keptNotes, attachedNote]);
  }
  return { notesByHighlight, skippedNotes };
}

/**
 * Editing a note appends it again at the same location. Where the position does not prove that two
 * notes annotate the same text, only a longer or shorter form of the same words counts as an edit.
 */
function isEditedVersion(earlier: AttachedNote, later: AttachedNote): boolean {
  if (later.text.startsWith(earlier.text) || earlier.text.startsWith(later.text)) return true;
  if (!later.locations || later.isAmbiguous) return false;
  return (
    earlier.locations?.last === later.locations.last &&
    earlier.annotatedText === later.annotatedText
  );
}

/** The highlights that end at `note` or, if there are none, those that overlap it. */
function findCandidates(note: Clipping, index: PositionIndex): Clipping[] {
  return narrowCandidates(
    index.findOverlapping(note),
    (highlight) => highlight.locations?.last === note.locations?.last,
  );
}

/** Prefers a highlight made with the note, then the nearest entry. */
function chooseHighlight(note: Clipping, candidates: Clipping[]): Clipping | undefined {
  const getDistance = ({ entryNumber }: Clipping): number =>
    Math.abs(entryNumber - note.entryNumber);
  return narrowCandidates(candidates, (highlight) => isSameAction(highlight, note)).sort(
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
