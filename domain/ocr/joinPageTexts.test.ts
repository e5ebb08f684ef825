import { joinPageTexts } from "./joinPageTexts";

test.each([
  ["continues a sentence", "The ferry left", "before dawn.", "The ferry left before dawn."],
  ["continues a sentence at a name", "It carried", "Marta home.", "It carried Marta home."],
  ["repairs a divided word", "It left the har- ", "bour.", "It left the harbour."],
  ["continues Japanese without a space", "船は岸を", "離れた。", "船は岸を離れた。"],
  ["continues after a title", "We asked Mr.", "Hale.", "We asked Mr. Hale."],
  ["continues at a dialogue tag", "“Has it left?”", "she asked.", "“Has it left?” she asked."],
  ["continues at a quotative particle", "「もう遅い」", "と言った。", "「もう遅い」と言った。"],
  ["starts a paragraph after a sentence", "It left.", "We stayed.", "It left.\nWe stayed."],
  [
    "starts a paragraph after a Japanese quotation",
    "「遅い」",
    "船は出た。",
    "「遅い」\n船は出た。",
  ],
  ["starts a paragraph at a chapter", "It left", "Chapter 2\nRain.", "It left\nChapter 2\nRain."],
  ["keeps line breaks that the user typed", "My note\n\n", "It left.", "My note\n\nIt left."],
  ["returns nextText if firstText is blank", " \n", "It left.", "It left."],
  ["returns firstText if nextText is blank", "the har-", " ", "the har-"],
])("%s", (_description, firstText, nextText, expectedText) => {
  expect(joinPageTexts(firstText, nextText)).toBe(expectedText);
});
