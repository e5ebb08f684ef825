import { removeLimitNotice } from "./removeLimitNotice";

test.each([
  "<You have reached the clipping limit for this item>",
  "<Sie haben die maximale Anzahl an Markierungen für diesen Inhalt erreicht>",
  "<Has alcanzado el límite de recortes para este elemento>",
  "<Vous avez atteint la limite d’extraits pour cet élément>",
  "<Hai raggiunto il limite di ritagli per questo elemento>",
  "<Je hebt de knipsellimiet voor dit item bereikt>",
  "<Você atingiu o limite de recortes para este item>",
  "<Вы достигли максимального количества вырезок>",
  "<このアイテムのクリップの上限に達しました>",
  "<您已达到本内容的剪贴上限>",
])("removes %s", (notice) => {
  expect(removeLimitNotice(notice)).toBe("");
});

test("keeps the words that precede the notice", () => {
  expect(removeLimitNotice("雨が上がる <このアイテムのクリップの上限に達しました>")).toBe(
    "雨が上がる",
  );
});

test.each([
  "#include <linux/limits.h>",
  '<input type="text" name="limit">',
  "<She said nothing at all>",
  "We had reached the limit of the map.",
])("leaves %s unchanged", (text) => {
  expect(removeLimitNotice(text)).toBe(text);
});
