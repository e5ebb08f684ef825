import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/primitives/Icon";
import { ListRow } from "@/components/shared/ListRow";
import { NoticeBanner } from "@/components/shared/NoticeBanner";
import { RowGroup } from "@/components/shared/RowGroup";
import type { RowCounts } from "@/database/backup/countContents";
import { joinMetadata } from "@/i18n/formatters";

import type { RestorePreview } from "./prepareRestore";

const ROWS = [
  { key: "added", icon: "add-circle-outline" },
  { key: "updated", icon: "sync-outline" },
  { key: "kept", icon: "phone-portrait-outline" },
] as const;

const COUNT_KEYS = ["phraseCount", "pageCount", "bookCount"] as const;

/** Returns "12 phrases • 1 book", or an empty string when every count is zero. */
function formatRowCounts(t: TFunction, counts: RowCounts): string {
  const keys = COUNT_KEYS.filter((key) => counts[key] > 0);
  return joinMetadata(...keys.map((key) => t(`common.${key}`, { count: counts[key] })));
}

export function MergeChangeList({ changes }: Pick<RestorePreview, "changes">): ReactElement {
  const { t } = useTranslation();
  const rows = ROWS.map((row) => ({
    ...row,
    summary: formatRowCounts(t, changes[row.key]),
  })).filter((row) => row.summary !== "");
  if (rows.length === 0) return <NoticeBanner message={t("backup.restore.noChanges")} />;

  return (
    <RowGroup>
      {rows.map(({ key, icon, summary }, index) => (
        <ListRow
          key={key}
          leading={<Icon name={icon} size={20} color="primary" />}
          title={t(`backup.restore.changes.${key}`)}
          subtitle={summary}
          hasDivider={index < rows.length - 1}
        />
      ))}
    </RowGroup>
  );
}
