import {
  getVisibleText,
  openTab,
  pressButton,
  pressControl,
  pressMenuItem,
  pressText,
  selectPassage,
  typeText,
} from "@/tests/support/pageActions";

import { test } from "./fixtures";
import { NEWEST_PHRASE, scrollToText } from "./previewActions";

const OTHER_PHRASE = "Resting and dying look alike only from the road.";

test("changed passage", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await pressText(page, NEWEST_PHRASE);
  await pressButton(page, t("phrases.detail.openPage"));
  await saveScreenshot("source-detail");
  await scrollToText(page, t("sources.phrasesHeading", { count: 2 }));
  await saveScreenshot("source-detail-phrases");
  await pressButton(page, t("common.moreActions"));
  await saveScreenshot("source-menu");
  await pressControl(page, "menuitem", t("sources.detail.delete"));
  await saveScreenshot("source-delete");
  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("sources.editText"));
  await saveScreenshot("source-edit");
  await typeText(
    page,
    t("sources.form.text"),
    `${OTHER_PHRASE} Much of what looks sudden was long in coming.`,
  );
  await pressButton(page, t("common.cancel"));
  await saveScreenshot("source-edit-discard");
  await pressButton(page, t("common.keepEditing"));
  await pressButton(page, t("sources.form.save"));
  await pressButton(page, t("common.backTo", { screenName: t("common.screenNames.PhraseDetail") }));
  await saveScreenshot("phrase-passage-changed");
  await pressButton(page, t("phrases.detail.selectAgain"));
  await saveScreenshot("select-again");
  await selectPassage(page, t("sources.select.textLabel"), OTHER_PHRASE);
  await pressButton(page, t("sources.select.useSelection"));
  await saveScreenshot("select-already-phrase", {
    expectedText: t("sources.select.alreadyPhrase"),
  });
});

test("pages without a book", async ({ page, t, saveScreenshot }) => {
  await page.goto("/?library=sample");
  await openTab(page, t("common.screenNames.Books"));
  await pressText(page, t("sources.unlinked.title"));
  await saveScreenshot("books-unlinked-pages");
  for (const textPrefix of [/^Someone asked/, /^The surveyors/]) {
    await pressText(page, textPrefix);
    await pressMenuItem(page, t("common.moreActions"), t("sources.detail.delete"));
    await pressButton(page, t("common.delete"));
    await getVisibleText(page, textPrefix).waitFor({ state: "hidden" });
  }
  await saveScreenshot("books-unlinked-empty", { expectedText: t("sources.unlinked.emptyTitle") });
});
