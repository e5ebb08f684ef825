import { Directory, File, Paths } from "expo-file-system";

import {
  createCodedError,
  createExternalDirectory,
  listFilesRecursively,
  resetDeviceFileSystem,
  writeTextFile,
} from "@/tests/support/deviceFileSystem";

import { filePicker } from "./filePicker";
import { clearTemporaryFiles } from "./temporaryFiles";

const IOS_INBOX_URI = "file:///tmp/app.keepline-Inbox/";
const ANDROID_PROVIDER_URI = "content://provider/document/";

function mockPickedFile(directoryUri: string, fileName = "clippings.txt") {
  const file = writeTextFile(createExternalDirectory(directoryUri), fileName, "abc");
  jest
    .spyOn(File, "pickFileAsync")
    .mockResolvedValue({ canceled: false, result: new File(file.uri) } as never);
  return file;
}

beforeEach(resetDeviceFileSystem);

test("pickFile reports the size without reading the file", async () => {
  mockPickedFile(ANDROID_PROVIDER_URI);
  const bytesSpy = jest.spyOn(File.prototype, "bytes");

  expect(await filePicker.pickFile()).toMatchObject({ byteCount: 3 });
  expect(bytesSpy).not.toHaveBeenCalled();
});

test("pickFile returns null when the user cancels", async () => {
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: true, result: null } as never);

  expect(await filePicker.pickFile()).toBeNull();
});

test("readBytes keeps the user's document on Android", async () => {
  const document = mockPickedFile(ANDROID_PROVIDER_URI);
  const pickedFile = await filePicker.pickFile();

  expect(await pickedFile?.readBytes()).toEqual(Uint8Array.of(97, 98, 99));
  expect(document.exists).toBe(true);
});

test("readBytes deletes the private copy on iOS", async () => {
  const inboxFile = mockPickedFile(IOS_INBOX_URI);
  const pickedFile = await filePicker.pickFile();

  await pickedFile?.readBytes();

  expect(inboxFile.exists).toBe(false);
  expect(listFilesRecursively(Paths.cache)).toEqual([]);
});

test("the next pick deletes a private copy that was never read", async () => {
  mockPickedFile(IOS_INBOX_URI, "video.mov");
  await filePicker.pickFile();
  mockPickedFile(IOS_INBOX_URI);

  await filePicker.pickFile();

  expect(listFilesRecursively(Paths.cache)).toEqual(["clippings.txt"]);
});

test("the next launch deletes a private copy that was never read", async () => {
  const inboxFile = mockPickedFile(IOS_INBOX_URI);
  await filePicker.pickFile();

  clearTemporaryFiles();

  expect(inboxFile.exists).toBe(false);
  expect(listFilesRecursively(Paths.cache)).toEqual([]);
});

test("pickDirectory returns a writer for the picked directory", async () => {
  const directory = createExternalDirectory();
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(directory);

  const outputDirectory = await filePicker.pickDirectory();
  await outputDirectory?.writeText("notes.md", "low tide");

  expect(listFilesRecursively(directory)).toEqual(["notes.md"]);
});

test.each(["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"])(
  "pickDirectory returns null for %s",
  async (code) => {
    jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(createCodedError(code));

    expect(await filePicker.pickDirectory()).toBeNull();
  },
);

test("pickDirectory rejects with any other error", async () => {
  const error = createCodedError("ERR_MISSING_VIEW_CONTROLLER");
  jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(error);

  await expect(filePicker.pickDirectory()).rejects.toBe(error);
});
