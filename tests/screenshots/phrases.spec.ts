import {
  getVisibleText,
  pressButton,
  pressControl,
  pressMenuItem,
  pressText,
  typeText,
} from "@/tests/support/pageActions";

import { test } from "./fixtures";
import { NEWEST_PHRASE, setPreviewOptions } from "./previewActions";

test("phrase list", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await getVisibleText(page, NEWEST_PHRASE).waitFor();
  await saveScreenshot("phrases");
  await page
    .getByRole("button", { name: t("phrases.list.rowActions") })
    .first()
    .click();
  await saveScreenshot("phrases-row-menu");
  await pressControl(page, "menuitem", t("phrases.selection.start"));
  await page.getByRole("checkbox").nth(1).click();
  await saveScreenshot("phrases-selection");
  await pressButton(page, t("phrases.selection.delete"));
  await saveScreenshot("phrases-delete");
  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("phrases.selection.tag"));
  await saveScreenshot("phrases-tag-selection");
  await pressButton(page, t("tags.newTag"));
  await saveScreenshot("tag-picker-new-tag");
});

test("phrase search", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await typeText(page, t("phrases.list.search"), "twig");
  await pressControl(page, "switch", t("phrases.list.includeSourceText"));
  await saveScreenshot("phrases-search");
  await pressButton(page, t("tags.defaultNames.psychology"));
  await saveScreenshot("phrases-no-matches");
});

test("phrase detail", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await pressText(page, NEWEST_PHRASE);
  await saveScreenshot("phrase-detail");
  await pressButton(page, t("phrases.detail.viewImage"));
  await saveScreenshot("image-viewer");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("common.moreActions"));
  await saveScreenshot("phrase-menu");
  await pressControl(page, "menuitem", t("phrases.image.title"));
  for (const styleName of ["paper", "ink", "teal"] as const) {
    await pressControl(page, "radio", t(`phrases.image.styles.${styleName}`));
    await saveScreenshot(`quote-image-${styleName}`);
  }
  await pressButton(page, t("common.close"));
  await pressMenuItem(page, t("common.moreActions"), t("phrases.actions.editText"));
  await saveScreenshot("phrase-edit-text");
  await typeText(page, t("phrases.detail.text"), "");
  await pressButton(page, t("common.save"));
  await saveScreenshot("phrase-edit-text-error");
});

test("saving a quote image", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample&files=failed");
  await pressText(page, /^雨の音は/);
  await pressMenuItem(page, t("common.moreActions"), t("phrases.image.title"));
  await pressButton(page, t("common.save"));
  await saveScreenshot("quote-image-failure", { expectedText: t("common.actionFailed") });
  await setPreviewOptions(page, "");
  await pressButton(page, t("common.save"));
  await saveScreenshot("quote-image-saved", {
    expectedText: t("phrases.image.saved", { fileName: "keepline-quote.png" }),
  });
});

test("phrase without a note", async ({ page, t, saveScreenshot }) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto("/?library=sample");
  await pressText(page, /^雨の音は/);
  await saveScreenshot("phrase-detail-japanese");
  await pressButton(page, t("phrases.detail.addNote"));
  await saveScreenshot("phrase-edit-note");
  await pressButton(page, t("common.save"));
  await pressButton(page, t("phrases.share.copy"));
  await saveScreenshot("phrase-copied", { expectedText: t("phrases.share.copied") });
});

test("daily review", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await pressButton(page, t("review.title"));
  await saveScreenshot("review");
  for (const position of [2, 3, 4, 5]) {
    await pressButton(page, t("review.next"));
    await getVisibleText(page, t("common.position", { position, totalCount: 5 })).waitFor();
  }
  await pressButton(page, t("review.finish"));
  await saveScreenshot("review-finished");
});
