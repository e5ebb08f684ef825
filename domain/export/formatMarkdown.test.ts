import { formatMarkdown } from "./formatMarkdown";

const LABELS = {
  noBook: "No book",
  note: "Note",
  tags: "Tags",
  formatPageLabel: (pageLabel: string) => `p. ${pageLabel}`,
};
const PHRASE = { text: "Tide.", pageLabel: null, note: null, tagNames: [], createdAt: new Date(0) };
const BOOK = { title: null, author: null, comment: null, phrases: [PHRASE] };

function formatDocument(books: Parameters<typeof formatMarkdown>[0]) {
  return [...formatMarkdown(books, LABELS)].join("");
}

test("writes a book's details, then each phrase with its page, note and tags", () => {
  const annotated = { ...PHRASE, pageLabel: "7", note: "Why?", tagNames: ["Sea", "Time"] };
  const book = { title: "Salt Roads", author: "Mira Okafor", comment: "Read twice." };

  expect(formatDocument([{ ...book, phrases: [annotated, PHRASE] }]).split("\n\n")).toEqual([
    "# Salt Roads",
    "Mira Okafor",
    "Read twice.",
    "> Tide.",
    "p. 7",
    "**Note:** Why?",
    "**Tags:** Sea, Time",
    "---",
    "> Tide.\n",
  ]);
});

test("phrases without a book get a heading of their own", () => {
  expect(formatDocument([BOOK])).toBe("# No book\n\n> Tide.\n");
});

test("every paragraph of a phrase stays inside its block quote", () => {
  const book = { ...BOOK, phrases: [{ ...PHRASE, text: "One.\n\n# Two." }] };

  expect(formatDocument([book])).toContain("> One.\n>\n> \\# Two.");
});

test("separates books with one blank line", () => {
  expect(formatDocument([BOOK, BOOK])).toContain("> Tide.\n\n# No book");
});
