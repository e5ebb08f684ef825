import { formatClippings } from "@/tests/support/clippings";
import {
  downloadFile,
  getVisibleText,
  pickFile,
  pressButton,
  pressControl,
} from "@/tests/support/pageActions";

import { expect, test } from "./support/fixtures";

const CLIPPINGS = formatClippings([
  { text: "- The tide", position: "Location 10-10" },
  { text: "- The tide came in late.", position: "Location 10-12" },
  { text: "雨の匂いがした。", titleLine: "雨の町 (山田 花)" },
]);

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await pressButton(page, "Import from Kindle or Readwise");
  await pickFile(page, "Choose a file", {
    name: "clippings",
    mimeType: "text/plain",
    buffer: Buffer.from(CLIPPINGS),
  });
  await pressButton(page, "Import 2 phrases");
  await pressButton(page, "Show phrases");
});

test("imported Kindle highlights survive a restart", async ({ page }) => {
  await page.reload();

  await expect(getVisibleText(page, "- The tide came in late.")).toBeVisible();
  await expect(getVisibleText(page, "雨の匂いがした。")).toBeVisible();
});

test("importing the library's own CSV export adds nothing", async ({ page }) => {
  await pressButton(page, /^Settings/);
  await pressButton(page, /Export library/);
  await pressControl(page, "radio", "CSV");
  const csvFile = await downloadFile(page, "Choose a folder");
  await pressButton(page, "Done");

  await pressButton(page, /Import highlights/);
  await pickFile(page, "Choose a file", csvFile);

  await expect(getVisibleText(page, "Nothing new to import")).toBeVisible();
  await expect(page.getByLabel("Duplicates: 2")).toBeVisible();
});
