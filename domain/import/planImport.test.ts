import type { ExistingBook, ExistingPhrase } from "./plan/types";
import { planImport } from "./planImport";
import type { Highlight } from "./types";

const BOOK = { id: "book-1", title: "Salt Roads", author: "Mira Okafor", thumbnailPath: null };
const PHRASE = {
  bookId: BOOK.id,
  text: "The tide.",
  anchorText: "The tide.",
  pageLabel: null,
  createdAt: 1_000,
};
const HIGHLIGHT = {
  text: PHRASE.text,
  bookTitle: BOOK.title,
  author: BOOK.author,
  note: null,
  pageLabel: null,
  tagNames: [],
  createdAt: null,
};

function createPlan(
  overrides: Partial<Highlight>[],
  books: ExistingBook[] = [],
  phrases: ExistingPhrase[] = [],
) {
  const highlights = overrides.map((fields, index) => ({
    ...HIGHLIGHT,
    entryNumber: index + 1,
    ...fields,
  }));
  return planImport({ highlights, skippedEntries: [] }, { books, phrases, tagNames: ["Sea"] });
}

describe("books", () => {
  test.each([
    { bookTitle: "SALT  ROADS" },
    { author: "Okafor, Mira" },
    { author: "Okafor, Mira;Lee, Ann" },
    { author: null },
  ])("%j matches the library's book", (fields) => {
    expect(createPlan([fields], [BOOK]).books).toMatchObject([{ book: BOOK }]);
  });

  test("the same title by another author is a new book", () => {
    expect(createPlan([{ author: "Ann Lee" }], [BOOK]).books).toMatchObject([
      { book: { id: null, author: "Ann Lee" } },
    ]);
  });

  test("an exact author outranks a missing one", () => {
    const books = [{ ...BOOK, id: "book-0", author: null }, BOOK];

    expect(createPlan([{}], books).books).toMatchObject([{ book: BOOK }]);
  });

  test("rows with and without the author make one new book", () => {
    expect(createPlan([{ author: null }, { text: "We waited." }]).books).toMatchObject([
      { book: { id: null, author: "Mira Okafor" }, highlights: { length: 2 } },
    ]);
  });

  test("new highlights follow an earlier import into a book that was renamed since", () => {
    const renamedBook = { ...BOOK, title: "My own title" };
    const highlights = [{ createdAt: new Date(PHRASE.createdAt) }, { text: "We waited." }];

    expect(createPlan(highlights, [renamedBook], [PHRASE]).books).toMatchObject([
      { book: renamedBook, highlights: [{ text: "We waited." }] },
    ]);
  });

  test("a new book is not taken for a renamed one while the file still names the original", () => {
    const createdAt = new Date(PHRASE.createdAt);
    const highlights = [{ bookTitle: "Other", createdAt }, { createdAt }];

    expect(createPlan(highlights, [BOOK], [PHRASE]).books).toMatchObject([
      { book: { id: null, title: "Other" } },
    ]);
  });
});

describe("duplicates", () => {
  test.each([
    ["the same text", PHRASE],
    ["other line breaks", { ...PHRASE, text: "The\ntide.", anchorText: "The\ntide." }],
    ["text edited since", { ...PHRASE, text: "The spring tide." }],
  ])("a phrase of the book with %s is a duplicate", (_, phrase) => {
    expect(createPlan([{}], [BOOK], [phrase])).toMatchObject({ books: [], duplicateCount: 1 });
  });

  test("the same text in another book is new", () => {
    expect(createPlan([{ bookTitle: "Other" }], [BOOK], [PHRASE]).phraseCount).toBe(1);
  });

  test("a phrase without a book matches only a highlight without one", () => {
    const plan = createPlan([{}, { bookTitle: null }], [], [{ ...PHRASE, bookId: null }]);

    expect(plan.books).toMatchObject([{ book: { title: "Salt Roads" } }]);
  });

  test("a row that the file repeats is imported once", () => {
    expect(createPlan([{}, {}])).toMatchObject({ phraseCount: 1, duplicateCount: 1 });
  });

  test("the same words on a second page are new", () => {
    const plan = createPlan([{ pageLabel: "7" }, { pageLabel: "90" }], [BOOK], [PHRASE]);

    expect(plan.books).toMatchObject([{ highlights: [{ pageLabel: "90" }] }]);
  });
});

test("lists each tag that the library lacks once, ignoring case and width", () => {
  expect(createPlan([{ tagNames: ["ＳＥＡ", "Time", "time"] }]).newTagNames).toEqual(["Time"]);
});

describe("length limits", () => {
  test.each([
    ["textTooLong", { text: "a".repeat(50_001) }],
    ["bookTitleTooLong", { bookTitle: "a".repeat(301) }],
    ["noteTooLong", { note: "a".repeat(10_001) }],
  ])("%s skips only that entry", (reason, fields) => {
    expect(createPlan([fields, { text: "We waited." }])).toMatchObject({
      phraseCount: 1,
      skippedEntries: [{ entryNumber: 1, reason }],
    });
  });

  test.each([
    ["authorOmitted", { author: "a".repeat(301) }, { author: null }],
    ["pageLabelOmitted", { pageLabel: "1".repeat(21) }, { pageLabel: null }],
    ["tagOmitted", { tagNames: ["a".repeat(31), "sea"] }, { tagNames: ["sea"] }],
    ["phraseShortened", { text: "a".repeat(2_001) }, { text: "a".repeat(2_001) }],
  ])("%s is reported and the entry is imported", (reason, fields, expected) => {
    expect(createPlan([fields])).toMatchObject({
      books: [{ highlights: [expected] }],
      adjustedEntries: [{ entryNumber: 1, reason }],
    });
  });
});

test("the library's phrase on page 3 is not a duplicate of the same words on page 90", () => {
  const plan = createPlan(
    [{ pageLabel: "90" }, { pageLabel: "3" }],
    [BOOK],
    [{ ...PHRASE, pageLabel: "3" }],
  );

  expect(plan.books[0]?.highlights).toMatchObject([{ pageLabel: "90" }]);
});
