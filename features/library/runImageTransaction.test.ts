import { createTestLibrary, type TestLibrary } from "@/tests/support/createTestLibrary";

import { applyImageReplacements } from "./applyImageReplacements";
import { runImageTransaction } from "./runImageTransaction";

const FILE_NAME = "page.jpg";

function writeImage(library: TestLibrary, content: string) {
  return runImageTransaction(library, (_handle, images) =>
    images.writeBytes(FILE_NAME, Buffer.from(content)),
  );
}

function deleteImage(library: TestLibrary) {
  return runImageTransaction(library, async (_handle, images) =>
    images.deleteOnSuccess([FILE_NAME]),
  );
}

function readImage({ imageStore }: TestLibrary) {
  return imageStore.readContent(imageStore.getUri(FILE_NAME));
}

test("a stored image does not change before its replacement commits", async () => {
  const library = await createTestLibrary();
  await writeImage(library, "first");

  const contentBeforeCommit = await runImageTransaction(library, async (_handle, images) => {
    await images.writeBytes(FILE_NAME, Buffer.from("second"));
    return readImage(library);
  });

  expect([contentBeforeCommit, readImage(library)]).toEqual(["first", "second"]);
});

test("a replacement whose rename failed does not overwrite a later image", async () => {
  const library = await createTestLibrary();
  await writeImage(library, "first");
  jest.spyOn(library.imageStore, "renameFile").mockRejectedValueOnce(new Error("EIO"));
  await writeImage(library, "second");
  await deleteImage(library);

  await writeImage(library, "third");
  await library.database.runTransaction((handle) =>
    applyImageReplacements(handle, library.imageStore),
  );

  expect(readImage(library)).toBe("third");
});

test("a rename that keeps failing does not block a deletion", async () => {
  const library = await createTestLibrary();
  await writeImage(library, "first");
  jest.spyOn(library.imageStore, "renameFile").mockRejectedValue(new Error("ENOSPC"));
  await writeImage(library, "second");

  await deleteImage(library);

  expect(await library.imageStore.hasFile(FILE_NAME)).toBe(false);
});
