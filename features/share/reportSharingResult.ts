import type { TFunction } from "i18next";

import { isStorageFullError } from "@/features/library/isStorageFullError";
import { showErrorToast, showToast } from "@/stores/toastStore";

/** Runs `action`, then shows the confirmation that it returns, if any, or why it failed. */
export async function reportSharingResult(
  t: TFunction,
  action: () => Promise<string | void>,
): Promise<void> {
  try {
    const confirmation = await action();
    if (confirmation) showToast(confirmation);
  } catch (error) {
    showErrorToast(isStorageFullError(error) ? t("common.storageFull") : t("common.actionFailed"));
  }
}
