import { formatClippings } from "@/tests/support/clippings";

import { parseKindleClippings } from "./parseKindleClippings";

function parseClippings(...clippings: Parameters<typeof formatClippings>[0]) {
  const { highlights, skippedEntries } = parseKindleClippings(formatClippings(clippings));
  return {
    highlights,
    texts: highlights.map(({ text }) => text),
    notes: highlights.map(({ note }) => note),
    skipped: skippedEntries.map(({ entryNumber, reason }) => [entryNumber, reason]),
  };
}

describe("entries", () => {
  test("reads every field despite CRLF and a byte order mark before each title", () => {
    const { highlights } = parseClippings(
      { text: "First." },
      { text: "The tide\r\n\r\ncame late.", position: "page 12 | Location 170-172" },
    );

    expect(highlights[1]).toEqual({
      entryNumber: 2,
      text: "The tide\n\ncame late.",
      bookTitle: "Salt Roads",
      author: "Okafor, Mira",
      note: null,
      pageLabel: "12",
      tagNames: [],
      createdAt: new Date(2024, 2, 5, 21, 7, 8),
    });
  });

  test("labels a highlight that has no page with its first location", () => {
    const { highlights } = parseClippings({ text: "Tide.", position: "Location 170-172" });

    expect(highlights).toMatchObject([{ pageLabel: "Loc 170" }]);
  });

  test("keeps the text when the date is unreadable", () => {
    const { highlights } = parseClippings({ text: "Tide.", date: "Someday, 40 March 2024" });

    expect(highlights).toMatchObject([{ text: "Tide.", createdAt: null }]);
  });

  test.each([
    ["", null, null],
    ["- 12 Rules - (Ann Lee)", "- 12 Rules -", "Ann Lee"],
    ["Salt Roads (Mira Okafor\nAnn Lee)", "Salt Roads", "Mira Okafor; Ann Lee"],
  ])("finds the metadata line under the title %j", (titleLine, bookTitle, author) => {
    const { highlights } = parseClippings({ titleLine, text: "- 3 eggs" });

    expect(highlights).toMatchObject([{ text: "- 3 eggs", pageLabel: "7", bookTitle, author }]);
  });

  test("skips a bookmark, an empty body and the clipping-limit notice, each with its reason", () => {
    const { texts, skipped } = parseClippings(
      { kind: "Bookmark" },
      { text: " \r\n" },
      { text: " <You have reached the clipping limit for this item>" },
    );

    expect(texts).toEqual([]);
    expect(skipped).toEqual([
      [1, "bookmark"],
      [2, "emptyText"],
      [3, "clippingLimit"],
    ]);
  });

  test("reports an entry without a metadata line and reads the rest", () => {
    const fileText = `stray words\n==========\n${formatClippings([{ text: "Tide." }])}`;

    expect(parseKindleClippings(fileText)).toMatchObject({
      highlights: [{ text: "Tide." }],
      skippedEntries: [{ entryNumber: 1, reason: "unrecognizedEntry", text: "stray words" }],
    });
  });
});

describe("resized highlights", () => {
  test("the last version wins, even when it is shorter", () => {
    const { texts, skipped } = parseClippings(
      { text: "The tide", position: "Location 10-10" },
      { text: "The tide came in late.", position: "Location 10-12" },
      { text: "came in late.", position: "Location 11-12" },
    );

    expect(texts).toEqual(["came in late."]);
    expect(skipped).toEqual([
      [1, "superseded"],
      [2, "superseded"],
    ]);
  });

  test.each([
    ["different text at a shared location", { text: "We waited.", position: "Location 12-13" }],
    ["nested text at other locations", { text: "tide", position: "Location 40-40" }],
    ["nested text in another book", { text: "tide", position: "Location 10", titleLine: "Other" }],
  ])("keeps %s", (_, second) => {
    const { texts } = parseClippings(
      { text: "The tide came.", position: "Location 10-12" },
      second,
    );

    expect(texts).toEqual(["The tide came.", second.text]);
  });

  test.each([
    ["The party started late.", "art"],
    ["art", "The party started late."],
  ])("keeps %j and %j, where one is only part of a word in the other", (first, second) => {
    const position = "Location 12";
    const { texts } = parseClippings({ text: first, position }, { text: second, position });

    expect(texts).toEqual([first, second]);
  });

  test("on a page without locations, only identical text is a repeat", () => {
    const { texts } = parseClippings(
      { text: "The tide came." },
      { text: "tide" },
      { text: "tide" },
    );

    expect(texts).toEqual(["The tide came.", "tide"]);
  });
});

