import { getPageImageFileName } from "@/domain/imageFileNames";
import { assemblePageText } from "@/domain/ocr/assemblePageText";
import { extendPageLabel } from "@/domain/ocr/extendPageLabel";
import { joinPageTexts } from "@/domain/ocr/joinPageTexts";
import { listPageLines } from "@/domain/ocr/listPageLines";
import type { OcrPage } from "@/domain/ocr/types";

import type { Draft, DraftPage, OcrStatus } from "./types";

// Pages are recognised one at a time, so only the last one is ever pending, rotated or retaken.

function appendPageText(text: string, { ocrPage }: DraftPage, keepsLineBreaks: boolean): string {
  if (!ocrPage) return text;
  if (keepsLineBreaks) return [text, listPageLines(ocrPage)].filter(Boolean).join("\n");
  return joinPageTexts(text, assemblePageText(ocrPage).text);
}

function getRecognizedPageLabel(
  { ocrPage, precedingPageLabel }: DraftPage,
  isFirstPage: boolean,
): string {
  const pageLabel = ocrPage && assemblePageText(ocrPage).pageLabel;
  return isFirstPage ? (pageLabel ?? "") : extendPageLabel(precedingPageLabel, pageLabel);
}

export function getLastPage(draft: Draft): DraftPage {
  const page = draft.pages.at(-1);
  if (!page) throw new Error(`The draft with id=${draft.id} has no pages`);
  return page;
}

function replaceLastPage(draft: Draft, page: DraftPage): DraftPage[] {
  return [...draft.pages.slice(0, -1), page];
}

export function addPendingPage(draft: Draft): Draft {
  const page: DraftPage = {
    imagePath: getPageImageFileName(draft.id, draft.pages.length),
    ocrStatus: "pending",
    ocrPage: null,
    precedingText: draft.text,
    precedingPageLabel: draft.pageLabel,
  };
  return { ...draft, pages: [...draft.pages, page] };
}

function getPageStatus(ocrPage: OcrPage | null): OcrStatus {
  if (!ocrPage) return "failed";
  return assemblePageText(ocrPage).text === "" ? "empty" : "done";
}

/**
 * Adds the pending page's result, where null is a failure. The text goes after anything that the
 * user typed meanwhile, and a page label that they typed stays.
 */
export function applyRecognition(draft: Draft, ocrPage: OcrPage | null): Draft {
  const page = { ...getLastPage(draft), ocrPage, ocrStatus: getPageStatus(ocrPage) };
  const isLabelEdited = draft.pageLabel !== page.precedingPageLabel;
  return {
    ...draft,
    pages: replaceLastPage(draft, page),
    text: appendPageText(draft.text, page, draft.keepsLineBreaks),
    pageLabel: isLabelEdited
      ? draft.pageLabel
      : getRecognizedPageLabel(page, draft.pages.length === 1),
  };
}

/** The text before the last page's, with its corrections. Null if the last page's was edited. */
function getTextBeforeLastPage(draft: Draft): string | null {
  const page = getLastPage(draft);
  const uneditedText = appendPageText(page.precedingText, page, draft.keepsLineBreaks);
  if (draft.text === uneditedText) return page.precedingText;

  // Joining the pages can drop a hyphen or a space from the end of `precedingText`.
  const keptText = page.precedingText.replace(/[-‐\u00ad\s]+$/, "");
  const addedText = uneditedText.slice(keptText.length);
  // Without recognised text, an edit may be the user's own transcription of the last page.
  if (page.ocrStatus !== "done" || !draft.text.endsWith(addedText)) return null;
  return draft.text.slice(0, -addedText.length) + page.precedingText.slice(keptText.length);
}

/** Takes back what the last page contributed, so that its image can be recognised again. */
export function resetLastPage(draft: Draft): Draft {
  const page = getLastPage(draft);
  const isLabelEdited = draft.pageLabel !== getRecognizedPageLabel(page, draft.pages.length === 1);
  const precedingText = getTextBeforeLastPage(draft) ?? page.precedingText;
  return {
    ...draft,
    pages: replaceLastPage(draft, { ...page, ocrStatus: "pending", ocrPage: null, precedingText }),
    text: precedingText,
    pageLabel: isLabelEdited ? draft.pageLabel : page.precedingPageLabel,
  };
}

export function dropLastPage(draft: Draft): Draft {
  return { ...resetLastPage(draft), pages: draft.pages.slice(0, -1) };
}

/** Whether `resetLastPage` would lose typing. */
export function isLastPageEdited(draft: Draft): boolean {
  return getTextBeforeLastPage(draft) === null;
}

/** Replaces the text with that of all pages, as prose or line by line. */
export function rebuildText(draft: Draft, keepsLineBreaks: boolean): Draft {
  const pages: DraftPage[] = [];
  let text = "";
  for (const page of draft.pages) {
    pages.push({ ...page, precedingText: text });
    text = appendPageText(text, page, keepsLineBreaks);
  }
  return { ...draft, pages, text, keepsLineBreaks };
}

/** Whether `rebuildText` would lose typing. */
export function hasEditedText(draft: Draft): boolean {
  return draft.text !== rebuildText(draft, draft.keepsLineBreaks).text;
}

const STATUS_PRECEDENCE: readonly OcrStatus[] = ["pending", "done", "failed", "empty"];

export function getOcrStatus({ pages }: Draft): OcrStatus {
  return (
    STATUS_PRECEDENCE.find((status) => pages.some((page) => page.ocrStatus === status)) ?? "none"
  );
}
