import { Directory, File } from "expo-file-system";

import type { FilePicker } from "@/services/types";

import { hasErrorCode } from "./fileErrors";
import { createOutputDirectory } from "./outputDirectory";
import { createTemporaryFile, deleteTemporaryFile } from "./temporaryFiles";

const CANCELLATION_CODES = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];

/** A file that the caller refused without reading it is deleted at the next pick or launch. */
let lastPickedUri: string | null = null;

export const filePicker: FilePicker = {
  async pickFile() {
    // No type filter: providers disagree on the types of CSV and SQLite files.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
    if (!file) return null;

    // iOS returns a private copy, which this app must delete. Android returns the user's document.
    if (file.uri.startsWith("file://")) await file.move(createTemporaryFile(file.name));
    if (lastPickedUri) deleteTemporaryFile(lastPickedUri);
    lastPickedUri = file.uri;

    return {
      uri: file.uri,
      byteCount: file.size,
      readBytes: () => file.bytes().finally(() => deleteTemporaryFile(file.uri)),
    };
  },

  async pickDirectory() {
    try {
      return createOutputDirectory(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (hasErrorCode(error, ...CANCELLATION_CODES)) return null;
      throw error;
    }
  },
};
