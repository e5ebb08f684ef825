import { saveBook, saveBookComment } from "@/features/book/bookOperations";
import type { Library } from "@/features/library/types";
import { reselectPhrase, savePhraseNote, savePhraseText } from "@/features/phrase/phraseOperations";
import { saveSource } from "@/features/source/sourceOperations";
import { createTestLibrary } from "@/tests/support/createTestLibrary";
import { readSnapshot } from "@/tests/support/readSnapshot";
import { seedBook, seedPhrase } from "@/tests/support/seedLibrary";

const [bookId, sourceId, phraseId] = ["book", "source", "phrase"] as const;
const title = "Tides";
const text = "The ebb.";
const range = { start: 0, end: text.length };

const UNCHANGED_SAVES: Record<string, (library: Library) => Promise<unknown>> = {
  saveBook: (library) =>
    saveBook(library, { bookId, title, author: "", publisher: "", cover: { kind: "none" } }),
  saveBookComment: (library) => saveBookComment(library, { bookId, comment: "" }),
  saveSource: (library) =>
    saveSource(library, { sourceId, bookId, text, pageLabel: "", comment: "" }),
  savePhraseText: (library) => savePhraseText(library, { phraseId, text }),
  savePhraseNote: (library) => savePhraseNote(library, { phraseId, note: "" }),
  reselectPhrase: (library) => reselectPhrase(library, { phraseId, sourceId, range }),
};

test.each(Object.entries(UNCHANGED_SAVES))(
  "%s without changes keeps updatedAt, which decides a merge",
  async (_name, save) => {
    const library = await createTestLibrary();
    await seedBook(library, { id: bookId, title });
    await seedPhrase(library, { id: phraseId, text, source: { id: sourceId, bookId } });
    const snapshot = await readSnapshot(library);

    await save(library);

    expect(await readSnapshot(library)).toEqual(snapshot);
  },
);
