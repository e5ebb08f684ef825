import { extractPrefix } from "@/domain/import/extractPrefix";
import type { Highlight } from "@/domain/import/types";
import { comparePageLabels } from "@/domain/source/comparePageLabels";
import { isBarePageNumber } from "@/domain/source/isBarePageNumber";

import type { ExistingPhrase, TargetBook } from "./types";

/** Finds the library's phrases by their text, as first saved or as edited since. */
export class ExistingPhraseIndex {
  private readonly phrasesByText = new Map<string, Set<ExistingPhrase>>();
  private readonly referencedBookIds = new Set<string | null>();

  constructor(phrases: readonly ExistingPhrase[]) {
    for (const phrase of phrases) {
      for (const key of listTextKeys(phrase)) {
        this.phrasesByText.set(key, (this.phrasesByText.get(key) ?? new Set()).add(phrase));
      }
    }
  }

  /**
   * Records that the file names this book, which was therefore not renamed. Otherwise a heading
   * highlighted in two books on one day would make the second look like a renamed first.
   */
  markBookAsReferenced(bookId: string): void {
    this.referencedBookIds.add(bookId);
  }

  /** The same text and date identify an earlier import even after its book was renamed. */
  findEarlierImport({ text, createdAt }: Highlight): ExistingPhrase | undefined {
    return this.findPhrase(
      text,
      (phrase) =>
        phrase.createdAt === createdAt?.getTime() && !this.referencedBookIds.has(phrase.bookId),
    );
  }

  /**
   * Removes the phrase that `highlight` duplicates and returns whether there was one. Each phrase
   * matches once, so the same words on a second page are still imported.
   */
  removeDuplicate(highlight: Highlight, book: TargetBook | null): boolean {
    const duplicate =
      this.findPhrase(
        highlight.text,
        (phrase) => isInBook(phrase, book) && !isOnOtherPage(phrase, highlight),
      ) ?? this.findEarlierImport(highlight);
    if (!duplicate) return false;
    for (const key of listTextKeys(duplicate)) this.phrasesByText.get(key)?.delete(duplicate);
    return true;
  }

  private findPhrase(
    text: string,
    isMatch: (phrase: ExistingPhrase) => boolean,
  ): ExistingPhrase | undefined {
    for (const phrase of this.phrasesByText.get(getTextKey(extractPrefix(text))) ?? []) {
      if (isMatch(phrase)) return phrase;
    }
    return undefined;
  }
}

function isInBook({ bookId }: ExistingPhrase, book: TargetBook | null): boolean {
  return bookId === null ? book === null : bookId === book?.id;
}

/** A page and an e-book location cannot be compared, and an equal date means an edited label. */
function isOnOtherPage(phrase: ExistingPhrase, { pageLabel, createdAt }: Highlight): boolean {
  if (!phrase.pageLabel || !pageLabel || phrase.createdAt === createdAt?.getTime()) return false;
  const isComparable = isBarePageNumber(phrase.pageLabel) === isBarePageNumber(pageLabel);
  return isComparable && comparePageLabels(phrase.pageLabel, pageLabel) !== 0;
}

function listTextKeys({ text, anchorText }: ExistingPhrase): string[] {
  return (text === anchorText ? [text] : [text, anchorText]).map(getTextKey);
}

/** Exporters differ in how they write a passage's spaces and line breaks. */
function getTextKey(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, " ");
}
