import { createOcrPage } from "@/tests/support/createOcrPage";

import {
  addPendingPage,
  applyRecognition,
  getOcrStatus,
  hasEditedText,
  isLastPageEdited,
  rebuildText,
  resetLastPage,
} from "./draftPages";
import type { Draft } from "./types";

const EMPTY_DRAFT: Draft = {
  id: "draft",
  kind: "camera",
  bookId: null,
  text: "",
  pageLabel: "",
  comment: "",
  pages: [],
  keepsLineBreaks: false,
};
const PENDING_DRAFT = addPendingPage(EMPTY_DRAFT);
const FIRST_PAGE = createOcrPage(
  "The carts came down from the\npans at dusk, one behind the\nother, so that all the long\n83",
);
const NEXT_PAGE = createOcrPage(
  "road was white with salt for\na week afterwards, until the\nrains came.\n84",
);
const ONE_PAGE_DRAFT = applyRecognition(PENDING_DRAFT, FIRST_PAGE);

test.each([
  ["none", EMPTY_DRAFT],
  ["pending", PENDING_DRAFT],
  ["done", ONE_PAGE_DRAFT],
  ["empty", applyRecognition(PENDING_DRAFT, createOcrPage(""))],
  ["failed", applyRecognition(PENDING_DRAFT, null)],
])("getOcrStatus returns %s", (expectedStatus, draft) => {
  expect(getOcrStatus(draft)).toBe(expectedStatus);
});

test("the first image is named after the source and later ones are numbered", () => {
  expect(addPendingPage(ONE_PAGE_DRAFT).pages.map((page) => page.imagePath)).toEqual([
    "draft.jpg",
    "draft_2.jpg",
  ]);
});

test("applyRecognition keeps text that was typed while the page was pending", () => {
  const draft = applyRecognition({ ...PENDING_DRAFT, text: "Typed first." }, FIRST_PAGE);

  expect(draft.text).toMatch(/^Typed first\.\sThe carts/);
});

test("applyRecognition keeps a page label that was typed while the page was pending", () => {
  expect(applyRecognition({ ...PENDING_DRAFT, pageLabel: "xii" }, FIRST_PAGE).pageLabel).toBe(
    "xii",
  );
});

test("resetLastPage keeps the edits made to earlier pages", () => {
  const draft = applyRecognition(addPendingPage({ ...ONE_PAGE_DRAFT, text: "Edited." }), NEXT_PAGE);

  expect(resetLastPage(draft)).toMatchObject({ text: "Edited.", pageLabel: "83" });
});

test("resetLastPage keeps a page label that the user corrected", () => {
  expect(resetLastPage({ ...ONE_PAGE_DRAFT, pageLabel: "88" }).pageLabel).toBe("88");
});

test("an edit to an earlier page is at risk only when the whole text is rebuilt", () => {
  const draft = applyRecognition(addPendingPage({ ...ONE_PAGE_DRAFT, text: "Edited." }), NEXT_PAGE);

  expect([isLastPageEdited(draft), hasEditedText(draft)]).toEqual([false, true]);
});

test("rebuildText back to prose gives the original draft", () => {
  const draft = applyRecognition(addPendingPage(ONE_PAGE_DRAFT), NEXT_PAGE);

  expect(rebuildText(rebuildText(draft, true), false)).toEqual(draft);
});

describe("after a correction to an earlier page", () => {
  const twoPageDraft = applyRecognition(addPendingPage(ONE_PAGE_DRAFT), NEXT_PAGE);
  const draft = { ...twoPageDraft, text: twoPageDraft.text.replace("carts", "wagons") };

  test("resetLastPage keeps the correction", () => {
    expect(resetLastPage(draft).text).toBe(ONE_PAGE_DRAFT.text.replace("carts", "wagons"));
  });

  test("a second reset, of an edited last page, still keeps the correction", () => {
    const retakenDraft = applyRecognition(resetLastPage(draft), NEXT_PAGE);

    expect(resetLastPage({ ...retakenDraft, text: `${retakenDraft.text}!` }).text).toContain(
      "wagons",
    );
  });

  test("isLastPageEdited is false", () => {
    expect(isLastPageEdited(draft)).toBe(false);
  });
});

test("resetLastPage keeps a correction when a word is divided over the page break", () => {
  const pendingDraft = addPendingPage({ ...ONE_PAGE_DRAFT, text: "The carts went by rail-" });
  const draft = applyRecognition(pendingDraft, NEXT_PAGE);

  const { text } = resetLastPage({ ...draft, text: draft.text.replace("carts", "wagons") });

  expect(text).toBe("The wagons went by rail-");
});

test("typing for a page that was not recognised counts as an edit of that page", () => {
  const draft = applyRecognition(PENDING_DRAFT, null);

  expect(isLastPageEdited({ ...draft, text: "The carts came down." })).toBe(true);
});
