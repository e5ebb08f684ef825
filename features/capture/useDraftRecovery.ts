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

/**
 * Returns whether the photo became a page. Whether it was meant as a retake is lost with the
 * activity, and appending loses nothing.
 */
async function storePendingPhoto(library: Library, photoUri: string): Promise<boolean> {
  const draft = await library.database.runQuery(getDraft);
  const isCoverPhoto = draft && (draft.kind !== "photo" || getOcrStatus(draft) === "pending");
  // Such a draft cannot open the picker, so the book form did, and that form is gone.
  if (isCoverPhoto) await library.imageStore.deleteTemporaryFile(photoUri);
  else if (draft) await appendDraftPage(library, draft, photoUri);
  else await createPhotoDraft(library, { kind: "photo", photoUri });
  return !isCoverPhoto;
}

/** At start-up, brings back the page that the user was adding when the app was killed. */
export function useDraftRecovery(): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { photoPicker } = useServices();

  async function recoverDraft(library: Library): Promise<void> {
    const photoUri = await photoPicker.getPendingPhotoUri();
    const hasNewPage = photoUri !== null && (await storePendingPhoto(library, photoUri));
    if (hasNewPage || (await resolveStoredDraft(library, t)) === "resume") {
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
