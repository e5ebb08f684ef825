import { useTranslation } from "react-i18next";

import { useBook } from "@/features/book/useBook";
import { useSettings } from "@/features/library/LibraryContext";
import type { RootStackParamList } from "@/navigation/types";

/** The title of the book that a new page will go to, or otherwise what the photo is for. */
export function useCaptureTitle(request: RootStackParamList["Capture"]): string {
  const { t } = useTranslation();
  const { lastBookId } = useSettings();
  const bookQuery = useBook(
    request.purpose === "newSource" ? (request.bookId ?? lastBookId) : null,
  );
  return bookQuery.data?.title ?? t(`capture.camera.titles.${request.purpose}`);
}
