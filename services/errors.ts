export type BookSearchFailure = "offline" | "unavailable";

export class BookSearchError extends Error {
  readonly reason: BookSearchFailure;

  constructor(reason: BookSearchFailure, options?: ErrorOptions) {
    super(`Book search failed: reason=${reason}`, options);
    this.reason = reason;
  }
}
