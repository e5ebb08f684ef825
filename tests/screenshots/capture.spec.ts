import {
  getControl,
  getVisibleText,
  pressButton,
  pressControl,
  pressText,
  selectPassage,
  typeText,
} from "@/tests/support/pageActions";

import { test } from "./fixtures";

test("camera to phrase", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await pressButton(page, t("capture.addPage"));
  await saveScreenshot("add-sheet");
  await pressText(page, t("capture.addSheet.camera.title"));
  await saveScreenshot("capture");
  await pressButton(page, t("capture.camera.shutter"));
  await getVisibleText(page, t("capture.editor.recognizing")).waitFor();
  await saveScreenshot("editor-recognizing", { isTransient: true });
  await getVisibleText(page, t("capture.editor.hint")).waitFor();
  await pressButton(page, new RegExp(`^${t("books.selector.label")}[:：]`));
  await saveScreenshot("editor-book-selector");
  await pressControl(page, "radio", "Night Trains and Other Rooms");
  await saveScreenshot("editor");

  const pageText = await getControl(page, "textbox", t("sources.form.text")).inputValue();
  await pressButton(page, t("sources.form.save"));
  await saveScreenshot("select");
  await selectPassage(
    page,
    t("sources.select.textLabel"),
    pageText.slice(0, pageText.indexOf(".") + 1),
  );
  await saveScreenshot("select-range");
  await pressButton(page, t("sources.select.addPhrase"));
  await pressControl(page, "checkbox", t("tags.defaultNames.thought"));
  await pressControl(page, "checkbox", t("tags.defaultNames.life"));
  await saveScreenshot("tag-picker");
  await pressButton(page, t("sources.select.savePhrase"));
  await pressControl(page, "radio", t("sources.select.modes.sentence"));
  await page.getByRole("link").nth(2).dispatchEvent("click");
  await saveScreenshot("select-sentences");
});

test("typed text", async ({ page, t, saveScreenshot }) => {
  await page.goto("/");
  await pressButton(page, t("capture.addPage"));
  await pressText(page, t("capture.addSheet.typed.title"));
  await saveScreenshot("editor-typed");
  await typeText(page, t("sources.form.pageLabel"), "1".repeat(21));
  await pressButton(page, t("sources.form.save"));
  await saveScreenshot("editor-errors");
  await typeText(page, t("sources.form.pageLabel"), "");
  await typeText(page, t("sources.form.text"), "A kettle is a small argument for staying.");
  await pressButton(page, t("sources.form.save"));
  await saveScreenshot("select-whole-text");
});

test("failed recognition", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?ocr=failed");
  await pressButton(page, t("capture.addPage"));
  await pressText(page, t("capture.addSheet.camera.title"));
  await pressButton(page, t("capture.camera.shutter"));
  await pressButton(page, t("capture.editor.addNextPage"));
  await pressButton(page, t("capture.camera.shutter"));
  await getControl(page, "button", t("sources.enlargeImage", { position: 2 })).waitFor();
  await saveScreenshot("editor-no-text");
  await page.reload();
  await getVisibleText(page, t("capture.storedDraft.title")).waitFor();
  await saveScreenshot("stored-draft");
});

test("denied permissions", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?camera=denied&photos=denied");
  for (const kind of ["camera", "photo"] as const) {
    await pressButton(page, t("capture.addPage"));
    await pressText(page, t(`capture.addSheet.${kind}.title`));
    await saveScreenshot(`${kind}-denied`);
    await pressButton(page, t("common.notNow"));
  }
});
