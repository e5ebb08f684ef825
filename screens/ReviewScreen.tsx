import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { DailyReview } from "@/features/review/DailyReview";
import { CloseHeader } from "@/features/shell/CloseHeader";

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <CloseHeader title={t("review.title")} />
      <DailyReview />
    </Screen>
  );
}
