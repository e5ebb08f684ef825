import { parseSearchResponse } from "./parseSearchResponse";

const WORK = {
  key: "/works/OL1W",
  title: "Tide Tables",
  author_name: ["Mina Okada"],
  publisher: ["Quay Books", "Harbour Press"],
  cover_i: 11,
};

function parseWork(overrides: object) {
  return parseSearchResponse({ docs: [{ ...WORK, ...overrides }] })[0];
}

test("a work becomes a hit", () => {
  expect(parseWork({})).toEqual({
    externalId: "/works/OL1W",
    title: "Tide Tables",
    authors: ["Mina Okada"],
    publisher: "Quay Books",
    thumbnailUrl: "https://covers.openlibrary.org/b/id/11-M.jpg?default=false",
  });
});

test("the matching edition supplies the title, publisher and cover", () => {
  const edition = { key: "/books/OL2M", title: "潮見表", publisher: ["港書房"], cover_i: 22 };

  expect(parseWork({ editions: { docs: [edition] } })).toMatchObject({
    externalId: "/works/OL1W",
    title: "潮見表",
    publisher: "港書房",
    thumbnailUrl: expect.stringContaining("/22-M.jpg"),
  });
});

test("an edition without a publisher does not take another edition's", () => {
  expect(parseWork({ editions: { docs: [{}] } })).toMatchObject({ publisher: undefined });
});

test("a record with only a key and a title is a hit", () => {
  expect(parseSearchResponse({ docs: [{ key: WORK.key, title: WORK.title }] })).toEqual([
    { externalId: WORK.key, title: WORK.title, authors: [] },
  ]);
});

test("a field with an unexpected value counts as absent", () => {
  const hit = parseWork({ author_name: null, publisher: 7, cover_i: -1, editions: "none" });

  expect(hit).toEqual({ externalId: WORK.key, title: WORK.title, authors: [] });
});

test("a repeated author is listed once", () => {
  expect(parseWork({ author_name: ["Mina Okada", "Mina Okada"] })?.authors).toEqual(["Mina Okada"]);
});

test("a record without a key or a title does not hide the other records", () => {
  const hits = parseSearchResponse({
    docs: [null, { title: "No key" }, { key: "/works/OL9W" }, WORK],
  });

  expect(hits.map((hit) => hit.title)).toEqual(["Tide Tables"]);
});
