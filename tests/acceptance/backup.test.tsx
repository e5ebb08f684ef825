import { readdirSync } from "node:fs";

import { act, screen, waitFor } from "@testing-library/react-native";

import { createOutputDirectory } from "@/tests/support/nodeFiles";
import { renderApp } from "@/tests/support/renderApp";
import { seedPhrase } from "@/tests/support/seedLibrary";
import { createTemporaryDirectory } from "@/tests/support/temporaryFiles";
import { pressButton } from "@/tests/support/userActions";

async function openBackupScreen() {
  const outputDirectory = createTemporaryDirectory();
  const directory = createOutputDirectory(outputDirectory);
  const { services } = await renderApp(async (library, { filePicker }) => {
    await seedPhrase(library, { text: "Fog lifts.", source: { imagePaths: ["page.jpg"] } });
    filePicker.pickDirectory.mockResolvedValue(directory);
  });
  await pressButton(/^Settings/);
  await pressButton(/^Back up/);
  return { ...services, directory, outputDirectory };
}

/** Starts a backup that waits at its image until `resumeBackup` is called. */
async function startPausedBackup() {
  const { imageStore, outputDirectory } = await openBackupScreen();
  let resolveRead: (bytes: Uint8Array) => void;
  const pendingRead = new Promise<Uint8Array>((resolve) => (resolveRead = resolve));
  const readBytes = jest.spyOn(imageStore, "readBytes").mockReturnValue(pendingRead);
  await pressButton("Choose a folder");
  await waitFor(() => expect(readBytes).toHaveBeenCalled());
  return { outputDirectory, resumeBackup: () => act(async () => resolveRead(Uint8Array.of(1))) };
}

test("a backup is saved in the chosen directory, and the result names the file", async () => {
  const { outputDirectory } = await openBackupScreen();

  await pressButton("Choose a folder");

  await screen.findByText("Backup saved");
  const [fileName] = readdirSync(outputDirectory);
  expect(screen.getByText(`“${fileName}”`, { exact: false })).toBeOnTheScreen();
});

test("Settings shows the date of the last backup", async () => {
  await openBackupScreen();
  await screen.findByText("No backup yet");

  await pressButton("Choose a folder");
  await pressButton("Done");

  expect(await screen.findByText(/^Last backup: \d+ \w+ \d{4}$/)).toBeOnTheScreen();
});

test("the result says that a photo was missing", async () => {
  const { imageStore } = await openBackupScreen();
  await imageStore.deleteFile("page.jpg");

  await pressButton("Choose a folder");

  expect(await screen.findByText(/^1 photo was no longer on this phone/)).toBeOnTheScreen();
});

test("closing the directory picker returns to the explanation", async () => {
  const { filePicker } = await openBackupScreen();
  filePicker.pickDirectory.mockResolvedValue(null);

  await pressButton("Choose a folder");

  expect(await screen.findByText("No backup yet")).toBeOnTheScreen();
});

test("Cancel stops the backup and saves nothing", async () => {
  const { outputDirectory, resumeBackup } = await startPausedBackup();

  await pressButton("Cancel");
  await resumeBackup();

  expect(await screen.findByText("No backup yet")).toBeOnTheScreen();
  expect(readdirSync(outputDirectory)).toEqual([]);
});

test("the screen cannot be left while the backup runs", async () => {
  const { resumeBackup } = await startPausedBackup();

  await pressButton("Back to Settings");
  await resumeBackup();

  expect(await screen.findByText("Backup saved")).toBeOnTheScreen();
});

test.each([
  ["ENOSPC (No space left on device)", "Not enough space"],
  ["EACCES (Permission denied)", "That folder couldn’t be used"],
])("%s shows its cause, and Retry saves the backup", async (errorMessage, expectedTitle) => {
  const { directory } = await openBackupScreen();
  jest.spyOn(directory, "copyFile").mockRejectedValueOnce(new Error(errorMessage));

  await pressButton("Choose a folder");
  await screen.findByText(expectedTitle);
  await pressButton("Retry");

  expect(await screen.findByText("Backup saved")).toBeOnTheScreen();
});
