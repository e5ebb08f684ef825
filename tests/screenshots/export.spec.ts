import { openTab, pressButton, pressMenuItem, pressText } from "@/tests/support/pageActions";

import { test } from "./fixtures";
import { openLibraryTask, setPreviewOptions, stallTask } from "./previewActions";

test("export the library", async ({ page, t, saveScreenshot }) => {
  await openLibraryTask(page, t, "export");
  await saveScreenshot("export");
  await setPreviewOptions(page, "files=failed");
  await pressButton(page, t("export.options.confirm"));
  await saveScreenshot("export-failure", { expectedText: t("export.failure.message") });
  await setPreviewOptions(page, "files=storageFull");
  await pressButton(page, t("common.retry"));
  await saveScreenshot("export-storage-full", { expectedText: t("common.storageFull") });
  await stallTask(page, () => pressButton(page, t("common.retry")));
  await saveScreenshot("export-progress", { expectedText: t("export.progress") });
});

test("export a book", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await openTab(page, t("common.screenNames.Books"));
  await pressText(page, "The Winter Orchard");
  await pressMenuItem(page, t("common.moreActions"), t("books.detail.export"));
  await saveScreenshot("export-book");
  await pressButton(page, t("export.options.confirm"));
  await saveScreenshot("export-result", { expectedText: t("export.result.title") });
});

test("export an empty library", async ({ page, t, saveScreenshot }) => {
  await openLibraryTask(page, t, "export", "/");
  await saveScreenshot("export-empty", { expectedText: t("export.empty.title") });
});
