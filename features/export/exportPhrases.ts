import { createExportFileName } from "@/domain/export/createExportFileName";
import { formatCsv } from "@/domain/export/formatCsv";
import { formatMarkdown, type MarkdownLabels } from "@/domain/export/formatMarkdown";
import type { ExportFormat } from "@/domain/export/types";
import type { Language } from "@/domain/settings/types";
import type { Library } from "@/features/library/types";
import type { ReportProgress } from "@/features/task/taskControl";
import { createI18n } from "@/i18n/createI18n";
import { formatPageLabel } from "@/i18n/formatters";
import type { OutputDirectory } from "@/services/types";

import { type ExportScope, readExportedBooks } from "./readExportedBooks";

/** The part of the progress bar that reading takes. Formatting takes the rest. */
const READ_SHARE = 0.75;

interface ExportRequest extends ExportScope {
  format: ExportFormat;
  directory: Pick<OutputDirectory, "writeText">;
}

/** Writes the library or one book to `directory`, and returns the file name that was used. */
export async function exportPhrases(
  { database }: Library,
  { format, directory, ...scope }: ExportRequest,
  reportProgress: ReportProgress,
): Promise<string> {
  const books = await database.runQuery((handle) =>
    readExportedBooks(handle, scope, (progress) => reportProgress(READ_SHARE * progress)),
  );
  const chunks =
    format === "csv" ? formatCsv(books) : formatMarkdown(books, createLabels(scope.language));
  const formattedChunks: string[] = [];
  for (const chunk of chunks) {
    formattedChunks.push(chunk);
    const progress = formattedChunks.length / (books.length + 1);
    await reportProgress(READ_SHARE + (1 - READ_SHARE) * progress);
  }
  // The last chance to cancel: once the file is written, the export has succeeded.
  await reportProgress(1);

  const bookTitle = scope.bookId === undefined ? null : (books[0]?.title ?? null);
  const fileName = createExportFileName(bookTitle, format, new Date());
  return directory.writeText(fileName, formattedChunks.join(""));
}

function createLabels(language: Language): MarkdownLabels {
  const { t } = createI18n(language);
  return {
    noBook: t("export.document.noBook"),
    note: t("export.document.note"),
    tags: t("export.document.tags"),
    formatPageLabel: (pageLabel) => formatPageLabel(t, pageLabel) ?? pageLabel,
  };
}
