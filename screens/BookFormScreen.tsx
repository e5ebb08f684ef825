import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { getFieldsOfBook, getFieldsOfHit } from "@/features/book/bookFields";
import { BookForm } from "@/features/book/BookForm";
import { useBook } from "@/features/book/useBook";
import { QueryView } from "@/features/library/QueryView";
import { CancelHeader } from "@/features/shell/CancelHeader";
import type { ScreenProps } from "@/navigation/types";

export function BookFormScreen({ route: { params } }: ScreenProps<"BookForm">): ReactElement {
  const { t } = useTranslation();
  const bookQuery = useBook(params.bookId ?? null);
  return (
    <Screen>
      <CancelHeader title={params.bookId ? t("books.form.editTitle") : t("books.form.newTitle")} />
      {params.bookId ? (
        <QueryView query={bookQuery}>
          {(book) => <BookForm initialFields={getFieldsOfBook(book)} params={params} />}
        </QueryView>
      ) : (
        <BookForm initialFields={getFieldsOfHit(params.hit)} params={params} />
      )}
    </Screen>
  );
}
