import { getVisibleText, openTab, pressButton, pressText } from "@/tests/support/pageActions";

import { test } from "./fixtures";

test("first start", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?database=failed");
  await getVisibleText(page, t("common.openError.title")).waitFor();
  await saveScreenshot("open-error");
  await pressButton(page, t("common.retry"));
  await getVisibleText(page, t("phrases.list.import")).waitFor();
  await saveScreenshot("phrases-empty");
  await pressButton(page, t("review.title"));
  await saveScreenshot("review-empty");
});

test("load and render errors", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await page.getByRole("searchbox").waitFor();
  // Sorting books needs the collator, and drawing a typeset cover needs codePointAt.
  await page.evaluate("Intl.Collator = undefined");
  await openTab(page, t("common.screenNames.Books"));
  await getVisibleText(page, t("common.loadError.title")).waitFor();
  await saveScreenshot("load-error");

  await openTab(page, t("common.screenNames.Phrases"));
  await page.addStyleTag({ content: "body > :not(#root) { display: none }" });
  await page.evaluate("String.prototype.codePointAt = undefined");
  await pressText(page, /^Most of what looks sudden/);
  await getVisibleText(page, t("common.renderError.title")).waitFor();
  await saveScreenshot("render-error");
});
