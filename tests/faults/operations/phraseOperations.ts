import {
  createPhrase,
  removePhrases,
  reselectPhrase,
  savePhraseNote,
  savePhraseTags,
  savePhraseText,
} from "@/features/phrase/phraseOperations";
import { loadDailyPhrases, markPhraseReviewed } from "@/features/review/reviewOperations";
import { removeSource, saveSource } from "@/features/source/sourceOperations";

import type { OperationFactory } from "./types";

/** Lies within every source text of these tests. */
const range = { start: 2, end: 9 };

export const SOURCE_OPERATIONS: Record<string, OperationFactory> = {
  "edit a source": ({ source, book, text }) => {
    const fields = { bookId: book?.id ?? null, text, pageLabel: "12", comment: "" };
    return source && { run: (library) => saveSource(library, { ...fields, sourceId: source.id }) };
  },

  "delete a source": ({ source }) =>
    source && { run: (library) => removeSource(library, source.id) },
};

export const PHRASE_OPERATIONS: Record<string, OperationFactory> = {
  "create a tagged phrase": ({ source, tag }) =>
    source &&
    tag && {
      run: (library) => createPhrase(library, { sourceId: source.id, range, tagIds: [tag.id] }),
    },

  "reselect a phrase": ({ phrase }) =>
    phrase && {
      run: (library) =>
        reselectPhrase(library, { phraseId: phrase.id, sourceId: phrase.sourceId, range }),
    },

  "edit a phrase's text": ({ phrase, text }) =>
    phrase && { run: (library) => savePhraseText(library, { phraseId: phrase.id, text }) },

  "edit a phrase's note": ({ phrase, text }) =>
    phrase && { run: (library) => savePhraseNote(library, { phraseId: phrase.id, note: text }) },

  "tag every phrase": ({ tables, phrase, tag }) => {
    const phraseIds = tables.phrases.map(({ id }) => id);
    return (
      phrase &&
      tag && { run: (library) => savePhraseTags(library, { phraseIds, tagIds: [tag.id] }) }
    );
  },

  "delete a phrase": ({ phrase }) =>
    phrase && { run: (library) => removePhrases(library, [phrase.id]) },

  "open the daily review": () => ({ run: (library) => loadDailyPhrases(library, Date.now()) }),

  "review a phrase": ({ phrase }) =>
    phrase && {
      run: (library) => markPhraseReviewed(library, { phraseId: phrase.id, now: Date.now() }),
    },
};
