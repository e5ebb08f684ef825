import {
  getControl,
  getVisibleText,
  openTab,
  pressButton,
  pressControl,
  pressMenuItem,
  pressText,
  typeText,
} from "@/tests/support/pageActions";

import { expect, test } from "./support/fixtures";

test("a new tag is given to a phrase, renamed, and then shows that phrase alone", async ({
  page,
}) => {
  await page.goto("/?library=sample");
  await page.getByRole("button", { name: "Phrase actions" }).first().click();
  await pressControl(page, "menuitem", "Edit tags");
  await pressButton(page, "New tag");
  await typeText(page, "Tag name", "Leadership");
  await pressButton(page, "Save tag");
  await expect(getControl(page, "checkbox", "Leadership")).toBeChecked();
  await pressButton(page, "Save tags");

  await openTab(page, "Tags");
  await pressMenuItem(page, "Actions for Leadership", "Rename or recolour");
  await typeText(page, "Tag name", "Seasons");
  await pressButton(page, "Save tag");
  await pressText(page, "Seasons");

  await expect(getVisibleText(page, /^Most of what looks sudden/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Phrase actions" })).toHaveCount(1);
  await expect(getControl(page, "button", "Seasons")).toBeInViewport({ ratio: 1 });
});

test("dragging a tag by its handle reorders the list", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "Tags");

  const handle = page.getByTestId("drag-handle").first();
  const restingBox = await handle.boundingBox();
  await handle.hover();
  await page.mouse.down();
  // The row grows when the drag starts.
  await expect.poll(() => handle.boundingBox()).not.toEqual(restingBox);
  const { x = 0, y = 0, height = 0 } = restingBox ?? {};
  await page.mouse.move(x + 10, y + 2.5 * height, { steps: 30 });
  await page.mouse.up();

  await expect(page.getByRole("button", { name: /^Actions for/ }).nth(2)).toHaveAccessibleName(
    "Actions for Scenery/Description",
  );
});
