import { expect, test } from "./support/fixtures";

const NEWEST_SAMPLE_PHRASE = "Most of what looks sudden has been getting ready for a long time.";

test("the preview starts with an empty library", async ({ page }) => {
  await page.goto("/");

  await expect(page.getByText("No phrases yet")).toBeVisible();
});

test("the sample library survives a reload without the library option", async ({ page }) => {
  await page.goto("/?library=sample");
  await expect(page.getByText(NEWEST_SAMPLE_PHRASE)).toBeVisible();

  await page.goto("/");

  await expect(page.getByText(NEWEST_SAMPLE_PHRASE)).toBeVisible();
});

test("the sample library is not loaded twice", async ({ page }) => {
  await page.goto("/?library=sample");
  await expect(page.getByText(NEWEST_SAMPLE_PHRASE)).toBeVisible();

  await page.reload();

  await expect(page.getByText(NEWEST_SAMPLE_PHRASE)).toHaveCount(1);
});
