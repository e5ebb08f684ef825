import { splitIntoBlocks } from "./splitIntoBlocks";

function listBlockTexts(text: string) {
  return splitIntoBlocks(text).map(({ start, end }) => text.slice(start, end));
}

test("splitIntoBlocks keeps a short text whole", () => {
  expect(listBlockTexts("Low tide.\nNo boats.")).toEqual(["Low tide.\nNo boats."]);
});

test("splitIntoBlocks divides at line breaks and keeps each indent", () => {
  const paragraph = `\u3000${"雨が降る。".repeat(400)}`;

  expect(listBlockTexts(`${paragraph}\n${paragraph}`)).toEqual([paragraph, paragraph]);
});

test("splitIntoBlocks divides one long paragraph between sentences", () => {
  expect(listBlockTexts("雨が降る。".repeat(1_000))).toEqual([
    "雨が降る。".repeat(800),
    "雨が降る。".repeat(200),
  ]);
});
