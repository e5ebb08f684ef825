import { Directory, File, Paths } from "expo-file-system";

// The preset's randomUUID returns undefined. Import this module before the adapter under test.
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

// The preset's legacy module is not connected to its in-memory file system.
jest.mock("expo-file-system/legacy", () => ({
  readDirectoryAsync: async (uri: string) => mockListNames(uri),
}));

function mockListNames(directoryUri: string): string[] {
  return new Directory(directoryUri).list().map((entry) => entry.name);
}

/** Empties the in-memory file system that expo-file-system provides under jest-expo. */
export function resetDeviceFileSystem(): void {
  jest.restoreAllMocks();
  for (const entry of [Paths.cache, Paths.document].flatMap((root) => root.list())) entry.delete();
}

/** Returns an empty directory outside the app's own storage. */
export function createExternalDirectory(uri = "file:///external/"): Directory {
  const directory = new Directory(uri);
  directory.create({ intermediates: true, overwrite: true });
  return directory;
}

export function writeTextFile(directory: Directory, fileName: string, text: string): File {
  const file = new File(directory, fileName);
  file.write(text);
  return file;
}

export function listFilesRecursively(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof File ? [entry.name] : listFilesRecursively(entry)));
}

export function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
