import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoticeBanner } from "@/components/shared/NoticeBanner";
import type { CopyrightNotice } from "@/domain/source/types";
import { useRootNavigation } from "@/features/shell/useRootNavigation";

import { LARGE_BOOK_PAGE_COUNT } from "./claimCopyrightNotice";

/** Shows the route's `copyrightNotice` parameter until the user dismisses it. */
export function CopyrightBanner({
  notice,
}: {
  notice?: CopyrightNotice | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (!notice) return null;

  const advice = t("common.copyrightNotice");
  return (
    <NoticeBanner
      message={
        notice === "largeBook"
          ? t("sources.largeBookNotice", { pageCount: LARGE_BOOK_PAGE_COUNT, advice })
          : advice
      }
      actions={[
        {
          label: t("common.gotIt"),
          onPress: () => navigation.setParams({ copyrightNotice: null }),
        },
      ]}
    />
  );
}
