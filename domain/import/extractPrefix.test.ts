import { extractPrefix } from "./extractPrefix";

test("returns text of exactly the phrase limit unchanged", () => {
  expect(extractPrefix("a".repeat(2_000))).toHaveLength(2_000);
});

test("ends at the last whole sentence that fits", () => {
  const sentence = "The tide came in late again. ";

  expect(extractPrefix(sentence.repeat(100))).toBe(sentence.repeat(68).trim());
});

test("ends at a word when the first sentences are too short an opening", () => {
  expect(extractPrefix(`No. Then ${"onward ".repeat(400)}`)).toMatch(/^No\. Then( onward){284}$/);
});

test("never splits a surrogate pair", () => {
  expect(extractPrefix(`あ${"𠮷".repeat(1_500)}`)).toBe(`あ${"𠮷".repeat(999)}`);
});
