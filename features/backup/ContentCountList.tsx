import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/primitives/Icon";
import { ListRow } from "@/components/shared/ListRow";
import { RowGroup } from "@/components/shared/RowGroup";
import type { ContentCounts } from "@/database/backup/countContents";
import { useLanguage } from "@/i18n/useLanguage";

const ROWS = [
  { key: "phraseCount", icon: "bookmark-outline" },
  { key: "pageCount", icon: "document-text-outline" },
  { key: "bookCount", icon: "library-outline" },
  { key: "tagCount", icon: "pricetags-outline" },
  { key: "imageCount", icon: "image-outline" },
] as const;

export function ContentCountList({ counts }: { counts: ContentCounts }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <RowGroup>
      {ROWS.map(({ key, icon }, index) => (
        <ListRow
          key={key}
          leading={<Icon name={icon} size={20} color="primary" />}
          title={t(`backup.contents.${key}`)}
          value={counts[key].toLocaleString(language)}
          hasDivider={index < ROWS.length - 1}
        />
      ))}
    </RowGroup>
  );
}
