import { type Directory, File, Paths } from "expo-file-system";

import {
  createCodedError,
  createExternalDirectory,
  listFilesRecursively,
  resetDeviceFileSystem,
  writeTextFile,
} from "@/tests/support/deviceFileSystem";

import { createOutputDirectory } from "./outputDirectory";

const DISK_FULL_ERROR = new Error("No space left on device");

let directory: Directory;

/** Makes the next copy produce `fileName` with `text`, and then reject with `error` if given. */
function mockCopy(fileName: string, text: string, error?: Error) {
  jest.spyOn(File.prototype, "copy").mockImplementationOnce(async () => {
    writeTextFile(directory, fileName, text);
    if (error) throw error;
  });
}

function writeNotes(fileName = "notes.md") {
  return createOutputDirectory(directory).writeText(fileName, "low tide");
}

beforeEach(() => {
  resetDeviceFileSystem();
  directory = createExternalDirectory();
});

test("writeText writes the file and leaves nothing in the cache", async () => {
  expect(await writeNotes()).toBe("notes.md");

  expect(await new File(directory, "notes.md").text()).toBe("low tide");
  expect(listFilesRecursively(Paths.cache)).toEqual([]);
});

test("writeText numbers its name to keep existing files", async () => {
  const existingFile = writeTextFile(directory, "notes.md", "first");
  writeTextFile(directory, "notes (2).md", "second");

  expect(await writeNotes()).toBe("notes (3).md");
  expect(await existingFile.text()).toBe("first");
});

test.each([
  ["case", "NOTES.md", "notes.md", "notes (2).md"],
  ["Unicode composition", "ガイド.md".normalize("NFD"), "ガイド.md", "ガイド (2).md"],
])(
  "a name that differs only in %s is taken",
  async (_description, existingName, name, expected) => {
    writeTextFile(directory, existingName, "first");

    expect(await writeNotes(name)).toBe(expected);
  },
);

test("a name that only the Android provider knows to be taken is numbered", async () => {
  jest
    .spyOn(File.prototype, "copy")
    .mockRejectedValueOnce(createCodedError("ERR_DESTINATION_ALREADY_EXISTS"));

  expect(await writeNotes()).toBe("notes (2).md");
});

test("a copy that the provider lists under an opaque id is accepted", async () => {
  writeTextFile(directory, "msf:41", "another file");
  mockCopy("msf:42", "low tide");

  expect(await writeNotes()).toBe("notes.md");
});

test("a copy of the wrong size is rejected and removed", async () => {
  mockCopy("notes.md", "low");

  await expect(writeNotes()).rejects.toThrow("expectedByteCount=8, byteCount=3");

  expect(listFilesRecursively(directory)).toEqual([]);
});

test("a full disk rejects with the OS error and removes the partial file", async () => {
  mockCopy("notes.md", "low", DISK_FULL_ERROR);

  await expect(writeNotes()).rejects.toBe(DISK_FULL_ERROR);

  expect(listFilesRecursively(directory)).toEqual([]);
});

test("a partial file under an opaque id is removed", async () => {
  mockCopy("msf:42", "low", DISK_FULL_ERROR);
  jest.spyOn(directory, "info").mockReturnValue({ exists: true, files: ["notes.md"] });

  await expect(writeNotes()).rejects.toBe(DISK_FULL_ERROR);

  expect(listFilesRecursively(directory)).toEqual([]);
});

test("a failed copy keeps a file that another app added meanwhile", async () => {
  mockCopy("synced.pdf", "theirs", DISK_FULL_ERROR);

  await expect(writeNotes()).rejects.toBe(DISK_FULL_ERROR);

  expect(listFilesRecursively(directory)).toEqual(["synced.pdf"]);
});

test("copyFile copies under the given name and leaves the source in place", async () => {
  const source = writeTextFile(Paths.cache, "capture.png", "pixels");

  await createOutputDirectory(directory).copyFile("quote.png", source.uri);

  expect(await new File(directory, "quote.png").text()).toBe("pixels");
  expect(listFilesRecursively(Paths.cache)).toEqual(["capture.png"]);
});
