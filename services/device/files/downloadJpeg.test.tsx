import { File, Paths } from "expo-file-system";

import { listFilesRecursively, resetDeviceFileSystem } from "@/tests/support/deviceFileSystem";

import { downloadJpeg } from "./downloadJpeg";

const COVER_URL = "https://covers.example/1.jpg";
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
const TIMEOUT_MS = 1;

function mockDownload(body: string | Uint8Array, error?: Error) {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
    const file = new File(destination.uri);
    file.write(body);
    if (error) throw error;
    return file;
  });
}

beforeEach(resetDeviceFileSystem);

test("downloadJpeg returns the URI of the downloaded image", async () => {
  mockDownload(JPEG_BYTES);

  const uri = await downloadJpeg(COVER_URL, TIMEOUT_MS);

  expect(await new File(uri).bytes()).toEqual(JPEG_BYTES);
});

test.each([
  ["an HTML page", "<!doctype html>", undefined, "not a JPEG"],
  ["an empty body", "", undefined, "not a JPEG"],
  ["status 404", "", new Error("Unable to download a file: response has status: 404"), "404"],
  ["an interrupted transfer", JPEG_BYTES, new Error("unexpected end of stream"), "end of stream"],
])("downloadJpeg rejects %s and leaves no file", async (_description, body, error, message) => {
  mockDownload(body, error);

  await expect(downloadJpeg(COVER_URL, TIMEOUT_MS)).rejects.toThrow(message);

  expect(listFilesRecursively(Paths.cache)).toEqual([]);
});

test("downloadJpeg aborts a download that exceeds the timeout", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(
    (_url, _destination, options) =>
      new Promise((_resolve, reject) => {
        options?.signal?.addEventListener("abort", () => reject(new Error("aborted")));
      }),
  );

  await expect(downloadJpeg(COVER_URL, TIMEOUT_MS)).rejects.toThrow("aborted");
});
