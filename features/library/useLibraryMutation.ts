import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "@/stores/toastStore";

import { isStorageFullError } from "./isStorageFullError";
import { useLibrary } from "./LibraryContext";
import type { Library } from "./types";
import { useInvalidateLibrary } from "./useInvalidateLibrary";

interface MutationOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** Replaces the general message. Full storage always has its own. */
  errorMessage?: string;
  /** False for a write that no list shows, such as one to the draft. */
  refreshesQueries?: boolean;
}

interface LibraryMutation<Input> {
  /** Resolves after a failure too. It does nothing while running, so a double tap writes once. */
  run: (input: Input) => Promise<void>;
  isRunning: boolean;
}

/** Runs a write, refreshes every screen after it, and tells the user when it fails. */
export function useLibraryMutation<Input, Result>(
  operation: (library: Library, input: Input) => Promise<Result>,
  { onSuccess, errorMessage, refreshesQueries = true }: MutationOptions<Result> = {},
): LibraryMutation<Input> {
  const { t } = useTranslation();
  const library = useLibrary();
  const invalidateLibrary = useInvalidateLibrary();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before React renders `isRunning`.
  const isRunningRef = useRef(false);

  async function runUnlessPending(input: Input): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    let result: Result;
    try {
      result = await operation(library, input);
    } catch (error) {
      const message = errorMessage ?? t("common.writeError");
      showErrorToast(isStorageFullError(error) ? t("common.storageFull") : message);
      return;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
    onSuccess?.(result);
    if (refreshesQueries) await invalidateLibrary();
  }

  return { run: runUnlessPending, isRunning };
}
