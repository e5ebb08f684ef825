import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { searchPhrases } from "@/database/queries/searchPhrases";
import type { Library } from "@/features/library/types";
import { restoreBackupFile } from "@/tests/support/backupFiles";
import { createLibraryServices, createTestLibrary } from "@/tests/support/createTestLibrary";
import { openNodeConnection } from "@/tests/support/openNodeConnection";
import { readSnapshot } from "@/tests/support/readSnapshot";
import { writeTemporaryFile } from "@/tests/support/temporaryFiles";

import expected from "./v1/expected.json";

// The files in v1/ stand for what users already have, so they are never regenerated.

const EXPECTED_FILE_NAMES = Object.keys(expected.imageHashes);

async function openStoredLibrary() {
  const bytes = readFileSync(path.join(__dirname, "v1", "library.db"));
  const services = createLibraryServices(openNodeConnection(writeTemporaryFile("v1.db", bytes)));
  for (const fileName of EXPECTED_FILE_NAMES) {
    await services.imageStore.writeBytes(fileName, Buffer.from(fileName));
  }
  return createTestLibrary(services);
}

async function restoreStoredBackup() {
  const library = await createTestLibrary();
  await restoreBackupFile(library, path.join(__dirname, "v1", "backup.keepline"));
  return library;
}

async function countResults({ database }: Library, query: string, includesSourceText = false) {
  const filter = { query, includesSourceText };
  return (await database.runQuery((handle) => searchPhrases(handle, filter))).results.length;
}

describe.each([
  ["library", openStoredLibrary],
  ["backup", restoreStoredBackup],
])("a version 1 %s", (_kind, loadLibrary) => {
  test("opens with every row", async () => {
    const { tables } = await readSnapshot(await loadLibrary());

    // A later version may add tables and columns.
    expect(tables).toMatchObject(expected.tables);
  });

  test("keeps every image", async () => {
    const { imageStore } = await loadLibrary();

    expect(await imageStore.listFileNames()).toEqual(EXPECTED_FILE_NAMES);
  });

  test("can be searched by phrase text", async () => {
    expect(await countResults(await loadLibrary(), "ぱん")).toBe(1);
  });

  test("can be searched by source text", async () => {
    expect(await countResults(await loadLibrary(), "CAFE", true)).toBe(2);
  });
});

test("a version 1 backup restores each image byte for byte", async () => {
  const { imageStore } = await restoreStoredBackup();

  for (const [fileName, expectedHash] of Object.entries(expected.imageHashes)) {
    const bytes = await imageStore.readBytes(fileName);
    expect(createHash("sha256").update(bytes).digest("hex")).toBe(expectedHash);
  }
});
