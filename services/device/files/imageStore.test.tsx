import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import {
  listFilesRecursively,
  resetDeviceFileSystem,
  writeTextFile,
} from "@/tests/support/deviceFileSystem";

import { prepareImageDirectory } from "./imageDirectory";
import { createImageStore } from "./imageStore";

const OLD_BYTES = Uint8Array.of(1, 2, 3);
const NEW_BYTES = Uint8Array.of(4, 5, 6);

async function createStoreWithPage() {
  const imageStore = createImageStore({ downloadTimeoutMs: 10_000 });
  await imageStore.writeBytes("page.jpg", OLD_BYTES);
  return imageStore;
}

beforeEach(() => {
  resetDeviceFileSystem();
  prepareImageDirectory();
});

test("writeBytes replaces a file and leaves no other behind", async () => {
  const imageStore = await createStoreWithPage();

  await imageStore.writeBytes("page.jpg", NEW_BYTES);

  expect(await imageStore.readBytes("page.jpg")).toEqual(NEW_BYTES);
  expect(listFilesRecursively(Paths.document)).toEqual(["page.jpg"]);
});

test("writeBytes rejects with the OS message when the disk is full", async () => {
  const imageStore = await createStoreWithPage();
  const error = new Error("write failed: ENOSPC (No space left on device)");
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw error;
  });

  await expect(imageStore.writeBytes("page.jpg", NEW_BYTES)).rejects.toBe(error);
});

test("a short write rejects and keeps only the previous file", async () => {
  const imageStore = await createStoreWithPage();
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (this: File) {
    this.write(NEW_BYTES.slice(0, 1));
  });

  await expect(imageStore.writeBytes("page.jpg", NEW_BYTES)).rejects.toThrow("ENOSPC");

  expect(await imageStore.readBytes("page.jpg")).toEqual(OLD_BYTES);
  expect(listFilesRecursively(Paths.document)).toEqual(["page.jpg"]);
});

test("renameFile replaces its target", async () => {
  const imageStore = await createStoreWithPage();
  await imageStore.writeBytes("retake.jpg", NEW_BYTES);

  await imageStore.renameFile("retake.jpg", "page.jpg");

  expect(await imageStore.listFileNames()).toEqual(["page.jpg"]);
  expect(await imageStore.readBytes("page.jpg")).toEqual(NEW_BYTES);
});

test("renameFile keeps its target when the source is missing", async () => {
  const imageStore = await createStoreWithPage();

  await expect(imageStore.renameFile("missing.jpg", "page.jpg")).rejects.toThrow();

  expect(await imageStore.readBytes("page.jpg")).toEqual(OLD_BYTES);
});

test("deleteFile is idempotent", async () => {
  const imageStore = await createStoreWithPage();

  await imageStore.deleteFile("page.jpg");
  await imageStore.deleteFile("page.jpg");

  expect(await imageStore.hasFile("page.jpg")).toBe(false);
});

test("getTotalByteCount adds up every image", async () => {
  const imageStore = await createStoreWithPage();
  await imageStore.writeBytes("cover.jpg", NEW_BYTES);

  expect(await imageStore.getTotalByteCount()).toBe(6);
});

test("importTemporaryFile moves the file out of the cache", async () => {
  const imageStore = await createStoreWithPage();
  const photo = writeTextFile(Paths.cache, "photo.jpg", "pixels");

  await imageStore.importTemporaryFile(photo.uri, "page.jpg");

  expect(await new File(imageStore.getUri("page.jpg")).text()).toBe("pixels");
  expect(photo.exists).toBe(false);
});

test("getDisplaySource changes the platform's cache key when the file is replaced", async () => {
  const keyProperty = Platform.OS === "android" ? "uri" : "cacheKey";
  const imageStore = await createStoreWithPage();
  const previousKey = imageStore.getDisplaySource("page.jpg")[keyProperty];

  await imageStore.writeBytes("page.jpg", NEW_BYTES);

  expect(imageStore.getDisplaySource("page.jpg")[keyProperty]).not.toBe(previousKey);
});

test("getDisplaySource does not reuse the source of a replaced file after a restart", async () => {
  const imageStore = await createStoreWithPage();
  const previousSource = imageStore.getDisplaySource("page.jpg");
  await imageStore.writeBytes("page.jpg", NEW_BYTES);

  const restartedStore = createImageStore({ downloadTimeoutMs: 10_000 });

  expect(restartedStore.getDisplaySource("page.jpg")).not.toEqual(previousSource);
});

test("getDisplaySource returns the same object while the file is unchanged", async () => {
  const imageStore = await createStoreWithPage();

  expect(imageStore.getDisplaySource("page.jpg")).toBe(imageStore.getDisplaySource("page.jpg"));
});
