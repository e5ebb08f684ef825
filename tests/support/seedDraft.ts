import { insertDraft } from "@/database/queries/drafts";
import { getPageImageFileName } from "@/domain/imageFileNames";
import type { Draft } from "@/domain/source/types";
import type { Library } from "@/features/library/types";

import { createOcrPage } from "./createOcrPage";

/** Stores a draft of one recognised photo, whose content is `text`. */
export async function seedDraft(library: Library, text: string, id = library.generateId()) {
  const imagePath = getPageImageFileName(id, 0);
  const ocrPage = createOcrPage(text);
  const draft: Draft = {
    id,
    kind: "camera",
    bookId: null,
    pages: [{ imagePath, ocrStatus: "done", ocrPage, precedingText: "", precedingPageLabel: "" }],
    keepsLineBreaks: false,
    pageLabel: "",
    comment: "",
    text,
  };
  await library.imageStore.writeBytes(imagePath, Buffer.from(text));
  await library.database.runTransaction((handle) => insertDraft(handle, draft));
  return draft;
}
