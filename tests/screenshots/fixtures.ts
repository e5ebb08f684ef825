import path from "node:path";

import { test as baseTest, expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { resolveLanguage } from "@/domain/settings/resolveLanguage";
import { createI18n } from "@/i18n/createI18n";
import { getVisibleText } from "@/tests/support/pageActions";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");

async function waitForStableFrame(page: Page) {
  let previousFrame: Buffer = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const frame = await page.screenshot({ animations: "disabled", scale: "css" });
        const isStable = frame.equals(previousFrame);
        previousFrame = frame;
        return isStable;
      },
      { intervals: [200] },
    )
    .toBe(true);
}

interface ScreenshotOptions {
  /** Text that identifies the state. The capture waits for it. */
  expectedText?: string;
  /** Captures at once, without waiting for a stable frame. */
  isTransient?: boolean;
}

interface ScreenshotFixtures {
  /** The app's strings in the project's language. */
  t: TFunction;
  /** Writes screenshots/<project>/<name>.png. */
  saveScreenshot: (name: string, options?: ScreenshotOptions) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  page: async ({ page }, runTest) => {
    // Metro's sockets would reload the page when a file changes.
    await page.routeWebSocket(/./, () => undefined);
    await runTest(page);
  },
  t: ({ locale }, runTest) => runTest(createI18n(resolveLanguage("system", [locale ?? ""])).t),
  saveScreenshot: ({ page }, runTest, { project }) =>
    runTest(async (name, options) => {
      if (options?.expectedText) await getVisibleText(page, options.expectedText).waitFor();
      // A phone has no pointer, so nothing may show a hover state.
      await page.mouse.move(0, 0);
      if (!options?.isTransient) await waitForStableFrame(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
        animations: "disabled",
      });
    }),
});
