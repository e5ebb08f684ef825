import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { useDebouncedCallback, type DebouncedState } from "use-debounce";

import type { Draft } from "@/domain/source/types";
import { useLibrary } from "@/features/library/LibraryContext";
import { showErrorToast } from "@/stores/toastStore";

import { saveDraft } from "./draftOperations";

const AUTOSAVE_DELAY_MS = 300;
const MAX_AUTOSAVE_DELAY_MS = 2_000;

/** Returns the function that schedules a save. Leaving the foreground runs it at once. */
export function useDraftAutosave(getCurrentDraft: () => Draft): DebouncedState<() => void> {
  const { t } = useTranslation();
  const library = useLibrary();

  function saveCurrentDraft(): void {
    saveDraft(library, getCurrentDraft()).catch(() =>
      showErrorToast(t("capture.editor.autosaveError")),
    );
  }

  const scheduleSave = useDebouncedCallback(saveCurrentDraft, AUTOSAVE_DELAY_MS, {
    maxWait: MAX_AUTOSAVE_DELAY_MS,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => scheduleSave.flush());
    return () => {
      subscription.remove();
      scheduleSave.flush();
    };
  }, [scheduleSave]);

  return scheduleSave;
}
