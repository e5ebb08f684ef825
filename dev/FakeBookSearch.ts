import type { BookHit } from "@/domain/book/types";
import { BookSearchError } from "@/services/errors";
import type { BookSearch } from "@/services/types";

import { drawCover } from "./drawing/drawCover";

export const BOOK_SEARCH_MODES = ["success", "timeout", "networkError", "errorStatus"] as const;
type BookSearchMode = (typeof BOOK_SEARCH_MODES)[number];

/** The ISBN of こころ. The preview's camera shows its barcode. */
export const SAMPLE_ISBN = "9784101010137";

const TIMEOUT_DELAY_MS = 10_500;

interface CatalogEntry extends Omit<BookHit, "thumbnailUrl"> {
  isbn?: string;
  coverColor?: string;
}

const CATALOG: CatalogEntry[] = [
  {
    externalId: "pride-and-prejudice",
    title: "Pride and Prejudice",
    authors: ["Jane Austen"],
    publisher: "Penguin",
    isbn: "9780141439518",
    coverColor: "#8C2F39",
  },
  {
    externalId: "pride-of-the-estuary",
    title: "The Pride of the Estuary",
    authors: ["Nora Whitlock", "Idris Vane"],
    publisher: "Saltmarsh Press",
    coverColor: "#27577A",
  },
  {
    externalId: "short-history-of-pride",
    title: "A Short History of Pride",
    authors: ["Tomas Okafor"],
    publisher: "Lanternfield",
    coverColor: "#9A6A1B",
  },
  // Open Library has records with only a title.
  { externalId: "civic-pride", title: "Civic Pride: Collected Addresses", authors: [] },
  {
    externalId: "walden",
    title: "Walden",
    authors: ["Henry David Thoreau"],
    publisher: "Ticknor and Fields",
    coverColor: "#3B6146",
  },
  {
    externalId: "kokoro",
    title: "こころ",
    authors: ["夏目漱石"],
    publisher: "新潮社",
    isbn: SAMPLE_ISBN,
    coverColor: "#3D3A6B",
  },
];

function matchesQuery(entry: CatalogEntry, query: string): boolean {
  return (
    entry.isbn === query.replace(/[\s-]/g, "") ||
    entry.title.toLowerCase().includes(query.trim().toLowerCase())
  );
}

function createHit({ externalId, title, authors, publisher, coverColor }: CatalogEntry): BookHit {
  const thumbnailUrl = coverColor && drawCover(title, authors[0] ?? "", coverColor);
  return { externalId, title, authors, publisher, thumbnailUrl };
}

/** Searches a fixed catalog, or rejects as the real client does for the failure in `mode`. */
export class FakeBookSearch implements BookSearch {
  mode: BookSearchMode;

  constructor(mode: BookSearchMode = "success") {
    this.mode = mode;
  }

  async search(query: string): Promise<BookHit[]> {
    switch (this.mode) {
      case "success":
        return CATALOG.filter((entry) => matchesQuery(entry, query)).map(createHit);
      case "timeout":
        await new Promise((resolve) => setTimeout(resolve, TIMEOUT_DELAY_MS));
        throw new BookSearchError("unavailable", { cause: new Error("Request timed out") });
      case "networkError":
        throw new BookSearchError("offline", { cause: new Error("Network error") });
      case "errorStatus":
        throw new BookSearchError("unavailable", { cause: new Error("HTTP status 503") });
    }
  }
}
