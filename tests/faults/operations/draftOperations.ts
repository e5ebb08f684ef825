import {
  appendDraftPage,
  createPhotoDraft,
  createTypedDraft,
  discardDraft,
  removeLastPage,
  retakeLastPage,
  rotateLastPage,
  saveDraft,
} from "@/features/capture/draftOperations";
import { createSourceFromDraft } from "@/features/source/sourceOperations";
import { SIDEWAYS_PREFIX, type TestLibrary } from "@/tests/support/createTestLibrary";

import type { OperationFactory } from "./types";

/** The photo is sideways, so that rotating it changes its content. */
function takePhoto({ imageStore }: TestLibrary, text: string) {
  return imageStore.createTemporaryFile(SIDEWAYS_PREFIX + text);
}

export const NEW_DRAFT_OPERATIONS: Record<string, OperationFactory> = {
  "start a typed draft": ({ draft }) =>
    !draft && { run: (library) => createTypedDraft(library, {}) },

  "start a photo draft": ({ draft, book, text }) =>
    !draft && {
      run: (library) =>
        createPhotoDraft(library, {
          kind: "camera",
          photoUri: takePhoto(library, text),
          bookId: book?.id,
        }),
    },
};

export const DRAFT_OPERATIONS: Record<string, OperationFactory> = {
  "add a page to the draft": ({ draft, text }) =>
    draft?.pages[0] && {
      run: (library) => appendDraftPage(library, draft, takePhoto(library, text)),
    },

  "retake the last page": ({ draft, text }) =>
    draft?.pages[0] && {
      run: (library) => retakeLastPage(library, draft, takePhoto(library, text)),
    },

  "rotate the last page": ({ draft }) =>
    draft?.pages[0] && { run: (library) => rotateLastPage(library, draft) },

  "remove the last page": ({ draft }) =>
    draft?.pages[1] && { run: (library) => removeLastPage(library, draft) },

  "autosave the draft": ({ draft, text }) =>
    draft && { run: (library) => saveDraft(library, { ...draft, text }) },

  "discard the draft": ({ draft }) => draft && { run: (library) => discardDraft(library, draft) },

  "save the draft as a source": ({ draft, text }) =>
    draft && { run: (library) => createSourceFromDraft(library, { ...draft, text }) },
};
