import { parseMetadataLine } from "./parseMetadataLine";

// A metadata line for each device language, with its words for highlight, note and bookmark.
const LANGUAGES = [
  ["- Your KIND on page 7 | Location 98-102 | Added on", "Highlight", "Note", "Bookmark"],
  ["- Your KIND on page 7 | location 98-102 | Added on", "Highlight", "Note", "Bookmark"],
  ["- KIND auf Seite 7 | bei Position 98-102 | Hinzugefügt", "Markierung", "Notiz", "Lesezeichen"],
  ["- KIND en la página 7 | posición 98-102 | Añadido el", "subrayado", "nota", "marcador"],
  ["- Votre KIND sur la page 7 | emplacement 98-102 | Ajouté", "surlignement", "note", "signet"],
  ["- KIND a pagina 7 | posizione 98-102 | Aggiunto", "evidenziazione", "nota", "segnalibro"],
  ["- Je KIND op pagina 7 | locatie 98 t/m 102 | Toegevoegd", "highlight", "notitie", "bladwijzer"],
  ["- KIND na página 7 | posição 98-102 | Adicionado:", "destaque", "nota", "marcador de página"],
  ["– KIND на странице 7 | Место 98–102 | Добавлено:", "выделенный отрывок", "заметка", "закладка"],
  ["- 7ページ|位置No. 98-102のKIND |作成日:", "ハイライト", "メモ", "ブックマーク"],
  ["- 您在第 7 页（位置 #98-102）的KIND | 添加于", "标注", "笔记", "书签"],
];

describe.each(LANGUAGES)("%s", (template, ...kindWords) => {
  const results = kindWords.map((word) => parseMetadataLine(template.replace("KIND", word)));

  test("distinguishes the three kinds", () => {
    expect(results.map(({ kind }) => kind)).toEqual(["highlight", "note", "bookmark"]);
  });

  test("reads the page and locations", () => {
    expect(results[0]).toMatchObject({ page: "7", locations: { first: 98, last: 102 } });
  });
});

test.each([
  ["- Highlight Loc. 1208-11  | Added on", 1208, 1211],
  ["- Your Highlight at location 1,208-1,211 | Added on", 1208, 1211],
  ["- Mi subrayado Posición 620 - 621 | Añadido el", 620, 621],
  ["- 位置 No.  64のハイライト |作成日:", 64, 64],
  ["– Ваш выделенный отрывок в месте 5–6 | Добавлено:", 5, 6],
])("reads locations without a page from %s", (line, first, last) => {
  expect(parseMetadataLine(line)).toMatchObject({ page: null, locations: { first, last } });
});

test.each([
  ["- Your Highlight on page 41-41 | Added on", "41"],
  ["- Your Highlight on page 41-42 | Added on", "41-42"],
  ["- Your Highlight on page xiv-xiv | Added on", "xiv"],
  ["- ハイライト ページ41 | 追加日：", "41"],
  ["- 我的标注 第41页 | 已添加至", "41"],
])("reads a page without locations from %s", (line, page) => {
  expect(parseMetadataLine(line)).toMatchObject({ page, locations: null });
});

test("a clipped article counts as a highlight", () => {
  expect(parseMetadataLine("- Clip This Article at Location 4 | Added on").kind).toBe("highlight");
});
