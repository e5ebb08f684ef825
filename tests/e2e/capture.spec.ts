import {
  getControl,
  getVisibleText,
  pickFile,
  pressButton,
  pressControl,
  pressText,
  selectPassage,
  typeText,
} from "@/tests/support/pageActions";

import { expect, test } from "./support/fixtures";
import { renderPagePhoto } from "./support/renderPagePhoto";

const PARAGRAPHS = [
  "The carts came down from the pans at dusk, one behind the other, and the children ran beside them as far as the bridge. Salt remembers the sea for a very long time. My father said so whenever it rained.",
  "We believed him because the sacks grew damp a full day before the weather turned, and nothing else in the village was ever early.",
];
const CORRECTED_SENTENCE = "Salt remembers the ocean for a very long time.";

test("a phrase from a picked photo is highlighted in its page after a restart", async ({
  page,
  context,
}) => {
  const photo = await renderPagePhoto(context, PARAGRAPHS);
  await page.goto("/");
  await pressButton(page, "Add a page");
  await pickFile(page, /^Photo/, photo);
  await expect(getControl(page, "textbox", "Page text")).toHaveValue(PARAGRAPHS.join("\n"));

  await typeText(page, "Page text", PARAGRAPHS.join("\n").replace("the sea", "the ocean"));
  await pressButton(page, "Save source");
  await selectPassage(page, "Text to select from", CORRECTED_SENTENCE);
  await pressButton(page, "Add phrase");
  await pressControl(page, "checkbox", "Thought/Insight");
  await pressButton(page, "Save phrase");
  await expect(getVisibleText(page, "1 phrase from this page")).toBeVisible();

  await page.reload();
  await typeText(page, "Search phrases", "OCEAN");
  await pressText(page, CORRECTED_SENTENCE);

  await expect(page.getByTestId("highlight").last()).toHaveText(CORRECTED_SENTENCE);
  await expect(getVisibleText(page, "Thought/Insight")).toBeVisible();
  await pressButton(page, "View page image");
  await expect(getControl(page, "img", "Page image")).toHaveJSProperty("naturalHeight", 2_000);
});

test("offline, the next page joins a sentence that runs over", async ({ page, context }) => {
  await page.goto("/");
  await pressButton(page, "Add a page");
  await pressText(page, "Camera");
  await pressButton(page, "Take photo");
  await expect(getControl(page, "textbox", "Page number")).toHaveValue("83");

  await context.setOffline(true);
  await pressButton(page, "Add next page");
  await pressButton(page, "Turn the sample page");
  await pressButton(page, "Take photo");

  await expect(getControl(page, "textbox", "Page number")).toHaveValue("83-84");
  await expect(getControl(page, "textbox", "Page text")).toHaveValue(
    /an orchard is only a letter written/,
  );
});

test("a highlight at the end of a 50,000-character source is scrolled into view", async ({
  page,
}) => {
  await page.goto("/?library=extremes");

  await pressText(page, /^The relief boat/);

  await expect(page.getByTestId("highlight")).toBeInViewport({ ratio: 1 });
});

test("on the smallest phone a phrase opens with its highlight in view", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/?library=sample");

  await pressText(page, /^Most of what looks sudden/);

  await expect(page.getByTestId("highlight")).toBeInViewport();
});
