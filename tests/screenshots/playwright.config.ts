import { defineConfig } from "@playwright/test";

import { LANGUAGES } from "@/domain/settings/types";
import baseConfig from "@/playwright.config";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const projects = (["light", "dark"] as const).flatMap((colorScheme) =>
  LANGUAGES.flatMap((locale) =>
    VIEWPORTS.map((viewport) => ({
      name: `${colorScheme}-${locale}-${viewport.width}`,
      use: { colorScheme, locale, viewport },
    })),
  ),
);

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  workers: "50%",
  fullyParallel: true,
  projects,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: "reduce" } },
});
