import { writeFile } from "node:fs/promises";

import { MAX_LENGTH } from "@/domain/limits";
import { formatClippings } from "@/tests/support/clippings";
import { pickFile, pressButton, pressControl, pressText } from "@/tests/support/pageActions";

import { test } from "./fixtures";
import {
  createFile,
  openLibraryTask,
  scrollToText,
  setPreviewOptions,
  stallTask,
} from "./previewActions";

const OVERSIZED_BYTE_COUNT = 51 * 1024 * 1024;
const HIGHLIGHT_COUNT = 1_200;
const clippingsFile = createFile(
  formatClippings([
    ...Array.from({ length: HIGHLIGHT_COUNT }, (_, index) => ({
      text: `Lamp ${index} was lit at dusk.`,
      position: `page ${index}`,
    })),
    { kind: "Bookmark" },
  ]),
);

test("import", async ({ page, t, saveScreenshot }) => {
  // The sample library has already dismissed the backup notice that follows a first import.
  await openLibraryTask(page, t, "import", "/");
  await saveScreenshot("import");
  await pickFile(page, t("import.explanation.chooseFile"), clippingsFile);
  await saveScreenshot("import-preview", { expectedText: t("import.preview.title") });
  await pressButton(page, t("import.preview.confirm", { count: HIGHLIGHT_COUNT }));
  await saveScreenshot("import-result", { expectedText: t("phrases.list.show") });
  await pressButton(page, t("phrases.list.show"));
  await saveScreenshot("phrases-backup-notice");
  await pressButton(page, new RegExp(`^${t("settings.title")}`));
  await pressText(page, t("settings.library.import"));
  await pickFile(page, t("import.explanation.chooseFile"), clippingsFile);
  await saveScreenshot("import-nothing-new", { expectedText: t("import.preview.emptyTitle") });
  await stallTask(page, () => pickFile(page, t("import.chooseAnotherFile"), clippingsFile));
  await saveScreenshot("import-reading", { expectedText: t("import.progress.reading") });
});

test("adjusted and skipped entries", async ({ page, t, saveScreenshot }) => {
  const rows = [
    "Highlight,Title,Tags",
    `${"".padEnd(MAX_LENGTH.phraseText + 100, "The road was white with salt. ")},Salt Roads,sea`,
    `The carts went home.,,${"tide".repeat(10)}`,
    ",Salt Roads,sea",
    "Nobody owned a clock,that agreed,with another,Salt Roads,sea",
  ];
  await openLibraryTask(page, t, "import", "/");
  await pickFile(page, t("import.explanation.chooseFile"), createFile(rows.join("\n")));
  for (const section of ["adjusted", "skipped"] as const) {
    await pressControl(page, "radio", t(`import.preview.sections.${section}`));
    await scrollToText(page, t("import.preview.sections.adjusted"));
    await saveScreenshot(`import-${section}`);
  }
});

test("import failures and progress", async ({ page, t, saveScreenshot }, testInfo) => {
  // Playwright accepts a file above 50 MB only by path.
  const oversizedPath = testInfo.outputPath("oversized.txt");
  await writeFile(oversizedPath, Buffer.alloc(OVERSIZED_BYTE_COUNT));
  await openLibraryTask(page, t, "import", "/?files=failed");
  await pickFile(page, t("import.explanation.chooseFile"), clippingsFile);
  await saveScreenshot("import-read-failure", {
    expectedText: t("import.failure.readFailed.title"),
  });
  await setPreviewOptions(page, "");
  const failures = [
    ["import-too-large", "tooLarge", oversizedPath],
    ["import-not-utf8", "notUtf8", createFile(Buffer.from("Café", "latin1"))],
    ["import-unknown-format", "unknownFormat", createFile("A shopping list.")],
    ["import-no-entries", "noEntries", createFile("")],
  ] as const;
  for (const [name, reason, file] of failures) {
    await pickFile(page, t("import.chooseAnotherFile"), file);
    await saveScreenshot(name, { expectedText: t(`import.failure.${reason}.title`) });
  }

  await pickFile(page, t("import.chooseAnotherFile"), clippingsFile);
  await page.getByText(t("import.preview.title")).waitFor();
  await setPreviewOptions(page, "database=failed");
  await pressButton(page, t("import.preview.confirm", { count: HIGHLIGHT_COUNT }));
  await saveScreenshot("import-write-failure", {
    expectedText: t("import.failure.writeFailed.title"),
  });
  await setPreviewOptions(page, "database=storageFull");
  await pressButton(page, t("common.retry"));
  await saveScreenshot("import-storage-full", { expectedText: t("common.storageFull") });
  await stallTask(page, () => pressButton(page, t("common.retry")));
  await saveScreenshot("import-progress", { expectedText: t("import.progress.importing") });
});
