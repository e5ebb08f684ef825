import { Directory, File, Paths } from "expo-file-system";

import {
  createExternalDirectory,
  resetDeviceFileSystem,
  writeTextFile,
} from "@/tests/support/deviceFileSystem";

import { clearTemporaryFiles, createTemporaryFile, deleteTemporaryFile } from "./temporaryFiles";

beforeEach(resetDeviceFileSystem);

test("createTemporaryFile escapes the characters that java.net.URI rejects", () => {
  const file = createTemporaryFile("潮 [2] | 100% #1?.md");

  expect(file.uri).not.toMatch(/[[\]| #?]/);
  expect(file.name).toBe("潮 [2] | 100% #1?.md");
});

test("deleteTemporaryFile deletes a cache file", () => {
  const file = writeTextFile(Paths.cache, "photo.jpg", "pixels");

  deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(false);
});

test("deleteTemporaryFile ignores an absent file", () => {
  expect(() => deleteTemporaryFile(new File(Paths.cache, "absent.jpg").uri)).not.toThrow();
});

test.each([
  ["a library file", () => Paths.document],
  ["a document of the user", () => createExternalDirectory("content://provider/document/")],
])("deleteTemporaryFile keeps %s", (_description, getDirectory) => {
  const file = writeTextFile(getDirectory(), "page.jpg", "pixels");

  deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(true);
});

test.each(["Camera", "ImagePicker", "ImageManipulator"])(
  "clearTemporaryFiles deletes a photo in the cache's %s directory",
  (directoryName) => {
    const directory = new Directory(Paths.cache, directoryName);
    directory.create();
    const file = writeTextFile(directory, "photo.jpg", "pixels");

    clearTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);
