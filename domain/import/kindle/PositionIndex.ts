import type { Clipping } from "./types";

// A location is about 150 bytes, so this covers the longest text that a source can hold.
const MAX_INDEXED_LOCATIONS = 1_000;
// Keeps parsing linear when a converter gives every entry the same position.
const MAX_NEIGHBOR_COUNT = 30;

type Position = number | string | null;

/** Finds the clippings of a book that share a location or, where there is none, a page. */
export class PositionIndex {
  private readonly positionsByBook = new Map<string, Map<Position, Clipping[]>>();

  /** Clippings must be added in file order. */
  add(clipping: Clipping): void {
    for (const bucket of this.getBuckets(clipping)) bucket.push(clipping);
  }

  findOverlapping(clipping: Clipping): Clipping[] {
    const buckets = this.getBuckets(clipping);
    return [
      ...new Set(buckets.flatMap((bucket) => sliceNearestClippings(bucket, clipping.entryNumber))),
    ];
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

/** The clippings of `bucket` that are nearest in the file to `entryNumber`, by binary search. */
function sliceNearestClippings(bucket: readonly Clipping[], entryNumber: number): Clipping[] {
  let low = 0;
  let high = bucket.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((bucket[middle]?.entryNumber ?? Infinity) < entryNumber) low = middle + 1;
    else high = middle;
  }
  return bucket.slice(Math.max(0, low - MAX_NEIGHBOR_COUNT), low + MAX_NEIGHBOR_COUNT);
}
