import { pressText } from "@/tests/support/pageActions";

import { test } from "./fixtures";
import { openSettings, scrollToText } from "./previewActions";

test("settings", async ({ page, t, saveScreenshot }) => {
  await openSettings(page, t);
  await saveScreenshot("settings");
  await scrollToText(page, t("common.copyrightNotice"));
  await saveScreenshot("settings-end");
  await pressText(page, t("settings.device.dataUse"));
  await saveScreenshot("settings-data-use");
});
