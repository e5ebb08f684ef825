import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

/** Where Expo's modules write photos in the cache. An original can contain GPS coordinates. */
const PHOTO_DIRECTORY_NAMES = ["Camera", "ImageManipulator", "ImagePicker"];

function getTemporaryRoot(): Directory {
  return new Directory(Paths.cache, "temporary");
}

/** Returns a file that does not exist yet, alone in a new directory of the cache. */
export function createTemporaryFile(fileName: string): File {
  const directory = new Directory(getTemporaryRoot(), randomUUID());
  directory.create({ intermediates: true });
  // `new File(directory, fileName)` leaves [ ] and | unescaped, which Android's URI parser rejects.
  return new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
}

/** For clean-up, whose failure must not replace the result or the error of the operation. */
export function deleteIgnoringErrors(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // `delete` also throws when the entry is absent.
  }
}

/** Never deletes a library file, or a user's own document behind an Android content:// URI. */
export function deleteTemporaryFile(temporaryUri: string): void {
  if (temporaryUri.startsWith("file://") && !temporaryUri.startsWith(Paths.document.uri)) {
    deleteIgnoringErrors(new File(temporaryUri));
  }
}

/** Removes what an interrupted capture, backup, restore or export left behind. */
export function clearTemporaryFiles(): void {
  deleteIgnoringErrors(getTemporaryRoot());
  for (const name of PHOTO_DIRECTORY_NAMES) deleteIgnoringErrors(new Directory(Paths.cache, name));
}
