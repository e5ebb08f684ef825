import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/shared/IconTile";
import { ListRow } from "@/components/shared/ListRow";
import type { PlannedBook } from "@/domain/import/plan/types";
import { BookCover } from "@/features/book/BookCover";
import { joinMetadata } from "@/i18n/formatters";

const COVER_WIDTH = 40;

export function PlannedBookRow({ book, highlights }: PlannedBook): ReactElement {
  const { t } = useTranslation();
  const image = book ? (
    <BookCover book={book} width={COVER_WIDTH} />
  ) : (
    <IconTile icon="documents-outline" size={COVER_WIDTH} />
  );
  return (
    <ListRow
      leading={image}
      title={book?.title ?? t("import.preview.noBook")}
      subtitle={joinMetadata(
        t("common.phraseCount", { count: highlights.length }),
        book?.id ? t("import.preview.existingBook") : book?.author,
      )}
    />
  );
}
