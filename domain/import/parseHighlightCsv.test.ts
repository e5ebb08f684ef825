import { parseHighlightCsv } from "./parseHighlightCsv";

const READWISE_HEADER =
  "Highlight,Book Title,Book Author,Amazon Book ID,Note,Color,Tags,Location Type,Location,Highlighted at,Document tags";

function parseLines(...lines: string[]) {
  return parseHighlightCsv(lines.join("\r\n"));
}

test("reads Readwise's export", () => {
  const { highlights } = parseLines(
    READWISE_HEADER,
    '"The tide,\r\n""late"".",Salt Roads,Mira Okafor,B01,Why?,blue,"sea,time",location,170,2024-03-05 21:07:08+00:00,novel',
  );

  expect(highlights).toEqual([
    {
      entryNumber: 1,
      text: 'The tide,\n"late".',
      bookTitle: "Salt Roads",
      author: "Mira Okafor",
      note: "Why?",
      pageLabel: "Loc 170",
      tagNames: ["sea", "time"],
      createdAt: new Date("2024-03-05T21:07:08Z"),
    },
  ]);
});

test("reads Readwise's import layout", () => {
  const { highlights } = parseLines(
    "Highlight,Title,Author,URL,Note,Location,Date",
    "Tide.,Salt Roads,Mira Okafor,,Why?,170,2024-03-05 21:07:08",
  );

  expect(highlights).toMatchObject([
    {
      bookTitle: "Salt Roads",
      author: "Mira Okafor",
      note: "Why?",
      pageLabel: "Loc 170",
      createdAt: new Date(2024, 2, 5, 21, 7, 8),
    },
  ]);
});

test("a file with only a Highlight column keeps unquoted commas", () => {
  expect(parseLines("Highlight", "Late, again; still.").highlights).toMatchObject([
    { text: "Late, again; still.", bookTitle: null, createdAt: null },
  ]);
});

test.each([
  ["semicolons", ["Highlight;Title", "Late, again.;Salt Roads"]],
  ["tabs", ["Highlight\tTitle", "Late, again.\tSalt Roads"]],
  ["a byte order mark", ['\uFEFF"Highlight",Title', '"Late, again.",Salt Roads']],
  ["header case and spacing", [" HIGHLIGHT ,book_title", '"Late, again.",Salt Roads']],
  ["a space after the last cell", ["Highlight,Title", '"Late, again.","Salt Roads" ']],
  ["column order", ["Title,Highlight", 'Salt Roads,"Late, again."']],
  ["empty rows", ["", "Highlight,Title", ",", '"Late, again.",Salt Roads', "", " , ,"]],
  ["a title above the header", ["Highlight", "", "Highlight;Title", "Late, again.;Salt Roads"]],
])("%s: the result equals that of the plain file", (_, lines) => {
  expect(parseLines(...lines)).toEqual(parseLines("Highlight,Title", '"Late, again.",Salt Roads'));
});

test.each([
  ["page", "12", "12"],
  ["page", "xii", "xii"],
  ["location", "1300.0", "Loc 1300"],
  ["Location", '"1,300"', "Loc 1300"],
  ["order", "3", null],
  ["offset", "5120", null],
  ["", "0", null],
])("location type %j with value %s gives the label %j", (type, location, pageLabel) => {
  const { highlights } = parseLines("Highlight,Location Type,Location", `a,${type},${location}`);

  expect(highlights).toMatchObject([{ pageLabel }]);
});

test("an unquoted tab-separated cell may start with a quotation mark", () => {
  const { highlights } = parseLines("Highlight\tTitle", '"Wait," she said.\tSalt Roads', "Tide.\t");

  expect(highlights).toMatchObject([
    { text: '"Wait," she said.', bookTitle: "Salt Roads" },
    { text: "Tide." },
  ]);
});

