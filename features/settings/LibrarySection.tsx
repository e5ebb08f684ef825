import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/primitives/Icon";
import { ListRow } from "@/components/shared/ListRow";
import { RowGroup } from "@/components/shared/RowGroup";
import { SectionHeading } from "@/components/shared/SectionHeading";
import { useIsBackupOverdue } from "@/features/backup/useIsBackupOverdue";
import { useLastBackupLabel } from "@/features/backup/useLastBackupLabel";
import { useRootNavigation } from "@/features/shell/useRootNavigation";

export function LibrarySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const lastBackupLabel = useLastBackupLabel();
  const isBackupOverdue = useIsBackupOverdue();
  return (
    <>
      <SectionHeading title={t("settings.library.title")} />
      <RowGroup>
        <ListRow
          leading={<Icon name="archive-outline" color="primary" />}
          title={t("settings.library.backup")}
          subtitle={lastBackupLabel}
          value={isBackupOverdue ? t("settings.library.backupDue") : undefined}
          onPress={() => navigation.navigate("Backup")}
        />
        <ListRow
          leading={<Icon name="refresh-outline" color="primary" />}
          title={t("settings.library.restore")}
          subtitle={t("settings.library.restoreDetail")}
          onPress={() => navigation.navigate("Restore")}
        />
        <ListRow
          leading={<Icon name="download-outline" color="primary" />}
          title={t("settings.library.import")}
          subtitle={t("settings.library.importDetail")}
          onPress={() => navigation.navigate("Import")}
        />
        <ListRow
          leading={<Icon name="share-outline" color="primary" />}
          title={t("settings.library.export")}
          subtitle={t("settings.library.exportDetail")}
          hasDivider={false}
          onPress={() => navigation.navigate("Export", {})}
        />
      </RowGroup>
    </>
  );
}
