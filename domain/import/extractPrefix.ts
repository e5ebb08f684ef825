import { MAX_LENGTH } from "@/domain/limits";
import { splitSentences } from "@/domain/phrase/splitSentences";

const MIN_PREFIX_LENGTH = MAX_LENGTH.phraseText / 2;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns `text`, or when it is too long for a phrase, a prefix that ends a sentence or a word. */
export function extractPrefix(text: string): string {
  if (text.length <= MAX_LENGTH.phraseText) return text;
  const prefix = text.slice(0, MAX_LENGTH.phraseText).replace(TRAILING_HIGH_SURROGATE, "");
  // The last sentence of the prefix is the one that was cut.
  const sentenceEnd = splitSentences(prefix).at(-2)?.end ?? 0;
  const end = [sentenceEnd, prefix.lastIndexOf(" ")].find((offset) => offset >= MIN_PREFIX_LENGTH);
  return prefix.slice(0, end).trimEnd();
}