test("one unambiguous date settles the day and month order of the column", () => {
  const { highlights } = parseLines("Highlight,Date", "a,01/02/2024", "b,25/02/2024");

  expect(highlights[0]?.createdAt).toEqual(new Date(2024, 1, 1));
});

test.each([
  [",Salt Roads", "emptyText"],
  ["Late, again.,Salt Roads", "extraCells"],
  ['"Late,Salt Roads', "unbalancedQuotes"],
])("skips the row %s as %s and keeps the others", (row, reason) => {
  expect(parseLines("Highlight,Title", "Tide.,Salt Roads", row)).toMatchObject({
    highlights: [{ text: "Tide." }],
    skippedEntries: [{ entryNumber: 2, reason }],
  });
});

test("reports a file that has no Highlight column", () => {
  expect(parseLines("Title,Author", "Salt Roads,Mira Okafor")).toMatchObject({
    highlights: [],
    skippedEntries: [{ reason: "missingHighlightColumn" }],
  });
});

test("an unquoted tab-separated file keeps its dialogue when a cell has two quotation marks", () => {
  const { highlights } = parseLines("Highlight\tTitle", '"Go," she said.\tA', 'Type "" here.\tA');

  expect(highlights.map(({ text }) => text)).toEqual(['"Go," she said.', 'Type "" here.']);
});

describe("a stray quotation mark", () => {
  test.each([
    '"He said "hi" and\nthen, slowly, he left\nat last",Tides,Ash',
    '"He said "hi and\nleft at last",Tides,Ash',
  ])("in %j imports no fragment of that row", (row) => {
    const { highlights } = parseLines("Highlight,Title,Author", row, "Tide.,Tides,Ash");

    expect(highlights.map(({ text }) => text)).toEqual(["Tide."]);
  });

  test.each(['"Stop" he said,A', '"Stop he said,A', '"He said "stop" twice",A', 'Stop,"A'])(
    "in %s skips only that row",
    (row) => {
      const result = parseLines("Highlight,Title", row, "Tide.,B", '"Late,', '""again"".",C');

      expect(result).toMatchObject({
        highlights: [
          { entryNumber: 2, text: "Tide.", bookTitle: "B" },
          { entryNumber: 3, text: 'Late,\n"again".', bookTitle: "C" },
        ],
        skippedEntries: [{ entryNumber: 1, reason: "unbalancedQuotes" }],
      });
    },
  );

  test("in a tab-separated file does not split a later multi-line cell", () => {
    const { highlights } = parseLines("Highlight\tTitle", '"Stop\tA', '"Late,', 'again."\tB');

    expect(highlights).toMatchObject([{ text: "Late,\nagain.", bookTitle: "B" }]);
  });

  test("in consecutive rows is reported with each row's text", () => {
    const { skippedEntries } = parseLines("Title,Highlight", 'A,"Stop', 'B,"Go" she said');

    expect(skippedEntries).toMatchObject([
      { bookTitle: "A", text: '"Stop' },
      { bookTitle: "B", text: '"Go" she said' },
    ]);
  });

  test("above the header does not hide the header", () => {
    expect(parseLines('"Salt Roads" notes', "Highlight,Title", "Tide.,A")).toMatchObject({
      highlights: [{ text: "Tide." }],
      skippedEntries: [],
    });
  });

  test.each([
    ["highlight", ['"We waited.', 'He said "stop", twice.', 'We left.",A,Why?']],
    ["note", ['"Stop" he said,A,"Why?', 'Ask."']],
  ])("in a row with a multi-line %s imports no part of that row", (_, lines) => {
    const { highlights } = parseLines("Highlight,Title,Note", ...lines, "Tide.,B,");

    expect(highlights).toMatchObject([{ text: "Tide." }]);
  });

  test("is not paired with another one beyond a complete row", () => {
    const { highlights } = parseLines("Highlight,Title", '"Go" or "stay,A', "Tide.,B", 'Late.",C');

    expect(highlights).toMatchObject([{ text: "Tide." }, { text: 'Late."' }]);
  });
});
