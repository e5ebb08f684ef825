import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/primitives/Icon";
import { ListRow } from "@/components/shared/ListRow";
import { RowGroup } from "@/components/shared/RowGroup";
import { SectionHeading } from "@/components/shared/SectionHeading";
import { getDatabaseByteCount } from "@/database/backup/countContents";
import { useLibrary } from "@/features/library/LibraryContext";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";
import { useRootNavigation } from "@/features/shell/useRootNavigation";

import { formatByteCount } from "./formatByteCount";

function StorageRow(): ReactElement {
  const { t } = useTranslation();
  const { imageStore } = useLibrary();
  const { data: usage, isError } = useLibraryQuery(["storageUsage"], async (handle) => ({
    databaseByteCount: await getDatabaseByteCount(handle),
    imageByteCount: await imageStore.getTotalByteCount(),
  }));
  const subtitle = usage
    ? t("settings.device.storageDetail", { imageSize: formatByteCount(usage.imageByteCount) })
    : t(isError ? "common.loadError.title" : "common.loading");

  return (
    <ListRow
      leading={<Icon name="pie-chart-outline" color="primary" />}
      title={t("settings.device.storage")}
      subtitle={subtitle}
      value={usage && formatByteCount(usage.imageByteCount + usage.databaseByteCount)}
    />
  );
}

export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      <SectionHeading title={t("settings.device.title")} />
      <RowGroup>
        <StorageRow />
        <ListRow
          leading={<Icon name="shield-checkmark-outline" color="primary" />}
          title={t("settings.device.dataUse")}
          subtitle={t("settings.device.dataUseDetail")}
          hasDivider={false}
          onPress={() => navigation.navigate("DataUse")}
        />
      </RowGroup>
    </>
  );
}
