import fc from "fast-check";

import { sanitizeText } from "@/domain/text/sanitizeText";
import { formatClippings } from "@/tests/support/clippings";

import { parseHighlightCsv } from "./parseHighlightCsv";
import { parseKindleClippings } from "./parseKindleClippings";
import type { HighlightParseResult } from "./types";

const OPTIONS = { seed: 5, numRuns: 300 };

/** Random sequences of `fragments` and arbitrary text, which reach deeper than noise alone. */
function createFileArbitrary(fragments: string[]) {
  const part = fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: "binary", maxLength: 4 }));
  return fc.array(part, { maxLength: 40, size: "max" }).map((parts) => parts.join(""));
}

function listTexts({ highlights }: HighlightParseResult): string[] {
  return highlights
    .flatMap(({ text, bookTitle, author, note, tagNames }) => [
      text,
      // The parsers join several title lines, and several notes, with these separators.
      ...[bookTitle, author, note].flatMap((value) => value?.split(/; ?|\n\n/) ?? []),
      ...tagNames,
    ])
    .map((text) => text.trim());
}

const kindleFile = createFileArbitrary([
  formatClippings([{ text: "The tide", position: "Location 10-12" }]),
  formatClippings([{ text: "Why?", kind: "Note", position: "Location 12" }]),
  "\n- 7ページ|位置No. 98-999999999のハイライト |作成日: 2024年13月40日\n",
  ..."\n==========\n,\r\n,(,),<,>,\0,\ud800".split(","),
]);
const csvFile = createFileArbitrary(['"', ",", ";", "\t", "\r\n", "'", "-", "tide", "1/2/24"]).map(
  (rows) => `Highlight,Title,Note,Tags,Date\n${rows}`,
);

test("parseKindleClippings returns only text that is in the file", () => {
  fc.assert(
    fc.property(kindleFile, (fileText) => {
      for (const text of listTexts(parseKindleClippings(fileText))) {
        expect(sanitizeText(fileText)).toContain(text);
      }
    }),
    OPTIONS,
  );
});

test("parseHighlightCsv returns only text that is in the file, quoting aside", () => {
  fc.assert(
    fc.property(csvFile, (fileText) => {
      for (const text of listTexts(parseHighlightCsv(fileText))) {
        expect(sanitizeText(fileText).replaceAll('"', "")).toContain(text.replaceAll('"', ""));
      }
    }),
    OPTIONS,
  );
});

test.each([parseKindleClippings, parseHighlightCsv])(
  "%p neither throws nor returns a blank highlight, whatever the file",
  (parseFile) => {
    fc.assert(
      fc.property(fc.oneof(kindleFile, csvFile, fc.string({ unit: "binary" })), (fileText) => {
        expect(parseFile(fileText).highlights.map(({ text }) => text.trim())).not.toContain("");
      }),
      OPTIONS,
    );
  },
);
