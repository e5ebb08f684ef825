import { useEffect, useEffectEvent, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { OcrPage } from "@/domain/ocr/types";
import { applyRecognition } from "@/domain/source/draftPages";
import type { Draft, SourceFields } from "@/domain/source/types";
import { useLibrary } from "@/features/library/LibraryContext";

import { useDraftAutosave } from "./useDraftAutosave";

export interface DraftForm {
  form: UseFormReturn<SourceFields>;
  /** The draft's kind, pages and options. Its typed fields are in `form`. */
  draft: Omit<Draft, keyof SourceFields>;
  /** Counts the calls of `replaceDraft`, which must remount the uncontrolled inputs. */
  revision: number;
  isRecognizing: boolean;
  getCurrentDraft: () => Draft;
  replaceDraft: (draft: Draft) => void;
  flushAutosave: () => void;
}

/** Holds the open draft, stores it as it changes, and recognises its pending page. */
export function useDraftForm(initialDraft: Draft): DraftForm {
  const { imageStore, textRecognizer } = useLibrary();
  const [draft, setDraft] = useState(initialDraft);
  const [revision, setRevision] = useState(0);
  const { bookId, text, pageLabel, comment } = initialDraft;
  const form = useForm<SourceFields>({ defaultValues: { bookId, text, pageLabel, comment } });

  function getCurrentDraft(): Draft {
    return { ...draft, ...form.getValues() };
  }

  const scheduleSave = useDraftAutosave(getCurrentDraft);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => scheduleSave() }),
    [form, scheduleSave],
  );

  function replaceDraft(nextDraft: Draft): void {
    setDraft(nextDraft);
    setRevision((current) => current + 1);
    form.setValue("text", nextDraft.text);
    form.setValue("pageLabel", nextDraft.pageLabel);
    form.clearErrors();
    scheduleSave();
  }

  const pendingImagePath = draft.pages.find((page) => page.ocrStatus === "pending")?.imagePath;
  const handleRecognition = useEffectEvent((ocrPage: OcrPage | null) =>
    replaceDraft(applyRecognition(getCurrentDraft(), ocrPage)),
  );
  useEffect(() => {
    if (!pendingImagePath) return;
    let isCurrent = true;
    void textRecognizer
      .recognizeText(imageStore.getUri(pendingImagePath))
      .catch(() => null)
      .then((ocrPage) => isCurrent && handleRecognition(ocrPage));
    return () => {
      isCurrent = false;
    };
  }, [pendingImagePath, imageStore, textRecognizer]);

  return {
    form,
    draft,
    revision,
    isRecognizing: pendingImagePath !== undefined,
    getCurrentDraft,
    replaceDraft,
    flushAutosave: scheduleSave.flush,
  };
}
