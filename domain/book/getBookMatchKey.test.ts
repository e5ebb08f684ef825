import { getBookMatchKey } from "./getBookMatchKey";

test.each([
  ["Marsh, Ida", "Ida Marsh"],
  ["I. R. Marsh", "I.R. MARSH"],
  ["森\u3000葉子", "森葉子"],
])("the authors %s and %s have one key", (firstAuthor, secondAuthor) => {
  expect(getBookMatchKey({ title: "Salt", author: firstAuthor })).toBe(
    getBookMatchKey({ title: " SALT", author: secondAuthor }),
  );
});

test("one title by two authors has two keys", () => {
  expect(getBookMatchKey({ title: "Poems", author: "Ida Marsh" })).not.toBe(
    getBookMatchKey({ title: "Poems", author: "Ida Reed" }),
  );
});
