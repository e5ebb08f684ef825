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
import { openAddOption } from "./previewActions";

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
  await openAddOption(page, t, "typed");
  await saveScreenshot("editor-typed");
  await typeText(page, t("sources.form.pageLabel"), "1".repeat(21));
  await pressButton(page, t("sources.form.save"));
  await saveScreenshot("editor-errors");
  await typeText(page, t("sources.form.pageLabel"), "");
  await typeText(page, t("sources.form.text"), "A kettle is a small argument for staying.");
  await pressButton(page, t("sources.form.save"));
  await saveScreenshot("select-whole-text");
});

test("two pages", async ({ page, t, saveScreenshot }) => {
  await page.goto("/");
  await openAddOption(page, t, "camera");
  await pressButton(page, t("capture.camera.shutter"));
  await pressButton(page, t("capture.editor.addNextPage"));
  await pressButton(page, "Turn the sample page");
  await saveScreenshot("capture-next-page");
  await pressButton(page, t("capture.camera.shutter"));
  await pressButton(page, t("sources.enlargeImage", { position: 2 }));
  await saveScreenshot("image-viewer-two-pages");
  await pressButton(page, t("common.close"));
  await saveScreenshot("editor-two-pages", { expectedText: t("capture.editor.hint") });
  await pressButton(page, t("capture.editor.keepLineBreaks"));
  await saveScreenshot("editor-line-breaks");
  await typeText(page, t("sources.form.text"), "An orchard is a letter written very slowly.");
  await pressButton(page, t("capture.editor.rotate"));
  await saveScreenshot("editor-replace-edits");
  await pressButton(page, t("capture.replaceEdits.dismiss"));
  await pressButton(page, t("common.cancel"));
  await saveScreenshot("editor-discard");
});

test("empty clipboard", async ({ page, t, saveScreenshot }) => {
  await page.goto("/");
  await openAddOption(page, t, "typed");
  await pressButton(page, t("capture.editor.paste"));
  await saveScreenshot("editor-nothing-to-paste", {
    expectedText: t("capture.editor.nothingToPaste"),
  });
});
