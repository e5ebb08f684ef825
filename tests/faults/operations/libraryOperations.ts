import { createDatabase } from "@/database/createDatabase";
import { createBackup } from "@/features/backup/createBackup";
import { prepareRestore } from "@/features/backup/prepareRestore";
import { restoreBackup } from "@/features/backup/restoreBackup";
import { saveSettings } from "@/features/library/saveSettings";
import type { Library } from "@/features/library/types";
import type { Device } from "@/tests/faults/Device";
import { ignoreProgress, importFile } from "@/tests/support/importFiles";
import { createPickedFile } from "@/tests/support/nodeFiles";

import type { OperationFactory } from "./types";

function backUpLibrary(library: Library, device: Device) {
  const backupStore = device.createBackupStore();
  const directory = device.createBackupDirectory();
  return createBackup(library, { backupStore, directory }, ignoreProgress);
}

function pickLatestBackup({ backupPath }: Device) {
  if (backupPath === null) throw new Error("The device has backupPath=null");
  return createPickedFile(backupPath);
}

export async function previewLatestBackup(library: Library, device: Device) {
  const backup = { backupStore: device.createBackupStore(), pickedFile: pickLatestBackup(device) };
  const { dispose } = await prepareRestore(library, backup, ignoreProgress);
  await dispose();
}

/** Omits the preview, whose statements would otherwise be repeated for each injected failure. */
export async function restoreLatestBackup(library: Library, device: Device) {
  const file = await device.createBackupStore().openCopy(pickLatestBackup(device));
  await restoreBackup(library, createDatabase(file.connection), ignoreProgress).finally(
    file.dispose,
  );
}

export const LIBRARY_OPERATIONS: Record<string, OperationFactory> = {
  "change a setting": () => ({ run: (library) => saveSettings(library, { appearance: "dark" }) }),

  "import highlights": ({ text }) => {
    const csvText = `Highlight,Title,Tags\n${text},Winter Tides,sea\nThe ferry left.,Harbours,`;
    return { run: (library) => importFile(library, csvText) };
  },

  "back up the library": ({ tables }) => ({
    run: backUpLibrary,
    // A complete backup counts even when its date could not be stored.
    async runFallback(library, device) {
      await backUpLibrary(library, device);
      await saveSettings(library, { lastBackupAt: tables.settings[0]?.lastBackupAt });
    },
  }),

  "restore the latest backup": () => ({ run: restoreLatestBackup }),
};
