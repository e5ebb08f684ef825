import { parseTitleLine } from "./parseTitleLine";

test.each([
  ["Salt Roads (Mira Okafor)", "Salt Roads", "Mira Okafor"],
  ["Salt Roads (Second Edition) (Okafor, Mira)", "Salt Roads (Second Edition)", "Okafor, Mira"],
  ["Salt Roads (M. (Mira) Okafor)", "Salt Roads", "M. (Mira) Okafor"],
  ["Salt Roads (Mira Okafor;)", "Salt Roads", "Mira Okafor"],
  ["雨の町（潮文庫） (山田 花)", "雨の町（潮文庫）", "山田 花"],
  ["雨の町（潮文庫）", "雨の町（潮文庫）", null],
  ["Salt (and Other) Roads", "Salt (and Other) Roads", null],
  ["Meeting notes (Unknown)", "Meeting notes", null],
  ["Unbalanced :)", "Unbalanced :)", null],
  ["(Untitled)", "(Untitled)", null],
  ["", null, null],
])("splits %j into title %j and author %j", (titleLine, bookTitle, author) => {
  expect(parseTitleLine(titleLine)).toEqual({ bookTitle, author });
});
