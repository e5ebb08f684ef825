import { getVisibleText, openTab, pressButton, pressText } from "@/tests/support/pageActions";

import { test } from "./fixtures";
import { NEWEST_PHRASE, setPreviewOptions } from "./previewActions";

test("first start", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?database=failed");
  await getVisibleText(page, t("common.openError.title")).waitFor();
  await saveScreenshot("open-error");
  await setPreviewOptions(page, "database=storageFull");
  await pressButton(page, t("common.retry"));
  await saveScreenshot("open-storage-full", { expectedText: t("common.storageFull") });
  await setPreviewOptions(page, "schema=newer");
  await pressButton(page, t("common.retry"));
  await saveScreenshot("open-newer-format", { expectedText: t("common.newerFormat.title") });
  await setPreviewOptions(page, "");
  await pressButton(page, t("common.retry"));
  await getVisibleText(page, t("phrases.list.import")).waitFor();
  await saveScreenshot("phrases-empty");
  await pressButton(page, t("review.title"));
  await saveScreenshot("review-empty");
});

test("load and render errors", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await getVisibleText(page, NEWEST_PHRASE).waitFor();
  await setPreviewOptions(page, "database=failed");
  await openTab(page, t("common.screenNames.Books"));
  await getVisibleText(page, t("common.loadError.title")).waitFor();
  await saveScreenshot("load-error");

  await setPreviewOptions(page, "");
  await openTab(page, t("common.screenNames.Phrases"));
  await page.addStyleTag({ content: "body > :not(#root) { display: none }" });
  // Drawing a typeset cover needs codePointAt.
  await page.evaluate("String.prototype.codePointAt = undefined");
  await pressText(page, NEWEST_PHRASE);
  await getVisibleText(page, t("common.renderError.title")).waitFor();
  await saveScreenshot("render-error");
});

test("loading", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await getVisibleText(page, NEWEST_PHRASE).waitFor();
  await setPreviewOptions(page, "database=stalled");
  await openTab(page, t("common.screenNames.Books"));
  await saveScreenshot("books-loading");
  await openTab(page, t("common.screenNames.Tags"));
  await saveScreenshot("tags-loading");
  await openTab(page, t("common.screenNames.Phrases"));
  await pressText(page, NEWEST_PHRASE);
  await saveScreenshot("phrase-detail-loading");
});

test("loading at start-up", async ({ page, saveScreenshot }) => {
  await page.goto("/?library=sample&database=slow");
  await page.waitForFunction(() => {
    const hasSkeleton = document.querySelector("[role=progressbar]") !== null;
    if (hasSkeleton) history.replaceState(null, "", "/?database=stalled");
    return hasSkeleton;
  });
  await saveScreenshot("phrases-loading");
});
