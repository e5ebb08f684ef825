import { sql, type SQL } from "drizzle-orm";
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  type SQLiteColumn,
} from "drizzle-orm/sqlite-core";

import { MAX_LENGTH } from "@/domain/limits";
import { APPEARANCES, LANGUAGE_PREFERENCES, SELECTION_MODES } from "@/domain/settings/types";
import { DRAFT_KINDS, OCR_STATUSES, SOURCE_KINDS, type DraftPage } from "@/domain/source/types";

function hasLengthBetween(column: SQLiteColumn, minLength: number, maxLength: number): SQL {
  return sql`length(${column}) between ${minLength} and ${maxLength}`.inlineParams();
}

/** Milliseconds since the Unix epoch. Only the user's own edits change `updatedAt`. */
const timestamps = {
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
};

export const books = sqliteTable(
  "books",
  {
    id: text().primaryKey(),
    title: text().notNull(),
    author: text(),
    publisher: text(),
    thumbnailPath: text(),
    externalId: text(),
    copyrightNoticeShown: integer({ mode: "boolean" }).notNull().default(false),
    ...timestamps,
    comment: text(),
  },
  (table) => [check("books_title_length", hasLengthBetween(table.title, 1, MAX_LENGTH.bookTitle))],
);

export const sources = sqliteTable(
  "sources",
  {
    id: text().primaryKey(),
    bookId: text().references(() => books.id, { onDelete: "set null" }),
    kind: text({ enum: SOURCE_KINDS }).notNull(),
    /** File names in page order. A passage that runs over the page has more than one. */
    imagePaths: text({ mode: "json" }).$type<string[]>().notNull(),
    pageLabel: text(),
    ocrStatus: text({ enum: OCR_STATUSES }).notNull(),
    ...timestamps,
    // Long values come last, so that reading the other columns skips their overflow pages.
    comment: text(),
    text: text().notNull(),
  },
  (table) => [
    index("sources_by_book").on(table.bookId, table.kind, table.id),
    index("sources_by_updated_at").on(table.updatedAt),
    check("sources_text_length", hasLengthBetween(table.text, 0, MAX_LENGTH.sourceText)),
    check("sources_label_length", hasLengthBetween(table.pageLabel, 1, MAX_LENGTH.pageLabel)),
  ],
);

/** `normalizeSearchText` of each source, in a narrow table so that a scan reads nothing else. */
export const sourceSearchTexts = sqliteTable("source_search_texts", {
  sourceId: text()
    .primaryKey()
    .references(() => sources.id, { onDelete: "cascade" }),
  searchText: text().notNull(),
});

export const phrases = sqliteTable(
  "phrases",
  {
    id: text().primaryKey(),
    sourceId: text()
      .notNull()
      .references(() => sources.id, { onDelete: "cascade" }),
    start: integer().notNull(),
    end: integer().notNull(),
    rangeValid: integer({ mode: "boolean" }).notNull(),
    lastReviewedAt: integer(),
    ...timestamps,
    /** `normalizeSearchText` of `text`. */
    searchText: text().notNull(),
    text: text().notNull(),
    /** The substring that was selected. "Edit text" changes only `text`. */
    anchorText: text().notNull(),
    note: text(),
  },
  (table) => [
    // Covers search: it scans this index newest first and stops at a full page.
    index("phrases_for_search").on(table.createdAt, table.id, table.sourceId, table.searchText),
    index("phrases_by_source").on(table.sourceId),
    index("phrases_by_updated_at").on(table.updatedAt),
    check("phrases_text_length", hasLengthBetween(table.text, 1, MAX_LENGTH.phraseText)),
    check("phrases_range_order", sql`0 <= ${table.start} and ${table.start} < ${table.end}`),
  ],
);

/**
 * Triggers on `phrases` and `sources` maintain this, and a book with no phrases may have no row.
 * A migration that rebuilds either table must drop the triggers first and create them again.
 */
export const bookPhraseCounts = sqliteTable("book_phrase_counts", {
  bookId: text()
    .primaryKey()
    .references(() => books.id, { onDelete: "cascade" }),
  phraseCount: integer().notNull(),
});

export const tags = sqliteTable(
  "tags",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    normalizedName: text().notNull().unique(),
    color: text().notNull(),
    isDefault: integer({ mode: "boolean" }).notNull(),
    /** Identifies a default tag after a rename. */
    defaultKey: text().unique(),
    sortOrder: integer().notNull(),
  },
  (table) => [check("tags_name_length", hasLengthBetween(table.name, 1, MAX_LENGTH.tagName))],
);

export const phraseTags = sqliteTable(
  "phrase_tags",
  {
    phraseId: text()
      .notNull()
      .references(() => phrases.id, { onDelete: "cascade" }),
    tagId: text()
      .notNull()
      .references(() => tags.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.phraseId, table.tagId] }),
    index("phrase_tags_by_tag").on(table.tagId, table.phraseId),
  ],
);

/** At most one row. It has no length checks, because it must hold whatever was typed. */
export const drafts = sqliteTable("drafts", {
  id: text().primaryKey(),
  kind: text({ enum: DRAFT_KINDS }).notNull(),
  bookId: text().references(() => books.id, { onDelete: "set null" }),
  pages: text({ mode: "json" }).$type<DraftPage[]>().notNull(),
  keepsLineBreaks: integer({ mode: "boolean" }).notNull(),
  pageLabel: text().notNull(),
  comment: text().notNull(),
  text: text().notNull(),
});

export const settings = sqliteTable(
  "settings",
  {
    id: integer().primaryKey(),
    defaultTagsSeeded: integer({ mode: "boolean" }).notNull().default(false),
    lastBookId: text().references(() => books.id, { onDelete: "set null" }),
    appearance: text({ enum: APPEARANCES }).notNull().default("system"),
    language: text({ enum: LANGUAGE_PREFERENCES }).notNull().default("system"),
    selectionMode: text({ enum: SELECTION_MODES }).notNull().default("range"),
    copyrightNoticeShown: integer({ mode: "boolean" }).notNull().default(false),
    backupNoticeShown: integer({ mode: "boolean" }).notNull().default(false),
    lastBackupAt: integer(),
    /** The local date (yyyy-MM-dd) for which `reviewPhraseIds` were chosen. */
    reviewDate: text(),
    reviewPhraseIds: text({ mode: "json" }).$type<string[]>().notNull().default([]),
  },
  (table) => [check("settings_single_row", sql`${table.id} = 1`)],
);

/** Images whose replacement has committed, but has not yet been renamed to `fileName`. */
export const imageReplacements = sqliteTable("image_replacements", {
  fileName: text().primaryKey(),
  stagedFileName: text().notNull(),
});
