import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { formatClippings } from "@/tests/support/clippings";
import {
  downloadFile,
  getVisibleText,
  pickFile,
  pressButton,
  pressMenuItem,
  pressText,
} from "@/tests/support/pageActions";

import { test } from "./fixtures";

function createTextFile(text: string) {
  return { name: "My Clippings.txt", mimeType: "text/plain", buffer: Buffer.from(text) };
}

async function openSettings(page: Page, t: TFunction, url = "/?library=sample") {
  await page.goto(url);
  await pressButton(page, new RegExp(`^${t("settings.title")}`));
}

test("settings", async ({ page, t, saveScreenshot }) => {
  await openSettings(page, t);
  await saveScreenshot("settings");
  await pressText(page, t("settings.device.dataUse"));
  await saveScreenshot("settings-data-use");
});

test("backup and restore", async ({ page, t, saveScreenshot }) => {
  await openSettings(page, t);
  await pressText(page, t("settings.library.backup"));
  await saveScreenshot("backup");
  const backupFile = await downloadFile(page, t("backup.create.chooseDirectory"));
  await saveScreenshot("backup-result");
  await pressButton(page, t("common.done"));

  // Without a deleted phrase, the preview would have no change to list.
  await page.reload();
  await pressText(page, /^Most of what looks sudden/);
  await pressMenuItem(page, t("common.moreActions"), t("common.delete"));
  await pressButton(page, t("common.delete"));
  await page.getByRole("searchbox").waitFor();
  await openSettings(page, t);
  await pressText(page, t("settings.library.restore"));
  await saveScreenshot("restore");
  await pickFile(page, t("backup.restore.chooseFile"), createTextFile("Not a backup."));
  await getVisibleText(page, t("backup.restore.failure.foreign.title")).waitFor();
  await saveScreenshot("restore-failure");
  await pickFile(page, t("backup.restore.chooseFile"), backupFile);
  await getVisibleText(page, t("backup.restore.mergeAction")).waitFor();
  await saveScreenshot("restore-preview");
  await pressButton(page, t("backup.restore.mergeAction"));
  await getVisibleText(page, t("backup.restore.resultTitle")).waitFor();
  await saveScreenshot("restore-result");
});

test("import", async ({ page, t, saveScreenshot }) => {
  const count = 3_000;
  const highlights = Array.from({ length: count }, (_, index) => ({
    text: `Lamp ${index} was lit at dusk.`,
    position: `page ${index}`,
  }));
  // The sample library has already dismissed the backup notice that follows a first import.
  await openSettings(page, t, "/");
  await pressText(page, t("settings.library.import"));
  await saveScreenshot("import");
  await pickFile(page, t("import.explanation.chooseFile"), createTextFile("A shopping list."));
  await saveScreenshot("import-failure");
  await pickFile(
    page,
    t("import.chooseAnotherFile"),
    createTextFile(formatClippings([...highlights, { kind: "Bookmark" }])),
  );
  await getVisibleText(page, t("import.preview.title")).waitFor();
  await saveScreenshot("import-preview");
  await pressButton(page, t("import.preview.confirm", { count }));
  await saveScreenshot("import-progress", { isTransient: true });
  await getVisibleText(page, t("phrases.list.show")).waitFor();
  await saveScreenshot("import-result");
  await pressButton(page, t("phrases.list.show"));
  await saveScreenshot("phrases-backup-notice");
});

test("export", async ({ page, t, saveScreenshot }) => {
  await openSettings(page, t);
  await pressText(page, t("settings.library.export"));
  await saveScreenshot("export");
  await pressButton(page, t("export.options.confirm"));
  await getVisibleText(page, t("export.result.title")).waitFor();
  await saveScreenshot("export-result");
});
