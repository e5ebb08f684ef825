import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { getDraft } from "@/database/queries/drafts";
import { getOcrStatus } from "@/domain/source/draftPages";
import type { Library } from "@/features/library/types";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { useServices } from "@/provider/ServicesContext";

import { appendDraftPage, createPhotoDraft } from "./draftOperations";
import { resolveStoredDraft } from "./resolveStoredDraft";

/** Whether the photo was meant as a retake is lost with the activity. Appending loses nothing. */
async function storePendingPhoto(library: Library, photoUri: string): Promise<void> {
  const draft = await library.database.runQuery(getDraft);
  if (!draft) await createPhotoDraft(library, { kind: "photo", photoUri });
  // A draft cannot ask for a photo while a page is pending, so that one was picked for a cover.
  else if (getOcrStatus(draft) !== "pending") await appendDraftPage(library, draft, photoUri);
}

/** At start-up, brings back the page that the user was adding when the app was killed. */
export function useDraftRecovery(): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { photoPicker } = useServices();

  async function recoverDraft(library: Library): Promise<void> {
    const photoUri = await photoPicker.getPendingPhotoUri();
    if (photoUri) await storePendingPhoto(library, photoUri);
    if (photoUri || (await resolveStoredDraft(library, t)) === "resume") {
      navigation.navigate("SourceEditor", {});
    }
  }

  const recoveryMutation = useLibraryMutation<void, void>(recoverDraft, {
    refreshesQueries: false,
  });
  const startRecovery = useEffectEvent(() => recoveryMutation.run());
  useEffect(() => {
    void startRecovery();
  }, []);
}
