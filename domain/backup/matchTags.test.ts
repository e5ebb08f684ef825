import { matchTags } from "./matchTags";

const BACKUP_TAG = { id: "a", defaultKey: "life", name: "Living" };
const SAME_ID = { id: "a", defaultKey: null, name: "Renamed" };
const SAME_KEY = { id: "b", defaultKey: "life", name: "人生" };
const SAME_NAME = { id: "c", defaultKey: null, name: "ＬＩＶＩＮＧ" };

test("an id match comes before a default key match", () => {
  expect(matchTags([BACKUP_TAG], [SAME_NAME, SAME_KEY, SAME_ID]).get("a")).toBe(SAME_ID.id);
});

test("a default key match comes before a name match", () => {
  expect(matchTags([BACKUP_TAG], [SAME_NAME, SAME_KEY]).get("a")).toBe(SAME_KEY.id);
});

test("a name matches regardless of case and width", () => {
  expect(matchTags([BACKUP_TAG], [SAME_NAME]).get("a")).toBe(SAME_NAME.id);
});

test("two tags do not match by both lacking a default key", () => {
  expect(matchTags([SAME_ID], [SAME_NAME]).size).toBe(0);
});
