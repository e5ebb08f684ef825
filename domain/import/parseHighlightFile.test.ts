import { formatClippings } from "@/tests/support/clippings";

import { parseHighlightFile } from "./parseHighlightFile";

test("a clipping that consists of the word Highlight is not a CSV header", () => {
  const { highlights } = parseHighlightFile(formatClippings([{ text: "Highlight" }]));

  expect(highlights).toMatchObject([{ text: "Highlight", bookTitle: "Salt Roads" }]);
});

test("a CSV cell may contain the clippings separator", () => {
  const { highlights } = parseHighlightFile('Highlight,Title\n"a\n==========\nb",Salt Roads');

  expect(highlights).toMatchObject([{ text: "a\n==========\nb", bookTitle: "Salt Roads" }]);
});
