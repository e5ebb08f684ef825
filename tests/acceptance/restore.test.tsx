import { readdirSync, truncateSync, writeFileSync } from "node:fs";

import { act, screen, waitFor } from "@testing-library/react-native";

import { editBackupFile, writeBackupFile } from "@/tests/support/backupFiles";
import { createTestLibrary, type TestLibrary } from "@/tests/support/createTestLibrary";
import { createNodeBackupStore, createPickedFile } from "@/tests/support/nodeFiles";
import { readSnapshot } from "@/tests/support/readSnapshot";
import { renderApp } from "@/tests/support/renderApp";
import { seedBook, seedPhrase } from "@/tests/support/seedLibrary";
import { createTemporaryDirectory } from "@/tests/support/temporaryFiles";
import { pressButton } from "@/tests/support/userActions";

async function writeSampleBackup() {
  const library = await createTestLibrary();
  const bookId = await seedBook(library, { id: "book", updatedAt: 2 });
  await seedPhrase(library, { text: "Fog lifts.", source: { bookId, imagePaths: ["page.jpg"] } });
  return writeBackupFile(library);
}

async function openRestoreScreen(seedLibrary?: (library: TestLibrary) => Promise<unknown>) {
  const filePath = await writeSampleBackup();
  const cacheDirectory = createTemporaryDirectory();
  const { library } = await renderApp(async (localLibrary, services) => {
    await seedLibrary?.(localLibrary);
    services.backupStore = createNodeBackupStore(cacheDirectory);
    services.filePicker.pickFile.mockImplementation(async () => createPickedFile(filePath));
  });
  await pressButton(/^Settings/);
  await pressButton(/^Restore/);
  return { library, filePath, cacheDirectory };
}

test("a backup restored into a new app shows its phrases", async () => {
  await openRestoreScreen();

  await pressButton("Choose a backup");
  await pressButton("Restore library");
  await pressButton("Show phrases");

  expect(await screen.findByText("Fog lifts.")).toBeOnTheScreen();
});

test("a merge keeps the phrases that were already there", async () => {
  await openRestoreScreen((library) => seedPhrase(library, { text: "Rain follows." }));

  await pressButton("Choose a backup");
  await pressButton("Merge into library");
  await pressButton("Show phrases");

  expect(await screen.findByText("Fog lifts.")).toBeOnTheScreen();
  expect(screen.getByText("Rain follows.")).toBeOnTheScreen();
});

test("the preview of a merge counts what is added and what is updated", async () => {
  await openRestoreScreen((library) => seedBook(library, { id: "book", updatedAt: 1 }));

  await pressButton("Choose a backup");

  expect(await screen.findByText("1 phrase • 1 page")).toBeOnTheScreen();
  expect(screen.getByText(/^Newer in the backup/)).toBeOnTheScreen();
  expect(screen.getByText("1 book")).toBeOnTheScreen();
});

test("leaving the preview deletes the private copy", async () => {
  const { cacheDirectory } = await openRestoreScreen();
  await pressButton("Choose a backup");
  await screen.findByText("In this backup");
  expect(readdirSync(cacheDirectory)).toHaveLength(1);

  await pressButton("Back to Settings");

  await waitFor(() => expect(readdirSync(cacheDirectory)).toEqual([]));
});

test("Cancel returns to the preview and leaves the library as it was", async () => {
  const { library } = await openRestoreScreen();
  const expected = await readSnapshot(library);
  let resolveWrite: () => void;
  const pendingWrite = new Promise<void>((resolve) => (resolveWrite = resolve));
  const writeBytes = jest.spyOn(library.imageStore, "writeBytes").mockReturnValue(pendingWrite);
  await pressButton("Choose a backup");
  await pressButton("Restore library");
  await waitFor(() => expect(writeBytes).toHaveBeenCalled());

  await pressButton("Cancel");
  await act(async () => resolveWrite());

  expect(await screen.findByText("In this backup")).toBeOnTheScreen();
  expect(await readSnapshot(library)).toEqual(expected);
});

test.each([
  ["This file is empty", (path: string) => truncateSync(path, 0)],
  ["This isn’t a Keepline backup", (path: string) => writeFileSync(path, "Highlight\nFog.")],
  ["This backup is damaged", (path: string) => truncateSync(path, 50_000)],
  ["Update Keepline first", (path: string) => editBackupFile(path, "PRAGMA user_version = 999")],
])("a refused file shows its cause: %s", async (expectedTitle, alterFile) => {
  const { filePath } = await openRestoreScreen();
  await alterFile(filePath);

  await pressButton("Choose a backup");

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test.each([
  ["ENOSPC (No space left on device)", "Not enough space"],
  ["EIO (I/O error)", "The backup couldn’t be restored"],
])("%s shows its cause, and a second attempt succeeds", async (errorMessage, expectedTitle) => {
  const { library } = await openRestoreScreen();
  jest.spyOn(library.imageStore, "writeBytes").mockRejectedValueOnce(new Error(errorMessage));
  await pressButton("Choose a backup");
  await pressButton("Restore library");
  await screen.findByText(expectedTitle);

  await pressButton("Choose a backup");
  await pressButton("Restore library");

  expect(await screen.findByText("Library restored")).toBeOnTheScreen();
});
