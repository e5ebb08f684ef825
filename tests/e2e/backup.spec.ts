import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";

const SAMPLE_PHRASE = "Most of what looks sudden has been getting ready for a long time.";

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

async function chooseBackup(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await clickButton(page, "Choose a backup");
  await (await chooser).setFiles({ name: "backup", mimeType: "application/octet-stream", buffer });
}

/** Leaves the preview as it is on a new phone. */
async function clearAppData(page: Page) {
  const { origin } = new URL(page.url());
  await page.goto("about:blank");
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
}

test("a backup brings the library and its photos to a new installation", async ({ page }) => {
  const backupBytes = await test.step("back up the sample library", async () => {
    await page.goto("/?library=sample");
    await clickButton(page, /^Settings/);
    await clickButton(page, /^Back up/);
    const download = page.waitForEvent("download");
    await clickButton(page, "Choose a folder");
    await expect(page.getByText("Backup saved")).toBeVisible();
    return readFile(await (await download).path());
  });

  await test.step("start again with no data", async () => {
    await clearAppData(page);
    await page.goto("/");
    await expect(page.getByText("No phrases yet")).toBeVisible();
  });

  await test.step("refuse a truncated copy", async () => {
    await clickButton(page, "Settings");
    await clickButton(page, /^Restore/);
    await chooseBackup(page, backupBytes.subarray(0, backupBytes.length / 2));
    await expect(page.getByText("This backup is damaged")).toBeVisible();
  });

  await test.step("restore the whole file", async () => {
    await chooseBackup(page, backupBytes);
    await clickButton(page, "Restore library");
    await clickButton(page, "Show phrases");
    await expect(page.getByText(SAMPLE_PHRASE)).toBeVisible();
  });

  await test.step("open a restored photo after a restart", async () => {
    await page.reload();
    await page.getByText(SAMPLE_PHRASE).click();
    await clickButton(page, "View page image");
    await expect(page.locator("img:visible").last()).not.toHaveJSProperty("naturalWidth", 0);
  });
});
