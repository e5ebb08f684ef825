import {
  getVisibleText,
  openTab,
  pressButton,
  pressMenuItem,
  pressText,
  typeText,
} from "@/tests/support/pageActions";

import { test } from "./fixtures";

test("books", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await openTab(page, t("common.screenNames.Books"));
  await saveScreenshot("books");
  await pressText(page, t("sources.unlinked.title"));
  await saveScreenshot("books-unlinked-pages");
  await pressButton(page, t("common.backTo", { screenName: t("common.screenNames.Books") }));
  await typeText(page, t("books.list.filter"), "zzz");
  await saveScreenshot("books-no-matches");
  await pressButton(page, t("common.clearSearch"));
  await pressText(page, "The Winter Orchard");
  await saveScreenshot("book-detail");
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

test("tags", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await openTab(page, t("common.screenNames.Tags"));
  await saveScreenshot("tags");
  await pressButton(page, t("tags.newTag"));
  await typeText(page, t("tags.form.name"), t("tags.defaultNames.life"));
  await pressButton(page, t("tags.form.save"));
  await saveScreenshot("tag-form");
  await typeText(page, t("tags.form.name"), "Openings");
  await pressButton(page, t("tags.form.save"));
  await pressButton(page, t("tags.list.restoreDefaults"));
  await saveScreenshot("tags-toast");
});
