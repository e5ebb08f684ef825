import { listTags } from "@/database/queries/tags";
import { TAG_COLORS } from "@/domain/tag/tagColors";
import { en } from "@/i18n/en";
import { createTestLibrary, type TestLibrary } from "@/tests/support/createTestLibrary";
import { getTagId } from "@/tests/support/seedLibrary";

import { removeTag, restoreDefaultTags, saveTag } from "./tagOperations";

const color = TAG_COLORS.red;
let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
});

test.each([" école ", "ÉＣＯＬＥ"])(
  "the database refuses %j as a duplicate of École",
  async (name) => {
    await saveTag(library, { name: "École", color });

    await expect(saveTag(library, { name, color })).rejects.toThrow();
  },
);

test("restoreDefaultTags appends a deleted default", async () => {
  await removeTag(library, await getTagId(library, "Life/Values"));

  await restoreDefaultTags(library, en.tags.defaultNames);

  expect((await library.database.runQuery(listTags)).at(-1)).toMatchObject({
    name: "Life/Values",
    isDefault: true,
  });
});

test("restoreDefaultTags does not duplicate a renamed default", async () => {
  await saveTag(library, { id: await getTagId(library, "Life/Values"), name: "Living", color });

  expect(await restoreDefaultTags(library, en.tags.defaultNames)).toBe(0);
});

test("restoreDefaultTags skips a default whose name a custom tag has", async () => {
  await removeTag(library, await getTagId(library, "Life/Values"));
  await saveTag(library, { name: "life/values", color });

  expect(await restoreDefaultTags(library, en.tags.defaultNames)).toBe(0);
});
