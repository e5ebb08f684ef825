import type { TFunction } from "i18next";

import { requestConfirmation } from "@/stores/dialogStore";

export function confirmDiscardEdits(t: TFunction): Promise<boolean> {
  return requestConfirmation({
    title: t("common.unsavedEdits.title"),
    message: t("common.unsavedEdits.message"),
    confirmLabel: t("common.discard"),
    dismissLabel: t("common.keepEditing"),
  });
}
