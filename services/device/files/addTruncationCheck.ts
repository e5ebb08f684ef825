import { File } from "expo-file-system";

import type { ImageProcessor } from "@/services/types";

import { createStorageFullError } from "./fileErrors";
import { deleteIgnoringErrors } from "./temporaryFiles";

async function checkJpeg(temporaryUri: string): Promise<string> {
  const file = new File(temporaryUri);
  const bytes = await file.bytes();
  const hasEndMarker = bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;
  if (hasEndMarker) return temporaryUri;

  deleteIgnoringErrors(file);
  throw createStorageFullError(`the JPEG is truncated at byteCount=${bytes.length}`);
}

/** On Android, expo-image-manipulator ignores a failed write and returns the truncated file. */
export function addTruncationCheck(processor: ImageProcessor): ImageProcessor {
  return {
    prepareImage: (uri, maxLongEdge) => processor.prepareImage(uri, maxLongEdge).then(checkJpeg),
    rotateImage: (uri) => processor.rotateImage(uri).then(checkJpeg),
  };
}
