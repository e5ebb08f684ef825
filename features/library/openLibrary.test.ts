import { listTags } from "@/database/queries/tags";
import { createPhotoDraft } from "@/features/capture/draftOperations";
import { removeTag } from "@/features/tag/tagOperations";
import { createLibraryServices, createTestLibrary } from "@/tests/support/createTestLibrary";
import { openNodeConnection } from "@/tests/support/openNodeConnection";
import { getTagId, seedBook, seedSource } from "@/tests/support/seedLibrary";

const IMAGE_BYTES = Uint8Array.of(1);

test("a deleted default tag is not seeded again at the next start", async () => {
  const services = createLibraryServices();
  const library = await createTestLibrary(services);
  await removeTag(library, await getTagId(library, "Life/Values"));

  const { database } = await createTestLibrary(services);

  expect(await database.runQuery(listTags)).toHaveLength(7);
});

test("start-up deletes only the images that no source, cover or draft refers to", async () => {
  const services = createLibraryServices();
  const library = await createTestLibrary(services);
  await seedSource(library, { imagePaths: ["page.jpg", "page_2.jpg"] });
  await seedBook(library, { thumbnailPath: "thumb.jpg" });
  const draft = await createPhotoDraft(library, {
    kind: "photo",
    photoUri: library.imageStore.createTemporaryFile("photo"),
  });
  await library.imageStore.writeBytes("orphan.jpg", IMAGE_BYTES);

  await createTestLibrary(services);

  expect(await services.imageStore.listFileNames()).toEqual([
    `${draft.id}.jpg`,
    "page.jpg",
    "page_2.jpg",
    "thumb.jpg",
  ]);
});

test("images beside a database that was just created are kept", async () => {
  const services = createLibraryServices();
  await services.imageStore.writeBytes("page.jpg", IMAGE_BYTES);

  await createTestLibrary(services);

  expect(await services.imageStore.listFileNames()).toEqual(["page.jpg"]);
});

test("images are kept when the reference query fails", async () => {
  const connection = openNodeConnection();
  const services = createLibraryServices(connection);
  await seedSource(await createTestLibrary(services), { imagePaths: ["page.jpg"] });
  await connection.executeScript("update sources set imagePaths = 'malformed JSON'");

  await createTestLibrary(services);

  expect(await services.imageStore.listFileNames()).toEqual(["page.jpg"]);
});