describe("notes", () => {
  const highlight = { text: "The tide came.", position: "Location 10-12" };
  const note = { kind: "Note", text: "Why?", position: "Location 12" } as const;

  test("attaches a note that follows its highlight", () => {
    expect(parseClippings(highlight, note).notes).toEqual(["Why?"]);
  });

  test("attaches a note that precedes its highlight", () => {
    expect(parseClippings(note, highlight).notes).toEqual(["Why?"]);
  });

  test("prefers the highlight that ends at the note to the one that starts there", () => {
    const next = { text: "We waited.", position: "Location 12-14" };

    expect(parseClippings(highlight, next, note).notes).toEqual(["Why?", null]);
  });

  test("moves a note to the resized version of its highlight", () => {
    const resized = { text: "The tide", position: "Location 10-10" };

    expect(parseClippings(highlight, note, resized).notes).toEqual(["Why?"]);
  });

  test("keeps only the last version of an extended note", () => {
    expect(parseClippings(highlight, note, { ...note, text: "Why? Ask." }).notes).toEqual([
      "Why? Ask.",
    ]);
  });

  test("a later note at the same location supersedes the earlier one", () => {
    expect(parseClippings(highlight, { ...note, text: "Wyh?" }, note)).toMatchObject({
      notes: ["Why?"],
      skipped: [[2, "superseded"]],
    });
  });

  test("joins notes at different locations of one highlight", () => {
    const otherNote = { ...note, text: "Ask.", position: "Location 11" };

    expect(parseClippings(highlight, note, otherNote).notes).toEqual(["Why?\n\nAsk."]);
  });

  test("keeps both notes at a location where two highlights end", () => {
    const next = { text: "We waited.", position: "Location 12" };
    const { notes } = parseClippings(highlight, next, note, { ...note, text: "Ask." });

    expect(notes).toEqual([null, "Why?\n\nAsk."]);
  });

  test("keeps the notes of both a sentence and a word inside it", () => {
    const word = { text: "came", position: "Location 12" };
    const { notes } = parseClippings(highlight, note, word, { ...note, text: "Ask." });

    expect(notes).toEqual(["Why?\n\nAsk."]);
  });

  test("joins different notes on a page without locations", () => {
    const { notes } = parseClippings(
      { text: "One." },
      { kind: "Note", text: "Why?" },
      { kind: "Note", text: "Ask." },
    );

    expect(notes).toEqual(["Why?\n\nAsk."]);
  });

  test("reports a note whose book has no highlight at its location", () => {
    const { notes, skipped } = parseClippings(highlight, { ...note, titleLine: "Other" });

    expect(notes).toEqual([null]);
    expect(skipped).toEqual([[2, "noteWithoutHighlight"]]);
  });

  test("on a page without locations, a note joins the highlight before it, as in KOReader", () => {
    const { notes } = parseClippings(
      { text: "One." },
      { text: "Two." },
      { kind: "Note", text: "Why?" },
      { text: "Three." },
    );

    expect(notes).toEqual([null, "Why?", null]);
  });

  test("a highlight made at the same time as the note outranks the one before it", () => {
    const date = "Tuesday, March 5, 2024 11:00:00 PM";
    const { notes } = parseClippings(
      { text: "One." },
      { kind: "Note", text: "Why?", date },
      { text: "Two.", date },
    );

    expect(notes).toEqual([null, "Why?"]);
  });
});
