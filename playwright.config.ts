import { defineConfig } from "@playwright/test";

import { findChromium } from "./tests/e2e/support/findChromium";

/** Not Metro's default, so that the tests can run beside `npm run dev`. */
const PORT = 8097;
/** The address of a running preview to use in place of starting one. */
const previewUrl = process.env.PREVIEW_URL;
const baseURL = previewUrl || `http://localhost:${PORT}`;

const devServer = {
  command: `npm run dev -- --port ${PORT}`,
  url: baseURL,
  cwd: __dirname,
  // Turns off Metro's file watching.
  env: { CI: "1" },
  timeout: 120_000,
};

export default defineConfig({
  testDir: "tests/e2e",
  globalSetup: require.resolve("./tests/e2e/support/buildBundles"),
  webServer: previewUrl ? undefined : devServer,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // OCR occupies a core of its own.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "Asia/Tokyo",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-gpu",
        "--disable-quic",
        "--disable-sync",
        "--no-first-run",
      ],
    },
  },
});
