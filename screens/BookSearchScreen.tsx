import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { BookSearchView } from "@/features/bookSearch/BookSearchView";
import { CancelHeader } from "@/features/shell/CancelHeader";
import type { ScreenProps } from "@/navigation/types";

export function BookSearchScreen({ route }: ScreenProps<"BookSearch">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <CancelHeader title={t("books.search.title")} />
      <BookSearchView key={route.params.scannedIsbn} {...route.params} />
    </Screen>
  );
}
