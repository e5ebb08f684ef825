import {
  getControl,
  openTab,
  pressButton,
  pressMenuItem,
  pressText,
  typeText,
} from "@/tests/support/pageActions";

import { test } from "./fixtures";

test.beforeEach(({ page }) => page.goto("/?library=extremes"));

test("longest phrase", async ({ page, t, saveScreenshot }) => {
  await page.getByRole("searchbox").waitFor();
  await saveScreenshot("extreme-phrases");
  await pressText(page, /^The wind backed/);
  await saveScreenshot("extreme-phrase-detail");
  await pressButton(page, t("phrases.detail.addTag"));
  await saveScreenshot("extreme-tag-picker");
  await pressButton(page, t("phrases.actions.saveTags"));
  await saveScreenshot("extreme-phrase-tags");
});

test("longest source", async ({ page, t, saveScreenshot }) => {
  await pressText(page, /^The relief boat/);
  await saveScreenshot("extreme-highlight");
  await pressButton(page, t("phrases.detail.openPage"));
  await saveScreenshot("extreme-source-detail");
  await pressButton(page, t("sources.editText"));
  await saveScreenshot("extreme-source-edit");
  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("sources.select.title"));
  await getControl(page, "textbox", t("sources.select.textLabel")).selectText();
  await saveScreenshot("extreme-selection", { expectedText: t("sources.select.tooLong") });
});

test("longest title", async ({ page, t, saveScreenshot }) => {
  await openTab(page, t("common.screenNames.Tags"));
  await page.getByRole("button", { name: /^Weather, Tides/ }).scrollIntoViewIfNeeded();
  await saveScreenshot("extreme-tags");
  await openTab(page, t("common.screenNames.Books"));
  await saveScreenshot("extreme-books");
  await pressText(page, /^A True and Complete/);
  await saveScreenshot("extreme-book-detail");
  await pressMenuItem(page, t("common.moreActions"), t("books.detail.delete"));
  await saveScreenshot("extreme-book-delete");
});

test("large book", async ({ page, t, saveScreenshot }) => {
  await openTab(page, t("common.screenNames.Books"));
  await pressText(page, "Edith Farthing");
  await pressButton(page, t("books.detail.addPage"));
  await pressText(page, t("capture.addSheet.typed.title"));
  await typeText(page, t("sources.form.text"), "The lamp was lit at the usual hour.");
  await pressButton(page, t("sources.form.save"));
  await saveScreenshot("extreme-large-book-notice", { expectedText: t("common.gotIt") });
});
