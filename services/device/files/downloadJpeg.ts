import { File } from "expo-file-system";

import { createTemporaryFile, deleteIgnoringErrors } from "./temporaryFiles";

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Downloads `url` to the cache and returns the temporary URI. */
export async function downloadJpeg(url: string, timeoutMs: number): Promise<string> {
  const file = createTemporaryFile("download.jpg");
  try {
    await File.downloadFileAsync(url, file, { signal: AbortSignal.timeout(timeoutMs) });
    // An error status rejects above, but a maintenance page or a captive portal has status 200.
    const bytes = await file.bytes();
    if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
      throw new Error(`The response is not a JPEG: url=${url}`);
    }
    return file.uri;
  } catch (error) {
    deleteIgnoringErrors(file);
    throw error;
  }
}
