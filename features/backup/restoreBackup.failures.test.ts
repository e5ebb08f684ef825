import { TaskCancelledError } from "@/features/task/taskControl";
import { restoreBackupFile, writeBackupFile } from "@/tests/support/backupFiles";
import { createLibraryServices, createTestLibrary } from "@/tests/support/createTestLibrary";
import { openNodeConnection } from "@/tests/support/openNodeConnection";
import { readSnapshot } from "@/tests/support/readSnapshot";
import { seedBook, seedPhrase } from "@/tests/support/seedLibrary";

import { getRestoreFailure } from "./failureCauses";

const BOOK = { id: "book", thumbnailPath: "cover.jpg" };

let filePath: string;

beforeAll(async () => {
  const library = await createTestLibrary();
  await seedBook(library, { ...BOOK, updatedAt: 2 });
  const source = { text: "Fog lifts. ".repeat(4_000), imagePaths: ["page.jpg"] };
  await seedPhrase(library, { text: "Fog lifts.", tagNames: ["Life/Values"], source });
  filePath = await writeBackupFile(library);
});

describe.each(["replacement", "merge"])("a %s", (mode) => {
  async function setUpLibrary() {
    const connection = openNodeConnection();
    const library = await createTestLibrary(createLibraryServices(connection));
    if (mode === "merge") {
      await seedBook(library, { ...BOOK, updatedAt: 1 });
      await library.imageStore.writeBytes(BOOK.thumbnailPath, Buffer.from("earlier cover"));
    }
    return { connection, library, expected: await readSnapshot(library) };
  }

  async function listProgressReports() {
    const reportProgress = jest.fn();
    await restoreBackupFile((await setUpLibrary()).library, filePath, reportProgress);
    return reportProgress.mock.calls.map(([progress]) => progress);
  }

  test("reports progress that never falls and stays below 1", async () => {
    const reports = await listProgressReports();

    expect(reports).toEqual([...reports].sort((first, second) => first - second));
    expect(reports.at(-1)).toBeCloseTo(0.9);
  });

  test("cancelled at any point leaves the library as it was", async () => {
    for (const cancelProgress of new Set(await listProgressReports())) {
      const { library, expected } = await setUpLibrary();

      const restore = restoreBackupFile(library, filePath, async (progress) => {
        if (progress === cancelProgress) throw new TaskCancelledError();
      });

      await expect(restore).rejects.toBeInstanceOf(TaskCancelledError);
      expect(await readSnapshot(library)).toEqual(expected);
    }
  });

  test("that fills the disk with rows names the cause and leaves the library as it was", async () => {
    const { connection, library, expected } = await setUpLibrary();
    // SQLite raises a lower limit to the current page count.
    await connection.executeScript("PRAGMA max_page_count = 1");

    const failure = await restoreBackupFile(library, filePath).catch(getRestoreFailure);

    expect(failure).toBe("storageFull");
    expect(await readSnapshot(library)).toEqual(expected);
  });

  test("that fills the disk with images names the cause and leaves the library as it was", async () => {
    const { library, expected } = await setUpLibrary();
    const writeBytes = library.imageStore.writeBytes.bind(library.imageStore);
    jest
      .spyOn(library.imageStore, "writeBytes")
      .mockImplementationOnce(writeBytes)
      .mockRejectedValue(new Error("ENOSPC (No space left on device)"));

    const failure = await restoreBackupFile(library, filePath).catch(getRestoreFailure);

    expect(failure).toBe("storageFull");
    expect(await readSnapshot(library)).toEqual(expected);
  });
});
