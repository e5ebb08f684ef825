import * as fc from "fast-check";

import { splitSentences } from "./splitSentences";

function listSentences(text: string) {
  return splitSentences(text).map(({ start, end }) => text.slice(start, end));
}

test.each([
  ["periods, questions and exclamations", ["It left.", "Did it?", "It did!"]],
  ["closing quotes and brackets", ["“It left.”", "(We saw it.)", "So be it."]],
  ["the pronoun I", ["So did I.", "Then it rained."]],
  ["an ellipsis before a capital", ["It left…", "Nobody spoke."]],
  ["a spaced ellipsis before a capital", ["It left. . . .", "Nobody spoke."]],
  ["a note reference", ["It left.[3]", "Nobody spoke."]],
  ["an abbreviation that ends a sentence", ["Bring rope, oars, etc.", "Then wait."]],
])("splits after %s", (_description, sentences) => {
  expect(listSentences(sentences.join(" "))).toEqual(sentences);
});

test.each([
  ["terminators", ["船は出た。", "本当？", "本当だ！", "そうか。"]],
  ["closing brackets", ["「もう遅い。」", "船は出た。"]],
  ["periods before an ellipsis", ["船は出た。", "……そうか。"]],
])("splits after Japanese %s", (_description, sentences) => {
  expect(listSentences(sentences.join(""))).toEqual(sentences);
});

test.each([
  ["after a heading", ["The Crossing", "The ferry left before dawn and nobody saw it go."]],
  ["between Japanese quotations", ["「出たか」", "「出た」"]],
  ["between numbered items", ["1. Two oars", "2. One lamp"]],
  ["between bulleted items", ["- two oars", "- one lamp"]],
])("splits at a line break %s", (_description, sentences) => {
  expect(listSentences(sentences.join("\n"))).toEqual(sentences);
});

test("splits at a blank line", () => {
  expect(listSentences("low tide\r\n\r\none boot")).toEqual(["low tide", "one boot"]);
});

test.each([
  ["titles", "Mr. Hale met Dr. Lind."],
  ["initials", "It was J. R. Okafor of the U.S. Navy."],
  ["decimals and references", "It rose 3.5 metres (see p. 12)."],
  ["an ellipsis in mid-sentence", "It was... late, and… I slept."],
  ["a dialogue tag", "“Has it left?” she asked."],
  ["a dialogue tag with a name", "“Wait!” Mrs. Lind cried."],
  ["a quotative particle", "「もう遅い。」と彼は言った。"],
  ["a full-width decimal", "水深は３．５メートルだ。"],
  [
    "hard line wraps",
    "The ferry left before dawn and carried\nMarta across the sound to the\nisland.",
  ],
  ["a title before a hard line wrap", "We asked Mr.\nHale."],
  ["Japanese hard line wraps", "船は夜明け前に岸を離れて沖へ去\nり、港には誰もいなかった。"],
])("does not split at %s", (_description, sentence) => {
  expect(listSentences(sentence)).toEqual([sentence]);
});

test("returns ranges in UTF-16 code units without surrounding spaces", () => {
  expect(splitSentences("\u3000𩸽だ。 Yes. ")).toEqual([
    { start: 1, end: 5 },
    { start: 6, end: 10 },
  ]);
});

test("returns no range for blank text", () => {
  expect(splitSentences(" \n ")).toEqual([]);
});

describe("for any text", () => {
  const PARAMETERS = { seed: 4, numRuns: 300 };
  const token = fc.constantFrom("Mr", "I", "it", "船", "と", "𩸽", ..." \n\u3000.?…。”「」");
  const anyText = fc.oneof(
    fc.string({ unit: token, size: "medium" }),
    fc.string({ unit: "binary" }),
  );

  test("the sentences hold every non-space character once, in order", () => {
    const property = fc.property(anyText, (text) => {
      expect(listSentences(text).join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    });

    fc.assert(property, PARAMETERS);
  });

  test("each sentence starts and ends with a non-space character", () => {
    const property = fc.property(anyText, (text) => {
      for (const sentence of listSentences(text)) expect(sentence).toMatch(/^\S(.*\S)?$/s);
    });

    fc.assert(property, PARAMETERS);
  });

  test("no range splits a surrogate pair", () => {
    const property = fc.property(anyText, (text) => {
      for (const sentence of listSentences(text)) expect(sentence.isWellFormed()).toBe(true);
    });

    fc.assert(property, PARAMETERS);
  });
});

test("splits Japanese quotations that follow each other on one line", () => {
  expect(splitSentences("「出たか」「出た」")).toEqual([
    { start: 0, end: 5 },
    { start: 5, end: 9 },
  ]);
});
