import { splitSentences } from "@/domain/phrase/splitSentences";

import { joinWrappedLines } from "./joinWrappedLines";
import { endsSentence } from "./typography";

/** Code units on each side of the page break that decide whether a sentence ends there. */
const CONTEXT_LENGTH = 80;
const CHAPTER_HEADING = /^((Chapter|CHAPTER|Part|PART) [\w-]+\.?(\n|$)|第.{1,4}章(\s|$))/;

/**
 * Appends the next page's text. An unfinished sentence or word continues; otherwise, or if the
 * user ended `firstText` with a line break, `nextText` starts a paragraph.
 */
export function joinPageTexts(firstText: string, nextText: string): string {
  const first = firstText.trimEnd();
  const next = nextText.trimStart();
  if (next === "") return firstText;
  if (first === "") return nextText;

  const lineBreaks = firstText.slice(first.length).replace(/[^\n]/g, "");
  if (lineBreaks === "" && continuesSentence(first, next)) {
    return joinWrappedLines([first, next], `${first}\n${next}`);
  }
  return first + (lineBreaks || "\n") + next;
}

function continuesSentence(firstText: string, nextText: string): boolean {
  if (CHAPTER_HEADING.test(nextText)) return false;
  if (!endsSentence(firstText)) return true;
  // The final punctuation may belong to "Mr.", or to a quotation before its dialogue tag.
  const ending = firstText.slice(-CONTEXT_LENGTH);
  const sentences = splitSentences(`${ending}\n${nextText.slice(0, CONTEXT_LENGTH)}`);
  return !sentences.some((sentence) => sentence.end === ending.length);
}
