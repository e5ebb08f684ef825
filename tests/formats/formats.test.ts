import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { MIGRATIONS } from "@/database/migrations";
import { listBooksWithCounts } from "@/database/queries/books";
import { searchPhrases } from "@/database/queries/searchPhrases";
import type { Library } from "@/features/library/types";
import { restoreBackupFile } from "@/tests/support/backupFiles";
import { createLibraryServices, createTestLibrary } from "@/tests/support/createTestLibrary";
import { openNodeConnection } from "@/tests/support/openNodeConnection";
import { readSnapshot } from "@/tests/support/readSnapshot";
import { writeTemporaryFile } from "@/tests/support/temporaryFiles";

import expected from "./expected.json";

/** Each directory holds the same content as users already have it, so none is ever regenerated. */
const VERSIONS = MIGRATIONS.map((_migration, index) => `v${index + 1}`);

const EXPECTED_FILE_NAMES = Object.keys(expected.imageHashes);

async function openStoredLibrary(version: string) {
  const bytes = readFileSync(path.join(__dirname, version, "library.db"));
  const services = createLibraryServices(
    openNodeConnection(writeTemporaryFile("library.db", bytes)),
  );
  for (const fileName of EXPECTED_FILE_NAMES) {
    await services.imageStore.writeBytes(fileName, Buffer.from(fileName));
  }
  return createTestLibrary(services);
}

async function restoreStoredBackup(version: string) {
  const library = await createTestLibrary();
  await restoreBackupFile(library, path.join(__dirname, version, "backup.keepline"));
  return library;
}

async function countResults({ database }: Library, query: string, includesSourceText = false) {
  const filter = { query, includesSourceText };
  return (await database.runQuery((handle) => searchPhrases(handle, filter))).results.length;
}

describe.each(
  VERSIONS.flatMap((version) => [
    { name: `${version} library`, loadLibrary: () => openStoredLibrary(version) },
    { name: `${version} backup`, loadLibrary: () => restoreStoredBackup(version) },
  ]),
)("a $name", ({ loadLibrary }) => {
  test("opens with every row", async () => {
    const { tables } = await readSnapshot(await loadLibrary());

    // A later version may add tables and columns.
    expect(tables).toMatchObject(expected.tables);
  });

  test("keeps every image", async () => {
    const { imageStore } = await loadLibrary();

    expect(await imageStore.listFileNames()).toEqual(EXPECTED_FILE_NAMES);
  });

  test("has each book's phrase count", async () => {
    const { database } = await loadLibrary();

    const books = await database.runQuery((handle) => listBooksWithCounts(handle, "en"));

    expect(books.map((book) => book.phraseCount)).toEqual([2, 1]);
  });

  test("can be searched by phrase text", async () => {
    expect(await countResults(await loadLibrary(), "ぱん")).toBe(1);
  });

  test("can be searched by source text", async () => {
    expect(await countResults(await loadLibrary(), "CAFE", true)).toBe(2);
  });
});

test.each(VERSIONS)("a %s backup restores each image byte for byte", async (version) => {
  const { imageStore } = await restoreStoredBackup(version);

  for (const [fileName, expectedHash] of Object.entries(expected.imageHashes)) {
    const bytes = await imageStore.readBytes(fileName);
    expect(createHash("sha256").update(bytes).digest("hex")).toBe(expectedHash);
  }
});
