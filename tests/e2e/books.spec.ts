import {
  getControl,
  getVisibleText,
  openTab,
  pressButton,
  pressMenuItem,
  pressText,
  typeText,
} from "@/tests/support/pageActions";

import { expect, test } from "./support/fixtures";

test("a book found from the editor has its page, phrase and cover after a restart", async ({
  page,
}) => {
  await page.goto("/");
  await pressButton(page, "Add a page");
  await pressText(page, "Type text");
  await typeText(page, "Page text", "Good manners are a kind of weather.");
  await pressButton(page, "Book: No book");
  await pressButton(page, "New book…");
  await typeText(page, "Title or ISBN", "Pride");
  await pressText(page, "Jane Austen");
  await pressButton(page, "Save book");
  await pressButton(page, "Save source");
  await pressButton(page, "Select the whole text");
  await pressButton(page, "Save phrase");
  await expect(getVisibleText(page, "1 phrase from this page")).toBeVisible();

  await page.reload();
  await openTab(page, "Books");
  await pressText(page, "Jane Austen");

  await expect(getVisibleText(page, "1 phrase • 1 page")).toBeVisible();
  await expect(page.locator("img").last()).not.toHaveJSProperty("naturalWidth", 0);
});

test("offline, a book is entered manually", async ({ page, context }) => {
  await page.goto("/");
  await openTab(page, "Books");
  await context.setOffline(true);

  await pressButton(page, "Add a book");
  await expect(
    getVisibleText(page, "Book search needs a connection. Enter details manually."),
  ).toBeVisible();
  await pressButton(page, "Enter manually");
  await typeText(page, "Title", "The Salt Road");
  await pressButton(page, "Save book");

  await expect(getControl(page, "heading", "The Salt Road")).toBeVisible();
});

test("deleting a book with its sources removes its phrases", async ({ page }) => {
  await page.goto("/?library=sample");
  await openTab(page, "Books");
  await pressText(page, "The Winter Orchard");

  await pressMenuItem(page, "More actions", "Delete book");
  await pressButton(page, "Delete sources and phrases");

  await openTab(page, "Phrases");
  await typeText(page, "Search phrases", "what looks sudden");
  await expect(getVisibleText(page, "No phrases match")).toBeVisible();
});
