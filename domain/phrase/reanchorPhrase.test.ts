import { reanchorPhrase } from "./reanchorPhrase";

const PHRASE = { start: 4, end: 8, anchorText: "tlde", text: "tide", rangeValid: true };

test("reanchorPhrase searches for anchorText before the edited text", () => {
  expect(reanchorPhrase("low tide, tlde", PHRASE)).toMatchObject({ start: 10, anchorText: "tlde" });
});

test("reanchorPhrase replaces anchorText when only the edited text matches", () => {
  expect(reanchorPhrase("the low tide", PHRASE)).toEqual({
    start: 8,
    end: 12,
    anchorText: "tide",
    rangeValid: true,
  });
});

test("reanchorPhrase invalidates a phrase that is absent and keeps its offsets", () => {
  expect(reanchorPhrase("dry", PHRASE)).toMatchObject({ start: 4, end: 8, rangeValid: false });
});

test("reanchorPhrase restores an invalid phrase whose text is back", () => {
  expect(reanchorPhrase("tide", { ...PHRASE, rangeValid: false }).rangeValid).toBe(true);
});
