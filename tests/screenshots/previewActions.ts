import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { getVisibleText, pressButton, pressText } from "@/tests/support/pageActions";

export const NEWEST_PHRASE = /^Most of what looks sudden/;

export function createFile(content: string | Buffer) {
  return { name: "picked", mimeType: "application/octet-stream", buffer: Buffer.from(content) };
}

/** Replaces the URL's query without a reload, which starts or ends a fault. */
export function setPreviewOptions(page: Page, query: string) {
  return page.evaluate((url) => history.replaceState(null, "", url), `/?${query}`);
}

/** Runs `startTask` slowly, and stalls the task once it shows at least 10%. */
export async function stallTask(page: Page, startTask: () => Promise<void>) {
  await setPreviewOptions(page, "database=slow&files=slow");
  await Promise.all([
    // Polling in the page lets no operation pass between the match and the stall.
    page.waitForFunction(() => {
      const hasProgress = /^\d{2,3}%$/m.test(document.body.innerText);
      if (hasProgress) history.replaceState(null, "", "/?database=stalled&files=stalled");
      return hasProgress;
    }),
    startTask(),
  ]);
}

export async function openSettings(page: Page, t: TFunction, url = "/?library=sample") {
  await page.goto(url);
  await pressButton(page, new RegExp(`^${t("settings.title")}`));
}

export async function openLibraryTask(
  page: Page,
  t: TFunction,
  task: "backup" | "restore" | "import" | "export",
  url?: string,
) {
  await openSettings(page, t, url);
  await pressText(page, t(`settings.library.${task}`));
}

export async function openAddOption(page: Page, t: TFunction, kind: "camera" | "photo" | "typed") {
  await pressButton(page, t("capture.addPage"));
  await pressText(page, t(`capture.addSheet.${kind}.title`));
}

export async function scrollToText(page: Page, text: string) {
  await getVisibleText(page, text).evaluate((element) =>
    element.scrollIntoView({ block: "center" }),
  );
}
