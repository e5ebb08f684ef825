import { getTableColumns, getTableName, inArray, or, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { z } from "zod";

import { listReferencedFileNames } from "@/database/queries/imageReferences";
import { listTags } from "@/database/queries/tags";
import { drafts, settings } from "@/database/schema";
import type { QueryHandle } from "@/database/types";
import { InvalidBackupError } from "@/domain/backup/InvalidBackupError";
import { OCR_STATUSES } from "@/domain/source/types";
import { normalizeTagName } from "@/domain/tag/normalizeTagName";

import { COPIED_TABLES } from "./copyTables";
import { backupImages } from "./format";
import { listBackupFileNames } from "./images";

/** The largest time that a `Date` can hold. */
const MAX_INTEGER = 8.64e15;

/** It has no separator and no "..", so it cannot name a file outside the image directory. */
const fileNameSchema = z.string().regex(/^[\w-]{1,200}\.jpg$/);

const ocrBlockSchema = z.object({ lines: z.array(z.object({ text: z.string() })) });

const draftPageSchema = z.object({
  imagePath: fileNameSchema,
  ocrStatus: z.enum(OCR_STATUSES),
  ocrPage: z.object({ blocks: z.array(ocrBlockSchema) }).nullable(),
  precedingText: z.string(),
  precedingPageLabel: z.string(),
});

const contentSchema = z.object({
  fileNames: z.array(fileNameSchema),
  drafts: z.array(z.object({ pages: z.array(draftPageSchema) })),
  settings: z
    .array(z.object({ lastBackupAt: z.number(), reviewPhraseIds: z.array(z.string()) }))
    .length(1),
  tags: z
    .array(z.object({ name: z.string(), color: z.string().regex(/^#[0-9a-f]{6}$/i) }))
    .refine((tags) => new Set(tags.map(({ name }) => normalizeTagName(name))).size === tags.length),
});

/** SQLite stores any value in any column, and `integrity_check` accepts that. */
function hasDeclaredType(column: SQLiteColumn): SQL {
  if (column.enumValues) return inArray(column, column.enumValues);
  if (column.dataType === "boolean") return sql`${column} in (0, 1)`;
  if (column.dataType === "number")
    return sql`${column} between ${-MAX_INTEGER} and ${MAX_INTEGER}`;
  if (column.dataType === "json") return sql`json_valid(${column}) and ${column} like '[%'`;
  if (column.getSQLType() === "blob") return sql`typeof(${column}) = 'blob'`;
  const isText = sql`typeof(${column}) = 'text'`;
  // An id becomes part of an image's file name.
  return column.name === "id" ? sql`${isText} and ${column} not glob '*[^A-Za-z0-9_-]*'` : isText;
}

async function validateColumnTypes(backup: QueryHandle): Promise<void> {
  for (const table of [...COPIED_TABLES, backupImages]) {
    const violations = Object.values(getTableColumns(table)).map(
      (column) => sql`(${column} is not null and not (${hasDeclaredType(column)}))`,
    );
    const invalidRowCount = await backup.$count(table, or(...violations));
    if (invalidRowCount > 0) {
      const detail = `table=${getTableName(table)} has invalidRowCount=${invalidRowCount}`;
      throw new InvalidBackupError("damaged", detail);
    }
  }
}

/**
 * Checks the invariants that the schema's constraints cannot express. Search texts and phrase
 * ranges are not checked, because a restore derives them again.
 */
export async function validateRows(backup: QueryHandle): Promise<void> {
  const [violation] = await backup.values(sql`select * from pragma_foreign_key_check limit 1`);
  if (violation) {
    throw new InvalidBackupError("damaged", `table=${violation[0]} refers to a missing row`);
  }
  await validateColumnTypes(backup);

  const { error } = contentSchema.safeParse({
    fileNames: [...(await listReferencedFileNames(backup)), ...(await listBackupFileNames(backup))],
    drafts: await backup.select().from(drafts),
    settings: await backup.select().from(settings),
    tags: await listTags(backup),
  });
  if (error) throw new InvalidBackupError("damaged", z.prettifyError(error));
}
