import { downloadFile, pickFile, pressButton, pressText } from "@/tests/support/pageActions";

import { test } from "./fixtures";
import { NEWEST_PHRASE, openLibraryTask, setPreviewOptions, stallTask } from "./previewActions";

test("backup failures and progress", async ({ page, t, saveScreenshot }) => {
  await openLibraryTask(page, t, "backup");
  await saveScreenshot("backup");
  const failures = [
    ["backup-storage-full", "storageFull", "files=storageFull"],
    ["backup-unwritable", "unwritable", "files=failed"],
    ["backup-failure", "unknown", "database=failed"],
  ] as const;
  for (const [index, [name, cause, options]] of failures.entries()) {
    await setPreviewOptions(page, options);
    await pressButton(page, index === 0 ? t("backup.create.chooseDirectory") : t("common.retry"));
    await saveScreenshot(name, { expectedText: t(`backup.create.failure.${cause}.title`) });
  }
  await stallTask(page, () => pressButton(page, t("common.retry")));
  await saveScreenshot("backup-progress", { expectedText: t("backup.create.progress") });
});

test("missing images", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await page.getByRole("searchbox").waitFor();
  await page.evaluate(() => void indexedDB.deleteDatabase("keepline-images"));
  await page.reload();
  await pressText(page, NEWEST_PHRASE);
  await pressButton(page, t("phrases.detail.openPage"));
  await saveScreenshot("source-detail-missing-image");
  await pressButton(page, t("sources.enlargeImage", { position: 1 }));
  await saveScreenshot("image-viewer-missing", { expectedText: t("sources.missingImage.title") });

  await openLibraryTask(page, t, "backup");
  const backupFile = await downloadFile(page, t("backup.create.chooseDirectory"));
  await saveScreenshot("backup-missing-images", { expectedText: t("backup.create.resultTitle") });
  await pressButton(page, t("common.done"));
  await pressText(page, t("settings.library.restore"));
  await pickFile(page, t("backup.restore.chooseFile"), backupFile);
  await saveScreenshot("restore-missing-images", { expectedText: t("backup.restore.noChanges") });
});
