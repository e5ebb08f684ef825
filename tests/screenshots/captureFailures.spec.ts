import {
  getControl,
  openTab,
  pressButton,
  pressMenuItem,
  pressText,
  typeText,
} from "@/tests/support/pageActions";

import { test } from "./fixtures";
import { openAddOption, setPreviewOptions } from "./previewActions";

test("denied permissions", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?camera=denied&photos=denied");
  for (const kind of ["camera", "photo"] as const) {
    await openAddOption(page, t, kind);
    await saveScreenshot(`${kind}-denied`);
    await pressButton(page, t("common.notNow"));
  }
});

test("camera failures", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?camera=failed");
  await openAddOption(page, t, "camera");
  await saveScreenshot("camera-failure", { expectedText: t("capture.camera.errorTitle") });
  await setPreviewOptions(page, "images=failed");
  await pressButton(page, t("common.retry"));
  await pressButton(page, t("capture.camera.shutter"));
  await saveScreenshot("capture-shot-error", { expectedText: t("capture.camera.shotError") });

  await page.goto("/?images=stalled");
  await openAddOption(page, t, "camera");
  await pressButton(page, t("capture.camera.shutter"));
  await saveScreenshot("capture-processing", { expectedText: t("capture.processing") });
});

test("failed recognition", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?ocr=failed");
  await openAddOption(page, t, "camera");
  await pressButton(page, t("capture.camera.shutter"));
  await pressButton(page, t("capture.editor.addNextPage"));
  await pressButton(page, t("capture.camera.shutter"));
  await getControl(page, "button", t("sources.enlargeImage", { position: 2 })).waitFor();
  await saveScreenshot("editor-no-text");
  await pressButton(page, t("sources.form.save"));
  await saveScreenshot("select-no-text", { expectedText: t("sources.noText.title") });
  await pressButton(page, t("common.done"));
  await openTab(page, t("common.screenNames.Books"));
  await saveScreenshot("books-only-unlinked");
  await pressText(page, t("sources.unlinked.title"));
  await pressText(page, t("sources.noText.title"));
  await saveScreenshot("source-detail-no-text");
  await pressMenuItem(page, t("common.moreActions"), t("sources.detail.delete"));
  await saveScreenshot("source-delete-no-phrases");
});

test("editor write failures", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?ocr=failed");
  await openAddOption(page, t, "camera");
  await pressButton(page, t("capture.camera.shutter"));
  await getControl(page, "button", t("capture.editor.rotate")).waitFor();
  await setPreviewOptions(page, "images=failed");
  await pressButton(page, t("capture.editor.rotate"));
  await saveScreenshot("editor-photo-error", { expectedText: t("capture.photoError") });
  await setPreviewOptions(page, "database=storageFull");
  await typeText(page, t("sources.form.text"), "My grandmother pruned the apple trees.");
  await saveScreenshot("editor-autosave-error", {
    expectedText: t("capture.editor.autosaveError"),
  });
  await pressButton(page, t("sources.form.save"));
  await saveScreenshot("editor-storage-full", { expectedText: t("common.storageFull") });
});
