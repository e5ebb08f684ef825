import { chromium, type FullConfig } from "@playwright/test";

const COLD_BUILD_TIMEOUT_MS = 300_000;

/** Metro builds on the first request. Starting the app once keeps that out of a test's timeout. */
export default async function buildBundles(config: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = config.projects[0]?.use ?? {};
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL });
    page.setDefaultTimeout(COLD_BUILD_TIMEOUT_MS);
    const [bundleResponse] = await Promise.all([
      page.waitForResponse(/\.bundle\?/),
      page.goto("/"),
    ]);
    if (!bundleResponse.ok()) throw new Error(`Metro failed: ${await bundleResponse.text()}`);
    // The tabs appear once the second bundle, SQLite's worker, has opened the database.
    await page.getByRole("tablist").waitFor({ timeout: config.projects[0]?.timeout });
  } finally {
    await browser.close();
  }
}
