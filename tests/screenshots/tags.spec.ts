import { DEFAULT_TAGS } from "@/domain/tag/defaultTags";
import {
  openTab,
  pressButton,
  pressControl,
  pressMenuItem,
  typeText,
} from "@/tests/support/pageActions";

import { test } from "./fixtures";
import { setPreviewOptions } from "./previewActions";

test("tags", async ({ page, t, saveScreenshot }) => {
  const menuName = t("tags.list.actionsFor", { name: t("tags.defaultNames.psychology") });
  await page.goto("/?library=sample");
  await openTab(page, t("common.screenNames.Tags"));
  await saveScreenshot("tags");
  await pressButton(page, menuName);
  await saveScreenshot("tags-row-menu");
  await pressControl(page, "menuitem", t("common.delete"));
  await saveScreenshot("tag-delete");
  await pressButton(page, t("common.cancel"));
  await pressMenuItem(page, menuName, t("tags.list.edit"));
  await saveScreenshot("tag-edit");
  await pressButton(page, t("tags.form.save"));
  await pressButton(page, t("tags.newTag"));
  await typeText(page, t("tags.form.name"), t("tags.defaultNames.life"));
  await pressButton(page, t("tags.form.save"));
  await saveScreenshot("tag-form");
  await typeText(page, t("tags.form.name"), "Openings");
  await setPreviewOptions(page, "database=failed");
  await pressButton(page, t("tags.form.save"));
  await saveScreenshot("tag-write-error", { expectedText: t("common.writeError") });
});

test("no tags", async ({ page, t, saveScreenshot }) => {
  await page.goto("/");
  await openTab(page, t("common.screenNames.Tags"));
  for (const [index, { defaultKey }] of DEFAULT_TAGS.entries()) {
    const name = t(`tags.defaultNames.${defaultKey}`);
    await pressMenuItem(page, t("tags.list.actionsFor", { name }), t("common.delete"));
    if (index === 0) await saveScreenshot("tag-delete-unused");
    await pressButton(page, t("common.delete"));
  }
  await saveScreenshot("tags-empty", { expectedText: t("tags.list.emptyTitle") });
  await pressButton(page, t("tags.list.restoreDefaults"));
  await saveScreenshot("tags-toast");
});
