import {
  getVisibleText,
  pressButton,
  pressControl,
  pressMenuItem,
  pressText,
  typeText,
} from "@/tests/support/pageActions";

import { test } from "./fixtures";

const NEWEST_PHRASE = /^Most of what looks sudden/;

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
  await pressMenuItem(page, t("common.moreActions"), t("phrases.image.title"));
  for (const styleName of ["paper", "ink", "teal"] as const) {
    await pressControl(page, "radio", t(`phrases.image.styles.${styleName}`));
    await saveScreenshot(`quote-image-${styleName}`);
  }
  await pressButton(page, t("common.close"));
  await pressMenuItem(page, t("common.moreActions"), t("phrases.actions.editText"));
  await saveScreenshot("phrase-edit-text");
});

test("changed passage", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await pressText(page, NEWEST_PHRASE);
  await pressButton(page, t("phrases.detail.openPage"));
  await saveScreenshot("source-detail");
  await pressButton(page, t("sources.editText"));
  await saveScreenshot("source-edit");
  await typeText(page, t("sources.form.text"), "Much of what looks sudden was long in coming.");
  await pressButton(page, t("sources.form.save"));
  await pressButton(page, t("common.backTo", { screenName: t("common.screenNames.PhraseDetail") }));
  await saveScreenshot("phrase-passage-changed");
  await pressButton(page, t("phrases.detail.selectAgain"));
  await saveScreenshot("select-again");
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
