import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusView } from "@/components/shared/StatusView";
import { LIBRARY_QUERY_KEY } from "@/features/library/createQueryClient";
import { useLibrary } from "@/features/library/LibraryContext";
import { QueryView } from "@/features/library/QueryView";

import { ReviewDeck } from "./ReviewDeck";
import { loadDailyPhrases } from "./reviewOperations";

export function DailyReview(): ReactElement {
  const { t } = useTranslation();
  const library = useLibrary();
  // A review that runs past midnight keeps its phrases.
  const [openedAt] = useState(Date.now);
  const phrasesQuery = useQuery({
    queryKey: [LIBRARY_QUERY_KEY, "dailyPhrases", openedAt],
    queryFn: () => loadDailyPhrases(library, openedAt),
  });

  return (
    <QueryView query={phrasesQuery}>
      {(phrases) =>
        phrases.length > 0 ? (
          <ReviewDeck phrases={phrases} />
        ) : (
          <StatusView
            graphic="today-outline"
            title={t("review.emptyTitle")}
            message={t("review.emptyMessage")}
          />
        )
      }
    </QueryView>
  );
}
