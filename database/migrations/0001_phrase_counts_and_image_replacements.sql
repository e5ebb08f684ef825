CREATE TABLE `book_phrase_counts` (
	`bookId` text PRIMARY KEY NOT NULL,
	`phraseCount` integer NOT NULL,
	FOREIGN KEY (`bookId`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `image_replacements` (
	`fileName` text PRIMARY KEY NOT NULL,
	`stagedFileName` text NOT NULL
);
--> statement-breakpoint
INSERT INTO book_phrase_counts (bookId, phraseCount)
SELECT sources.bookId, count(*) FROM phrases JOIN sources ON sources.id = phrases.sourceId
WHERE sources.bookId IS NOT NULL GROUP BY sources.bookId;
--> statement-breakpoint
CREATE TRIGGER count_inserted_phrase AFTER INSERT ON phrases BEGIN
	INSERT INTO book_phrase_counts (bookId, phraseCount)
	SELECT bookId, 1 FROM sources WHERE id = new.sourceId AND bookId IS NOT NULL
	ON CONFLICT (bookId) DO UPDATE SET phraseCount = phraseCount + 1;
END;
--> statement-breakpoint
CREATE TRIGGER count_deleted_phrase AFTER DELETE ON phrases BEGIN
	UPDATE book_phrase_counts SET phraseCount = phraseCount - 1
	WHERE bookId = (SELECT bookId FROM sources WHERE id = old.sourceId);
END;
--> statement-breakpoint
-- In a cascade the source is already gone, so count_deleted_phrase finds no book.
CREATE TRIGGER count_deleted_source BEFORE DELETE ON sources BEGIN
	UPDATE book_phrase_counts
	SET phraseCount = phraseCount - (SELECT count(*) FROM phrases WHERE sourceId = old.id)
	WHERE bookId = old.bookId;
END;
--> statement-breakpoint
CREATE TRIGGER count_moved_source AFTER UPDATE OF bookId ON sources
WHEN new.bookId IS NOT old.bookId BEGIN
	UPDATE book_phrase_counts
	SET phraseCount = phraseCount - (SELECT count(*) FROM phrases WHERE sourceId = old.id)
	WHERE bookId = old.bookId;
	INSERT INTO book_phrase_counts (bookId, phraseCount)
	SELECT new.bookId, 1 FROM phrases WHERE sourceId = new.id AND new.bookId IS NOT NULL
	ON CONFLICT (bookId) DO UPDATE SET phraseCount = phraseCount + 1;
END;
