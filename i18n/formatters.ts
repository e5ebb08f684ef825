import { format } from "date-fns/format";
import type { TFunction } from "i18next";

import { isBarePageNumber } from "@/domain/source/isBarePageNumber";

export function formatDate(t: TFunction, timestamp: number, length: "long" | "short"): string {
  return format(timestamp, t(`common.datePattern.${length}`));
}

export function formatPageLabel(t: TFunction, pageLabel: string | null): string | null {
  if (pageLabel === null || !isBarePageNumber(pageLabel)) return pageLabel;
  return t("common.pageNumber", { pageLabel });
}

/** Joins the values that are present: "Title • p. 83". */
export function joinMetadata(...values: (string | null | undefined)[]): string {
  return values.filter(Boolean).join(" • ");
}
