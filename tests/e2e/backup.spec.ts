import type { Page } from "@playwright/test";

import {
  downloadFile,
  getControl,
  getVisibleText,
  pickFile,
  pressButton,
  pressText,
} from "@/tests/support/pageActions";

import { expect, test } from "./support/fixtures";

async function backUpSampleLibrary(page: Page) {
  await page.goto("/?library=sample");
  await pressButton(page, /^Settings/);
  await pressButton(page, /^Back up/);
  const backupFile = await downloadFile(page, "Choose a folder");
  await pressButton(page, "Done");
  return backupFile;
}

/** Leaves the preview as it is on a new phone. */
async function reinstallApp(page: Page) {
  const { origin } = new URL(page.url());
  await page.goto("about:blank");
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
  await page.goto("/");
  await expect(getVisibleText(page, /No phrases yet/)).toBeVisible();
}

test("a backup brings the library and its photos to a new installation", async ({ page }) => {
  const backupFile = await backUpSampleLibrary(page);
  await reinstallApp(page);

  await pressButton(page, "Settings");
  await pressButton(page, /^Restore/);
  await pickFile(page, "Choose a backup", backupFile);
  await pressButton(page, "Restore library");
  await pressButton(page, "Show phrases");

  await page.reload();
  await pressText(page, /^Most of what looks sudden/);
  await pressButton(page, "View page image");
  await expect(getControl(page, "img", "Page image")).not.toHaveJSProperty("naturalWidth", 0);
});

test("a truncated backup is refused as damaged", async ({ page }) => {
  const backupFile = await backUpSampleLibrary(page);
  const buffer = backupFile.buffer.subarray(0, backupFile.buffer.length / 2);

  await pressButton(page, /^Restore/);
  await pickFile(page, "Choose a backup", { ...backupFile, buffer });

  await expect(getVisibleText(page, "This backup is damaged")).toBeVisible();
});
