export type InvalidBackupReason = "empty" | "foreign" | "damaged" | "newerFormat";

export class InvalidBackupError extends Error {
  readonly reason: InvalidBackupReason;

  constructor(reason: InvalidBackupReason, detail: string) {
    super(`Invalid backup file: reason=${reason}, ${detail}`);
    this.reason = reason;
  }
}
