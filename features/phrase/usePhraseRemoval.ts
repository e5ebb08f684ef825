import { useTranslation } from "react-i18next";

import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { requestConfirmation } from "@/stores/dialogStore";

import { removePhrases } from "./phraseOperations";

/** Returns the function that asks for confirmation and then deletes the phrases. */
export function usePhraseRemoval(
  onRemoved?: () => void,
): (phraseIds: readonly string[]) => Promise<void> {
  const { t } = useTranslation();
  const removeMutation = useLibraryMutation(removePhrases, { onSuccess: onRemoved });

  return async (phraseIds) => {
    const count = phraseIds.length;
    const isConfirmed = await requestConfirmation({
      title: t("phrases.delete.title", { count }),
      message: t("phrases.delete.message", { count }),
      confirmLabel: t("common.delete"),
    });
    if (isConfirmed) await removeMutation.run(phraseIds);
  };
}
