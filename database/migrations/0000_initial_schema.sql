CREATE TABLE `books` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`author` text,
	`publisher` text,
	`thumbnailPath` text,
	`externalId` text,
	`copyrightNoticeShown` integer DEFAULT false NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`comment` text,
	CONSTRAINT "books_title_length" CHECK(length("books"."title") between 1 and 300)
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`bookId` text,
	`pages` text NOT NULL,
	`keepsLineBreaks` integer NOT NULL,
	`pageLabel` text NOT NULL,
	`comment` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`bookId`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `phrase_tags` (
	`phraseId` text NOT NULL,
	`tagId` text NOT NULL,
	PRIMARY KEY(`phraseId`, `tagId`),
	FOREIGN KEY (`phraseId`) REFERENCES `phrases`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tagId`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `phrase_tags_by_tag` ON `phrase_tags` (`tagId`,`phraseId`);--> statement-breakpoint
CREATE TABLE `phrases` (
	`id` text PRIMARY KEY NOT NULL,
	`sourceId` text NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL,
	`rangeValid` integer NOT NULL,
	`lastReviewedAt` integer,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`searchText` text NOT NULL,
	`text` text NOT NULL,
	`anchorText` text NOT NULL,
	`note` text,
	FOREIGN KEY (`sourceId`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "phrases_text_length" CHECK(length("phrases"."text") between 1 and 2000),
	CONSTRAINT "phrases_range_order" CHECK(0 <= "phrases"."start" and "phrases"."start" < "phrases"."end")
);
--> statement-breakpoint
CREATE INDEX `phrases_for_search` ON `phrases` (`createdAt`,`id`,`sourceId`,`searchText`);--> statement-breakpoint
CREATE INDEX `phrases_by_source` ON `phrases` (`sourceId`);--> statement-breakpoint
CREATE INDEX `phrases_by_updated_at` ON `phrases` (`updatedAt`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`defaultTagsSeeded` integer DEFAULT false NOT NULL,
	`lastBookId` text,
	`appearance` text DEFAULT 'system' NOT NULL,
	`language` text DEFAULT 'system' NOT NULL,
	`selectionMode` text DEFAULT 'range' NOT NULL,
	`copyrightNoticeShown` integer DEFAULT false NOT NULL,
	`backupNoticeShown` integer DEFAULT false NOT NULL,
	`lastBackupAt` integer,
	`reviewDate` text,
	`reviewPhraseIds` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`lastBookId`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE `source_search_texts` (
	`sourceId` text PRIMARY KEY NOT NULL,
	`searchText` text NOT NULL,
	FOREIGN KEY (`sourceId`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sources` (
	`id` text PRIMARY KEY NOT NULL,
	`bookId` text,
	`kind` text NOT NULL,
	`imagePaths` text NOT NULL,
	`pageLabel` text,
	`ocrStatus` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`comment` text,
	`text` text NOT NULL,
	FOREIGN KEY (`bookId`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "sources_text_length" CHECK(length("sources"."text") between 0 and 50000),
	CONSTRAINT "sources_label_length" CHECK(length("sources"."pageLabel") between 1 and 20)
);
--> statement-breakpoint
CREATE INDEX `sources_by_book` ON `sources` (`bookId`,`kind`,`id`);--> statement-breakpoint
CREATE INDEX `sources_by_updated_at` ON `sources` (`updatedAt`);--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`normalizedName` text NOT NULL,
	`color` text NOT NULL,
	`isDefault` integer NOT NULL,
	`defaultKey` text,
	`sortOrder` integer NOT NULL,
	CONSTRAINT "tags_name_length" CHECK(length("tags"."name") between 1 and 30)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_normalizedName_unique` ON `tags` (`normalizedName`);--> statement-breakpoint
CREATE UNIQUE INDEX `tags_defaultKey_unique` ON `tags` (`defaultKey`);