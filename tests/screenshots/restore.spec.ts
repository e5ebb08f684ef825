import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import {
  downloadFile,
  getVisibleText,
  pickFile,
  pressButton,
  pressMenuItem,
  pressText,
  typeText,
} from "@/tests/support/pageActions";

import { test } from "./fixtures";
import {
  createFile,
  NEWEST_PHRASE,
  openAddOption,
  openLibraryTask,
  setPreviewOptions,
  stallTask,
} from "./previewActions";

/** The offset of `user_version` in an SQLite file's header. */
const USER_VERSION_OFFSET = 60;

async function deleteLibrary(page: Page) {
  const { origin } = new URL(page.url());
  await page.goto("about:blank");
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
}

async function addNote(page: Page, t: TFunction, phraseText: RegExp) {
  await pressText(page, phraseText);
  await pressButton(page, t("phrases.detail.addNote"));
  await typeText(page, t("phrases.detail.note"), "Read again.");
  await pressButton(page, t("common.save"));
  await pressButton(page, t("common.backTo", { screenName: t("common.screenNames.Phrases") }));
}

test("restore, then merge", async ({ page, t, saveScreenshot }) => {
  await openLibraryTask(page, t, "backup");
  const olderFile = await downloadFile(page, t("backup.create.chooseDirectory"));
  await saveScreenshot("backup-result", { expectedText: t("backup.create.resultTitle") });
  await page.reload();
  await addNote(page, t, /^Resting and dying/);
  await openLibraryTask(page, t, "backup");
  const newerFile = await downloadFile(page, t("backup.create.chooseDirectory"));
  await deleteLibrary(page);

  await openLibraryTask(page, t, "restore", "/");
  await saveScreenshot("restore");
  await pickFile(page, t("backup.restore.chooseFile"), olderFile);
  await saveScreenshot("restore-preview-replace", {
    expectedText: t("backup.restore.replaceAction"),
  });
  await pressButton(page, t("backup.restore.replaceAction"));
  await saveScreenshot("restore-result", { expectedText: t("backup.restore.resultTitle") });

  // After these edits, merging newerFile adds one phrase, updates one and keeps one.
  await pressButton(page, t("phrases.list.show"));
  await pressText(page, NEWEST_PHRASE);
  await pressMenuItem(page, t("common.moreActions"), t("common.delete"));
  await saveScreenshot("phrase-delete");
  await pressButton(page, t("common.delete"));
  await addNote(page, t, /^雨の音は/);
  await openLibraryTask(page, t, "restore", "/");
  await pickFile(page, t("backup.restore.chooseFile"), newerFile);
  await saveScreenshot("restore-preview", { expectedText: t("backup.restore.mergeAction") });
  await stallTask(page, () => pressButton(page, t("backup.restore.mergeAction")));
  await saveScreenshot("restore-progress", { expectedText: t("backup.restore.restoring") });
});

test("restore failures", async ({ page, t, saveScreenshot }) => {
  await openLibraryTask(page, t, "backup", "/");
  const { buffer } = await downloadFile(page, t("backup.create.chooseDirectory"));
  const newerBuffer = Buffer.from(buffer);
  newerBuffer.writeUInt32BE(999, USER_VERSION_OFFSET);
  await pressButton(page, t("common.done"));
  await pressText(page, t("settings.library.restore"));
  const failures = [
    ["restore-empty-file", "empty", "", ""],
    ["restore-foreign-file", "foreign", "Not a backup.", ""],
    ["restore-damaged", "damaged", buffer.subarray(0, -100), ""],
    ["restore-newer-format", "newerFormat", newerBuffer, ""],
    ["restore-storage-full", "storageFull", buffer, "files=storageFull"],
    ["restore-failure", "unknown", buffer, "files=failed"],
  ] as const;
  for (const [name, cause, content, options] of failures) {
    await setPreviewOptions(page, options);
    await pickFile(page, t("backup.restore.chooseFile"), createFile(content));
    await saveScreenshot(name, { expectedText: t(`backup.restore.failure.${cause}.title`) });
  }
  await stallTask(page, () => pickFile(page, t("backup.restore.chooseFile"), createFile(buffer)));
  await saveScreenshot("restore-checking", { expectedText: t("backup.restore.checking") });
});

test("a draft in both libraries", async ({ page, t, saveScreenshot }) => {
  async function createDraftAndOpenSettings() {
    await openAddOption(page, t, "camera");
    await pressButton(page, t("capture.camera.shutter"));
    await getVisibleText(page, t("capture.editor.noTextHint")).waitFor();
    await page.reload();
    await pressButton(page, t("common.notNow"));
    await pressButton(page, t("settings.title"));
  }

  await page.goto("/?ocr=failed");
  await createDraftAndOpenSettings();
  await pressText(page, t("settings.library.backup"));
  const backupFile = await downloadFile(page, t("backup.create.chooseDirectory"));
  await page.reload();
  await saveScreenshot("stored-draft", { expectedText: t("capture.storedDraft.title") });
  await pressButton(page, t("common.discard"));
  await createDraftAndOpenSettings();
  await pressText(page, t("settings.library.restore"));
  await pickFile(page, t("backup.restore.chooseFile"), backupFile);
  await saveScreenshot("restore-skipped-draft", { expectedText: t("backup.restore.skippedDraft") });
});
