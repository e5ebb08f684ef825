import { File } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";
import { Platform } from "react-native";

import type { ImageStore } from "@/services/types";

import { downloadJpeg } from "./downloadJpeg";
import { createStorageFullError } from "./fileErrors";
import {
  getImageDirectory,
  getImageFile,
  replaceImageFile,
  writeImageFile,
} from "./imageDirectory";
import { deleteTemporaryFile } from "./temporaryFiles";

type DisplaySource = ReturnType<ImageStore["getDisplaySource"]>;

/** A replaced file keeps its name, so the version tells expo-image's cache that it changed. */
function createDisplaySource(fileName: string): DisplaySource {
  const file = getImageFile(fileName);
  const version = `${file.lastModified}-${file.size}`;
  // Android ignores `cacheKey` for a file. It caches by the whole URI and opens only its path.
  const uri = Platform.OS === "android" ? `${file.uri}?version=${version}` : file.uri;
  return { uri, cacheKey: `${fileName}-${version}` };
}

function writeAllBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  // Android calls write(2) once, which returns a short count instead of failing as the disk fills.
  if (file.size !== bytes.length) {
    throw createStorageFullError(`wrote ${file.size} of ${bytes.length} bytes`);
  }
}

/** Its methods need `prepareImageDirectory` to have run. */
export function createImageStore({ downloadTimeoutMs }: { downloadTimeoutMs: number }): ImageStore {
  // List rows request their source on every render, and creating one takes several native calls.
  const displaySources = new Map<string, DisplaySource>();

  return {
    getUri: (fileName) => getImageFile(fileName).uri,

    getDisplaySource(fileName) {
      const displaySource = displaySources.get(fileName) ?? createDisplaySource(fileName);
      displaySources.set(fileName, displaySource);
      return displaySource;
    },

    hasFile: async (fileName) => getImageFile(fileName).exists,
    // `Directory.list` creates a native object for each file, and `info` reads each file's size.
    listFileNames: () => readDirectoryAsync(getImageDirectory().uri),
    getTotalByteCount: async () => getImageDirectory().size ?? 0,
    readBytes: async (fileName) => getImageFile(fileName).bytes(),

    async writeBytes(fileName, bytes) {
      await writeImageFile(fileName, (stagedFile) => writeAllBytes(stagedFile, bytes));
      displaySources.delete(fileName);
    },

    async renameFile(fileName, newFileName) {
      replaceImageFile(newFileName, getImageFile(fileName));
      displaySources.delete(fileName);
      displaySources.delete(newFileName);
    },

    async deleteFile(fileName) {
      const file = getImageFile(fileName);
      if (file.exists) file.delete();
      displaySources.delete(fileName);
    },

    async importTemporaryFile(temporaryUri, fileName) {
      await writeImageFile(fileName, (stagedFile) => new File(temporaryUri).move(stagedFile));
      displaySources.delete(fileName);
    },

    downloadTemporaryFile: (url) => downloadJpeg(url, downloadTimeoutMs),
    deleteTemporaryFile: async (temporaryUri) => deleteTemporaryFile(temporaryUri),
  };
}
