import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { hasEditedText, isLastPageEdited, rebuildText } from "@/domain/source/draftPages";
import type { Draft } from "@/domain/source/types";
import type { Library } from "@/features/library/types";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { confirmDiscardEdits } from "@/features/shell/confirmDiscardEdits";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import type { DraftPhoto } from "@/navigation/types";
import { requestConfirmation } from "@/stores/dialogStore";

import { appendDraftPage, removeLastPage, retakeLastPage, rotateLastPage } from "./draftOperations";
import type { DraftForm } from "./useDraftForm";
import { usePickPhoto } from "./usePickPhoto";

export interface PageActions {
  isStoringImage: boolean;
  rotatePage: () => Promise<void>;
  retakePage: () => Promise<void>;
  addNextPage: () => Promise<void>;
  removePage: () => Promise<void>;
  toggleLineBreaks: () => Promise<void>;
}

/** `capturedPhoto` is the route parameter in which the camera returns its photo. */
export function usePageActions(
  { draft, getCurrentDraft, replaceDraft, flushAutosave }: DraftForm,
  capturedPhoto: DraftPhoto | undefined,
): PageActions {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const pickPhoto = usePickPhoto();

  function changeImage(
    library: Library,
    change: DraftPhoto | { purpose: "rotate" } | { purpose: "remove" },
  ): Promise<Draft> {
    // The result replaces the form's text, so nothing may be typed or autosaved meanwhile.
    Keyboard.dismiss();
    flushAutosave();
    if (change.purpose === "rotate") return rotateLastPage(library, getCurrentDraft());
    if (change.purpose === "remove") return removeLastPage(library, getCurrentDraft());
    const storePhoto = change.purpose === "retake" ? retakeLastPage : appendDraftPage;
    return storePhoto(library, getCurrentDraft(), change.uri);
  }

  const imageChangeMutation = useLibraryMutation(changeImage, {
    onSuccess: replaceDraft,
    errorMessage: t("capture.photoError"),
    refreshesQueries: false,
  });

  const storeCapturedPhoto = useEffectEvent((photo: DraftPhoto) => {
    navigation.setParams({ capturedPhoto: undefined });
    void imageChangeMutation.run(photo);
  });
  useEffect(() => {
    if (capturedPhoto) storeCapturedPhoto(capturedPhoto);
  }, [capturedPhoto]);

  /** Takes the photo in the way that the draft's first one was taken. */
  async function requestPhoto(purpose: DraftPhoto["purpose"]): Promise<void> {
    if (draft.kind === "camera") return navigation.navigate("Capture", { purpose });
    const uri = await pickPhoto();
    if (uri) await imageChangeMutation.run({ purpose, uri });
  }

  async function confirmReplacement(hasEdits: (draft: Draft) => boolean): Promise<boolean> {
    if (!hasEdits(getCurrentDraft())) return true;
    return requestConfirmation({
      title: t("capture.replaceEdits.title"),
      message: t("capture.replaceEdits.message"),
      confirmLabel: t("capture.replaceEdits.confirm"),
      dismissLabel: t("capture.replaceEdits.dismiss"),
    });
  }

  return {
    isStoringImage: imageChangeMutation.isRunning,
    addNextPage: () => requestPhoto("nextPage"),
    async rotatePage() {
      if (await confirmReplacement(isLastPageEdited))
        await imageChangeMutation.run({ purpose: "rotate" });
    },
    async removePage() {
      if (isLastPageEdited(getCurrentDraft()) && !(await confirmDiscardEdits(t))) return;
      await imageChangeMutation.run({ purpose: "remove" });
    },
    async retakePage() {
      if (await confirmReplacement(isLastPageEdited)) await requestPhoto("retake");
    },
    async toggleLineBreaks() {
      if (await confirmReplacement(hasEditedText))
        replaceDraft(rebuildText(getCurrentDraft(), !draft.keepsLineBreaks));
    },
  };
}
