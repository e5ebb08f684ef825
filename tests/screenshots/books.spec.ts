import {
  getVisibleText,
  openTab,
  pressButton,
  pressControl,
  pressMenuItem,
  pressText,
  typeText,
} from "@/tests/support/pageActions";

import { test } from "./fixtures";

test("books", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await openTab(page, t("common.screenNames.Books"));
  await saveScreenshot("books");
  await typeText(page, t("books.list.filter"), "zzz");
  await saveScreenshot("books-no-matches");
  await pressButton(page, t("common.clearSearch"));
  await pressText(page, "The Winter Orchard");
  await saveScreenshot("book-detail");
  await pressText(page, /^Read in two evenings/);
  await saveScreenshot("book-comment");
  await pressButton(page, t("common.save"));
  await pressButton(page, t("common.moreActions"));
  await saveScreenshot("book-menu");
  await pressControl(page, "menuitem", t("common.edit"));
  await saveScreenshot("book-edit");
  await pressButton(page, t("books.form.photographCover"));
  await saveScreenshot("capture-cover");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("common.cancel"));
  await pressMenuItem(page, t("common.moreActions"), t("books.detail.delete"));
  await saveScreenshot("book-delete");
});

test("book search", async ({ page, t, saveScreenshot }) => {
  await page.goto("/");
  await openTab(page, t("common.screenNames.Books"));
  await saveScreenshot("books-empty");
  await pressButton(page, t("books.search.title"));
  await saveScreenshot("book-search-idle");
  await pressButton(page, t("books.scanner.title"));
  await saveScreenshot("barcode-scanner");
  await pressButton(page, /^Scan barcode 192/);
  await saveScreenshot("barcode-not-isbn");
  await pressButton(page, t("common.close"));
  await typeText(page, t("books.search.field"), "zzz");
  await getVisibleText(page, t("books.search.noMatchTitle")).waitFor();
  await saveScreenshot("book-search-no-match");
  await typeText(page, t("books.search.field"), "Pride");
  await getVisibleText(page, "Jane Austen").waitFor();
  await saveScreenshot("book-search-results");
  await pressText(page, "Jane Austen");
  await saveScreenshot("book-form");
  await pressButton(page, t("books.form.save"));
  await saveScreenshot("book-detail-empty");
  await pressMenuItem(page, t("common.moreActions"), t("books.detail.delete"));
  await saveScreenshot("book-delete-empty");
});

test("manual entry", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await openTab(page, t("common.screenNames.Books"));
  await pressButton(page, t("books.search.title"));
  await pressButton(page, t("books.search.enterManually"));
  await pressButton(page, t("books.form.save"));
  await saveScreenshot("book-form-error");
  await typeText(page, t("books.form.title"), "The Winter Orchard");
  await typeText(page, t("books.form.author"), "Maren Ashby");
  await pressButton(page, t("books.form.save"));
  await saveScreenshot("book-duplicate", { expectedText: t("books.duplicate.title") });
});

for (const mode of ["timeout", "networkError", "errorStatus"] as const) {
  test(`book search in ${mode} mode`, async ({ page, t, saveScreenshot }) => {
    const expectedStates = {
      timeout: { name: "loading", locator: page.getByRole("progressbar") },
      networkError: { name: "offline", locator: page.getByText(t("books.search.offline")) },
      errorStatus: { name: "unavailable", locator: page.getByText(t("books.search.unavailable")) },
    };
    await page.goto(`/?bookSearch=${mode}`);
    await openTab(page, t("common.screenNames.Books"));
    await pressButton(page, t("books.search.title"));
    await typeText(page, t("books.search.field"), "Pride");
    await expectedStates[mode].locator.waitFor();
    await saveScreenshot(`book-search-${expectedStates[mode].name}`);
  });
}
