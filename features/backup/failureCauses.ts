import { InvalidBackupError, type InvalidBackupReason } from "@/domain/backup/InvalidBackupError";
import { isStorageFullError } from "@/features/library/isStorageFullError";

export type BackupFailure = "storageFull" | "unwritable" | "unknown";
export type RestoreFailure = InvalidBackupReason | "storageFull" | "unknown";

export class OutputDirectoryError extends Error {
  constructor(cause: unknown) {
    super(`The backup was not copied to the output directory: ${String(cause)}`, { cause });
  }
}

export function getBackupFailure(error: unknown): BackupFailure {
  if (isStorageFullError(error)) return "storageFull";
  return error instanceof OutputDirectoryError ? "unwritable" : "unknown";
}

export function getRestoreFailure(error: unknown): RestoreFailure {
  if (error instanceof InvalidBackupError) return error.reason;
  return isStorageFullError(error) ? "storageFull" : "unknown";
}
