import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { formatClippings } from "@/tests/support/clippings";

import { expect, test } from "./support/fixtures";

const CLIPPINGS = formatClippings([
  { text: "- The tide", position: "Location 10-10" },
  { text: "- The tide came in late.", position: "Location 10-12" },
  { text: "雨の匂いがした。", titleLine: "雨の町 (山田 花)" },
]);

async function chooseFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (await chooser).setFiles({ name: "highlights", mimeType: "text/plain", buffer });
}

test("Kindle highlights are imported, survive a restart and export to a CSV of duplicates", async ({
  page,
}) => {
  await test.step("preview and import the clippings", async () => {
    await page.goto("/");
    await page.getByRole("button", { name: "Import from Kindle or Readwise" }).click();
    await chooseFile(page, Buffer.from(CLIPPINGS));
    await page.getByRole("radio", { name: "Skipped" }).click();
    await expect(page.getByText("Replaced by a later version")).toBeVisible();
    await page.getByRole("button", { name: "Import 2 phrases" }).click();
    await page.getByRole("button", { name: "Show phrases" }).click();
    await expect(page.getByText("- The tide came in late.")).toBeVisible();
  });

  await test.step("restart", async () => {
    await page.reload();
    await expect(page.getByText("雨の匂いがした。")).toBeVisible();
  });

  const csvBytes = await test.step("export the library as CSV", async () => {
    await page.getByRole("button", { name: /^Settings/ }).click();
    await page.getByRole("button", { name: /Export library/ }).click();
    await page.getByRole("radio", { name: "CSV" }).click();
    const download = page.waitForEvent("download");
    await page.getByRole("button", { name: "Choose a folder" }).click();
    await page.getByRole("button", { name: "Done" }).click();
    return readFile(await (await download).path());
  });

  await test.step("importing the export adds nothing", async () => {
    await page.getByRole("button", { name: /Import highlights/ }).click();
    await chooseFile(page, csvBytes);
    await expect(page.getByText("Nothing new to import")).toBeVisible();
    await expect(page.getByLabel("Duplicates: 2")).toBeVisible();
  });
});
