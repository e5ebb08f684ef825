import type { Clipping } from "./types";

// A location is about 150 bytes, so this covers the longest text that a source can hold.
const MAX_INDEXED_LOCATIONS = 1_000;

type Position = number | string | null;

/** Finds the clippings of a book that share a location or, where there is none, a page. */
export class PositionIndex {
  private readonly positionsByBook = new Map<string, Map<Position, Clipping[]>>();

  add(clipping: Clipping): void {
    for (const bucket of this.getBuckets(clipping)) bucket.push(clipping);
  }

  /** Returns at most the last `limit` clippings added at each of the clipping's positions. */
  findOverlapping(clipping: Clipping, limit = Infinity): Clipping[] {
    return [...new Set(this.getBuckets(clipping).flatMap((bucket) => bucket.slice(-limit)))];
  }

  private getBuckets(clipping: Clipping): Clipping[][] {
    const bookKey = `${clipping.bookTitle}\n${clipping.author}`;
    const buckets = this.positionsByBook.get(bookKey) ?? new Map<Position, Clipping[]>();
    this.positionsByBook.set(bookKey, buckets);
    return listPositions(clipping).map((position) => {
      const bucket = buckets.get(position) ?? [];
      buckets.set(position, bucket);
      return bucket;
    });
  }
}

function listPositions({ locations, page }: Clipping): Position[] {
  if (!locations) return page?.split("-") ?? [null];
  const length = Math.min(locations.last - locations.first + 1, MAX_INDEXED_LOCATIONS);
  return Array.from({ length }, (_, offset) => locations.last - offset);
}
