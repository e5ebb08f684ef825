import type { Library } from "@/features/library/types";
import { TaskCancelledError } from "@/features/task/taskControl";
import { createTestLibrary } from "@/tests/support/createTestLibrary";
import { createNumberedCsv, ignoreProgress, importFile } from "@/tests/support/importFiles";
import { seedBook, seedPhrase, seedSource } from "@/tests/support/seedLibrary";

import { exportPhrases } from "./exportPhrases";

const REQUEST = { format: "markdown", language: "en" } as const;

async function exportText(
  library: Library,
  request: Partial<Parameters<typeof exportPhrases>[1]> = {},
): Promise<string> {
  const directory = { writeText: jest.fn() };
  await exportPhrases(library, { ...REQUEST, directory, ...request }, ignoreProgress);
  return directory.writeText.mock.calls[0][1];
}

function listHeadingsAndQuotes(markdown: string) {
  return markdown.match(/^[#>] .*/gm);
}

test("orders books by title and puts phrases without a book last", async () => {
  const library = await createTestLibrary();
  await importFile(library, "Highlight,Title\nOne.,\nTwo.,Volume 10\nThree.,volume 9");

  expect(listHeadingsAndQuotes(await exportText(library))).toEqual([
    "# volume 9",
    "> Three.",
    "# Volume 10",
    "> Two.",
    "# Without a book",
    "> One.",
  ]);
});

test("orders a book's phrases by page", async () => {
  const library = await createTestLibrary();
  await importFile(library, "Highlight,Page\na,10\nb,xii\nc,9");

  expect((await exportText(library)).match(/^p\. .*/gm)).toEqual(["p. xii", "p. 9", "p. 10"]);
});

test("orders the phrases of one page as they occur in its text", async () => {
  const library = await createTestLibrary();
  const sourceId = await seedSource(library, { text: "First. Second." });
  await seedPhrase(library, { sourceId, text: "Second." });
  await seedPhrase(library, { sourceId, text: "First." });

  expect(await exportText(library)).toMatch(/First[^]*Second/);
});

test("keeps the file order of imported highlights that have no page or date", async () => {
  const library = await createTestLibrary();
  const fileText = createNumberedCsv(600);
  await importFile(library, fileText);

  expect((await exportText(library)).match(/Wave \d+/g)).toEqual(fileText.match(/Wave \d+/g));
});

test("exports only the requested book", async () => {
  const library = await createTestLibrary();
  const bookId = await seedBook(library, { title: "Salt Roads" });
  await seedBook(library, { title: "Other", comment: "Unread." });
  await importFile(library, "Highlight,Title\nOne.,Salt Roads\nTwo.,Other\nThree.,");

  expect(await exportText(library, { bookId })).toBe("# Salt Roads\n\n> One.\n");
});

test("writes Markdown labels in the requested language", async () => {
  const library = await createTestLibrary();
  await importFile(library, "Highlight,Page,Note\n雨。,7,梅雨");

  expect(await exportText(library, { language: "ja" })).toContain("7ページ\n\n**メモ:** 梅雨");
});

test("a CSV export imported into an empty library exports identically", async () => {
  const original = await createTestLibrary();
  const bookId = await seedBook(original, { title: "=雨の町", author: "山田, 花" });
  const source = { bookId, pageLabel: "11-12" };
  await seedPhrase(original, { text: "- Wait,\n“now”.", source, tagNames: ["Life/Values"] });
  await seedPhrase(original, { text: "'Tis late.", note: "@home" });
  const csvText = await exportText(original, { format: "csv" });
  const copy = await createTestLibrary();

  expect(await importFile(copy, csvText)).toMatchObject({ phraseCount: 2 });
  expect(await exportText(copy, { format: "csv" })).toBe(csvText);
});

test("a cancelled export writes no file", async () => {
  const library = await createTestLibrary();
  await seedPhrase(library, { text: "Tide." });
  const directory = { writeText: jest.fn() };
  const reportProgress = jest.fn().mockRejectedValue(new TaskCancelledError());

  const result = exportPhrases(library, { ...REQUEST, directory }, reportProgress);

  await expect(result).rejects.toBeInstanceOf(TaskCancelledError);
  expect(directory.writeText).not.toHaveBeenCalled();
});
