import type { File } from "expo-file-system";

/** Expo derives `code` from the class name of the native exception. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && "code" in error && codes.includes(String(error.code));
}

/** A copy to or from an Android document provider can end early without an error. */
export function assertCompleteCopy(copy: File | undefined, expectedByteCount: number): void {
  if (copy?.size !== expectedByteCount) {
    throw new Error(
      `Incomplete copy: expectedByteCount=${expectedByteCount}, byteCount=${copy?.size}`,
    );
  }
}

/** For a native write that runs out of space without reporting it. */
export function createStorageFullError(detail: string): Error {
  return new Error(`ENOSPC (No space left on device): ${detail}`);
}
