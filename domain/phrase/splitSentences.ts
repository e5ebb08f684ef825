import { containsJapanese } from "@/domain/ocr/typography";
import { getDisplayWidth } from "@/domain/text/getDisplayWidth";
import type { TextRange } from "@/domain/text/types";

/**
 * A run of terminators with its closing marks and any note reference, a run of line breaks, or the
 * end of a Japanese quotation that another follows directly.
 */
const BOUNDARY_CANDIDATE =
  /([。｡．]+|[.!?…！？]+[。｡]?(?: \.(?!\w))*)(["'”’»)\]」』）】*_]*(?:[ \u00a0\u202f]»(?!\p{L}))?)(?:\[\d+\]|[⁰¹²³⁴-⁹†]+)*|\n\s*|」(?=「)/gu;

/** Abbreviations that a name or a continuation always follows. */
const TITLE_ABBREVIATION =
  /\b(Mr|Mrs|Ms|Mx|Messrs|Mme|Mlle|Dr|Prof|Rev|Fr|Hon|St|Mt|Gen|Col|Maj|Capt|Lt|Sgt|Gov|Sen|Rep|vs?|[Cc]f|viz|[Ee]\.g|[Ii]\.e)$/;
const NUMBER_ABBREVIATION =
  /\b(nos?|pp?|vols?|ch|chap|figs?|sec|art|ca?|approx|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)$/i;
const INITIAL = /(^|[\s.("“‘-])\p{Lu}$/u;
/** "I" after a lower-case word or a conjunction is the pronoun: "So did I. Then…". */
const PRONOUN_I = /(^|[\s"“‘])(\p{Ll}\S*|And|Nor|Not|Or)\sI$/u;
const LIST_NUMBER = /(^|\n)\s*\d{1,3}$/;

/** A particle that attaches a quotation to its sentence: 「はい。」と答えた。 */
const QUOTATIVE_PARTICLE = /^(と(?!ころ[がで]|ても|にかく|うとう|きどき|つぜん)|って|など|[、，])/;
/** A particle that follows a quoted title or term: 『海』を読む。 */
const CASE_PARTICLE = /^[をのがはに。]/;
const LOWER_CASE_START = /^(\(|[—–] ?)?\p{Ll}/u;
/** A speaker's name with a verb of speech, ending its clause: “Stop!” Marta cried. */
const DIALOGUE_TAG =
  /^(\p{Lu}\p{L}*\.?\s){1,3}(said|asked|cried|replied|answered|shouted|whispered|exclaimed|demanded|called|muttered|repeated)(\s(\w+ly|him|her|again))?[.,;]/u;
const LIST_MARKER = /^([-*•] |・|\d{1,3}[.)] )/;

/** Bounds the text inspected around each candidate, which keeps the split linear. */
const CONTEXT_LENGTH = 160;
/** Hard-wrapped lines have a width in this range, in columns. A Japanese character takes two. */
const MIN_WRAP_WIDTH = 24;
const MAX_WRAP_WIDTH = 130;
/** A hard-wrapped line is at least this fraction of the next line's width; a heading is not. */
const MIN_WRAP_WIDTH_RATIO = 0.7;

/** Returns the sentences of `text` in order. The ranges cover every non-space character. */
export function splitSentences(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  for (const end of [...findBoundaries(text), text.length]) {
    const segment = text.slice(start, end);
    const trimmedStart = end - segment.trimStart().length;
    const trimmedEnd = start + segment.trimEnd().length;
    if (trimmedStart < trimmedEnd) ranges.push({ start: trimmedStart, end: trimmedEnd });
    start = end;
  }
  return ranges;
}

function findBoundaries(text: string): number[] {
  const boundaries: number[] = [];
  for (const match of text.matchAll(BOUNDARY_CANDIDATE)) {
    const [candidate, terminator, closingMarks = ""] = match;
    const end = match.index + candidate.length;
    const before = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const after = text.slice(end, end + CONTEXT_LENGTH);
    const isBoundary = terminator
      ? isSentenceEnd(before, terminator, closingMarks, after)
      : candidate === "」" || isParagraphBreak(before, candidate, after);
    if (isBoundary) boundaries.push(end);
  }
  return boundaries;
}

function isSentenceEnd(
  before: string,
  terminator: string,
  closingMarks: string,
  after: string,
): boolean {
  const nextText = after.trimStart();
  const isJapanese = containsJapanese(before.slice(-1) + terminator);
  if (isJapanese && /[^.…]/.test(terminator)) {
    if (terminator === "．" && /[\d０-９]/.test(before.slice(-1))) return false;
    const canBeQuoted = closingMarks !== "" || /[!?！？]/.test(terminator);
    return !(canBeQuoted && QUOTATIVE_PARTICLE.test(nextText));
  }
  if (!/^\s/.test(after) || LOWER_CASE_START.test(nextText)) return false;
  if (/[!?]/.test(terminator)) return closingMarks === "" || !DIALOGUE_TAG.test(nextText);
  if (closingMarks !== "") return true;
  if (terminator === ".") return !isAbbreviation(before, nextText);
  // An ellipsis may open a sentence, and "I" is capitalised in mid-sentence too.
  return /[^\s"“‘] ?$/.test(before.slice(-2)) && !/^I\b/.test(nextText);
}

function isAbbreviation(before: string, nextText: string): boolean {
  if (TITLE_ABBREVIATION.test(before) || LIST_NUMBER.test(before)) return true;
  if (/^\d/.test(nextText) && NUMBER_ABBREVIATION.test(before)) return true;
  return INITIAL.test(before) && (!PRONOUN_I.test(before) || /^\p{Lu}\./u.test(nextText));
}

function isParagraphBreak(before: string, lineBreaks: string, after: string): boolean {
  const hasBlankLineOrIndent = /[\n\u3000]/.test(lineBreaks.slice(1));
  if (hasBlankLineOrIndent || LIST_MARKER.test(after)) return true;
  const line = before.slice(before.lastIndexOf("\n") + 1).trim();
  // A final period was already judged by isSentenceEnd.
  if (LOWER_CASE_START.test(after) || /[.,;、，-]$/.test(line)) return false;
  if (/[」』]$/.test(line)) return !QUOTATIVE_PARTICLE.test(after) && !CASE_PARTICLE.test(after);
  return !isHardWrapped(line, after.split("\n", 1).join(""));
}

function isHardWrapped(line: string, nextLine: string): boolean {
  const width = getDisplayWidth(line);
  const minWidth = Math.max(MIN_WRAP_WIDTH, getDisplayWidth(nextLine) * MIN_WRAP_WIDTH_RATIO);
  return width >= minWidth && width <= MAX_WRAP_WIDTH;
}
