export type ImportFileReason = "tooLarge" | "notUtf8" | "unknownFormat" | "noEntries";

/** The picked file as a whole cannot be imported. */
export class ImportFileError extends Error {
  readonly reason: ImportFileReason;

  constructor(reason: ImportFileReason) {
    super(`The file cannot be imported: reason=${reason}`);
    this.reason = reason;
  }
}
