import { createStore, del, entries, set } from "idb-keyval";

import { createCanvasContext, encodeJpeg, loadImage } from "@/dev/drawing/canvas";
import type { ImageStore } from "@/services/types";

const MISSING_FILE_URI = "data:,";

/** Keeps images in IndexedDB, with an in-memory copy because `getUri` is synchronous. */
export async function openImageStore(): Promise<ImageStore> {
  const objectStore = createStore("keepline-images", "files");
  const files = new Map<string, { blob: Blob; uri: string }>();

  function cacheFile(fileName: string, bytes: Uint8Array): void {
    const blob = new Blob([bytes.slice()], { type: "image/jpeg" });
    files.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  }

  function getUri(fileName: string): string {
    return files.get(fileName)?.uri ?? MISSING_FILE_URI;
  }

  async function readBytes(fileName: string): Promise<Uint8Array> {
    const file = files.get(fileName);
    if (!file) throw new Error(`Image file not found: fileName=${fileName}`);
    return new Uint8Array(await file.blob.arrayBuffer());
  }

  async function writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
    await set(fileName, bytes, objectStore);
    cacheFile(fileName, bytes);
  }

  async function deleteFile(fileName: string): Promise<void> {
    await del(fileName, objectStore);
    files.delete(fileName);
  }

  for (const [fileName, bytes] of await entries<string, Uint8Array>(objectStore)) {
    cacheFile(fileName, bytes);
  }

  return {
    getUri,
    readBytes,
    writeBytes,
    deleteFile,
    getDisplaySource: (fileName) => ({ uri: getUri(fileName), cacheKey: getUri(fileName) }),
    hasFile: async (fileName) => files.has(fileName),
    listFileNames: async () => [...files.keys()],
    getTotalByteCount: async () =>
      [...files.values()].reduce((sum, { blob }) => sum + blob.size, 0),
    async renameFile(fileName, newFileName) {
      await writeBytes(newFileName, await readBytes(fileName));
      await deleteFile(fileName);
    },
    async importTemporaryFile(temporaryUri, fileName) {
      const response = await fetch(temporaryUri);
      await writeBytes(fileName, new Uint8Array(await response.arrayBuffer()));
      URL.revokeObjectURL(temporaryUri);
    },
    // FakeBookSearch's covers are SVG, and the app stores a download as a JPEG.
    async downloadTemporaryFile(url) {
      const image = await loadImage(url);
      const context = createCanvasContext(image.width, image.height);
      context.drawImage(image, 0, 0);
      return encodeJpeg(context);
    },
    deleteTemporaryFile: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),
  };
}
