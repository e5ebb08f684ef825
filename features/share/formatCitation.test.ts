import { createI18n } from "@/i18n/createI18n";

import { formatCitation } from "./formatCitation";

const { t } = createI18n("en");
const PHRASE = {
  text: "Salt keeps.",
  pageLabel: "83",
  book: { title: "The Salt Road", author: "Ida Marsh" },
};

test("formatCitation names the author, title and page", () => {
  expect(formatCitation(t, PHRASE)).toBe("“Salt keeps.”\n— Ida Marsh, The Salt Road, p. 83");
});

test("formatCitation follows Japanese convention in Japanese", () => {
  const phrase = {
    text: "塩は残る。",
    pageLabel: "83",
    book: { title: "塩の道", author: "森葉子" },
  };

  expect(formatCitation(createI18n("ja").t, phrase)).toBe(
    "「塩は残る。」\n— 森葉子『塩の道』83ページ",
  );
});

test("formatCitation does not quote a quotation twice", () => {
  expect(formatCitation(t, { text: "“Salt keeps.”", pageLabel: null, book: null })).toBe(
    "“Salt keeps.”",
  );
});

test("formatCitation keeps text that looks like a translation template", () => {
  const text = "Pay $& or $$5 for {{title}} and $t(common.cancel).";

  expect(formatCitation(t, { text, pageLabel: null, book: null })).toBe(`“${text}”`);
});
