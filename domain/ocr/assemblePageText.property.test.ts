import * as fc from "fast-check";

import { MAX_LENGTH } from "@/domain/limits";
import { BODY_TEXT, createLine, createRotatedPage } from "@/tests/support/ocrLayouts";

import { assemblePageText } from "./assemblePageText";
import { listBlockTexts } from "./listBlockTexts";
import { listPageLines } from "./listPageLines";
import type { OcrPage } from "./types";

const PARAMETERS = { seed: 4, numRuns: 300 };

const latinText = fc.constantFrom(
  BODY_TEXT,
  "the har-",
  "“Yes.”",
  "83",
  "xii",
  "9:41",
  "WINTER TIDES",
);
const anyText = fc.oneof(
  latinText,
  fc.constantFrom("船は岸を離れた。", "ふね", "Loc 512"),
  fc.string({ unit: "grapheme" }),
);
const coordinate = fc.integer({ min: -50, max: 1200 });

function generatePage(text: fc.Arbitrary<string>, maxLineCount: number): fc.Arbitrary<OcrPage> {
  const line = fc
    .tuple(text, fc.constantFrom(0, 100, 130, 650), coordinate, fc.constantFrom(10, 15, 20, 30))
    .map((parameters) => createLine(...parameters));
  return fc
    .tuple(fc.array(line, { maxLength: maxLineCount, size: "max" }), fc.constantFrom(0, 5, 90, 180))
    .map(([lines, degrees]) => createRotatedPage(lines, degrees));
}

const frame = fc.record({
  left: coordinate,
  top: coordinate,
  width: coordinate,
  height: coordinate,
});
const irregularLine = fc.record({
  text: anyText,
  frame: fc.option(frame, { nil: undefined, freq: 30 }),
});
const irregularPage = fc.record({
  imageWidth: coordinate,
  imageHeight: coordinate,
  blocks: fc.array(fc.record({ lines: fc.array(irregularLine) }), { maxLength: 3 }),
});
const anyPage = fc.oneof(generatePage(anyText, 40), irregularPage);

/** Returns the non-space characters of `text` that remain after removing those of `otherText`. */
function subtractCharacters(text: string, otherText: string) {
  return [...otherText].reduce(
    (rest, character) => rest.replace(character, ""),
    text.replace(/\s/g, ""),
  );
}

test("assemblePageText adds no character that was not recognised", () => {
  const property = fc.property(anyPage, (page) => {
    const recognizedText = listBlockTexts(page).flat().join("");

    expect(subtractCharacters(assemblePageText(page).text, recognizedText)).toBe("");
  });

  fc.assert(property, PARAMETERS);
});

test("assemblePageText removes only hyphens from a close-up of three lines", () => {
  const property = fc.property(generatePage(latinText, 3), (page) => {
    const recognizedText = listBlockTexts(page).flat().join("");

    expect(subtractCharacters(recognizedText, assemblePageText(page).text)).toMatch(/^-*$/);
  });

  fc.assert(property, PARAMETERS);
});

test("assemblePageText returns a pageLabel within the length limit", () => {
  const property = fc.property(anyPage, (page) => {
    expect(assemblePageText(page).pageLabel?.length ?? 0).toBeLessThanOrEqual(MAX_LENGTH.pageLabel);
  });

  fc.assert(property, PARAMETERS);
});

test("listPageLines returns each recognised line exactly once", () => {
  const property = fc.property(anyPage, (page) => {
    const lines = listPageLines(page).split("\n").filter(Boolean);

    expect(lines.sort()).toEqual(listBlockTexts(page).flat().sort());
  });

  fc.assert(property, PARAMETERS);
});
