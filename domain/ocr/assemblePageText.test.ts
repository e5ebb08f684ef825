import {
  createBody,
  createColumn,
  createLine,
  createRotatedPage,
} from "@/tests/support/ocrLayouts";

import { assemblePageText } from "./assemblePageText";

const PROSE_LINES = [
  createLine("Winter Tides", 250, 140, 15),
  ...createColumn(["The ferry left before dawn and crossed the har-", "bour without a light."]),
  createLine("Nobody on the quay looked up from the nets", 130, 260),
  createLine("until it had gone.", 100, 290),
  createLine("83", 300, 1000, 15),
];
const PROSE_TEXT =
  "The ferry left before dawn and crossed the harbour without a light.\n" +
  "Nobody on the quay looked up from the nets until it had gone.";

test.each([0, 6, -6])("assembles paragraphs and a page label at %d degrees of skew", (degrees) => {
  const page = createRotatedPage(PROSE_LINES, degrees);

  expect(assemblePageText(page)).toEqual({ text: PROSE_TEXT, pageLabel: "83" });
});

test("ignores the recogniser's block order", () => {
  const page = createRotatedPage([...PROSE_LINES].reverse(), 0);

  expect(assemblePageText(page).text).toBe(PROSE_TEXT);
});

test("reads vertical Japanese from right to left without its furigana", () => {
  const lines = [
    createLine("り、港には誰もいなかった。", 100, 236),
    createLine("ふね", 100, 185, 10),
    createLine("船は夜明け前に岸を離れて沖へ去", 100, 200),
  ];

  expect(assemblePageText(createRotatedPage(lines, 90)).text).toBe(
    "船は夜明け前に岸を離れて沖へ去り、港には誰もいなかった。",
  );
});

test("reads the upper tier of a vertical page before the lower", () => {
  const upperTier = ["船は夜明け前に岸を", "離れて沖へ去り港に", "残った者は網を繕い"];
  const lowerTier = ["ながら潮が満ちるの", "を黙って待ち続けて", "いた。"];
  const lines = [...createColumn(lowerTier, 330), ...createColumn(upperTier, 100)];

  expect(assemblePageText(createRotatedPage(lines, 90)).text).toBe(
    [...upperTier, ...lowerTier].join(""),
  );
});

test("labels a spread with both page numbers", () => {
  const lines = [
    ...createBody(8, 100),
    ...createBody(8, 650),
    createLine("12", 100, 600, 15),
    createLine("13", 1060, 600, 15),
  ];

  expect(assemblePageText(createRotatedPage(lines, 2)).pageLabel).toBe("12-13");
});

test("joins each block in the recogniser's order when lines have no geometry", () => {
  const blocks = [
    { lines: [{ text: "The har-" }, { text: "bour froze." }] },
    { lines: [{ text: "83" }] },
  ];

  expect(assemblePageText({ imageWidth: 100, imageHeight: 100, blocks })).toEqual({
    text: "The harbour froze.\n83",
    pageLabel: null,
  });
});

test("returns empty text for a page without lines", () => {
  expect(assemblePageText(createRotatedPage([], 0))).toEqual({ text: "", pageLabel: null });
});
