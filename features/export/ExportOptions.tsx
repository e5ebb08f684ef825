import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/primitives/AppText";
import { Button } from "@/components/primitives/Button";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { BottomBar } from "@/components/shared/BottomBar";
import { OptionRow } from "@/components/shared/OptionRow";
import { RowGroup } from "@/components/shared/RowGroup";
import { StatusView } from "@/components/shared/StatusView";
import { EXPORT_FORMATS, type ExportFormat } from "@/domain/export/types";
import { BookCover } from "@/features/book/BookCover";
import { useIsNarrowWindow } from "@/theme";

import type { ExportSummary } from "./useExportSummary";

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  markdown: "document-text-outline",
  csv: "grid-outline",
};

interface ExportOptionsProps extends ExportSummary {
  selectedFormat: ExportFormat;
  onSelectFormat: (format: ExportFormat) => void;
  onConfirm: () => void;
}

export function ExportOptions({
  book,
  phraseCount,
  selectedFormat,
  onSelectFormat,
  onConfirm,
}: ExportOptionsProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  if (phraseCount === 0) {
    return (
      <StatusView
        graphic="share-outline"
        title={t("export.empty.title")}
        message={t("export.empty.message")}
      />
    );
  }

  return (
    <>
      <StatusView
        graphic={
          book ? <BookCover book={book} width={isNarrowWindow ? 56 : 84} /> : "share-outline"
        }
        title={t(book ? "export.options.bookTitle" : "export.options.libraryTitle")}
        message={t("export.options.message", { count: phraseCount })}
      >
        <RowGroup>
          {EXPORT_FORMATS.map((format) => (
            <OptionRow
              key={format}
              role="radio"
              leading={<Icon name={FORMAT_ICONS[format]} color="primary" />}
              label={t(`export.formats.${format}.name`)}
              detail={t(`export.formats.${format}.detail`)}
              hasDivider={format !== EXPORT_FORMATS.at(-1)}
              isChecked={format === selectedFormat}
              onPress={() => onSelectFormat(format)}
            />
          ))}
        </RowGroup>
        <AppText variant="smallBody" color="textTertiary" isCentered>
          {t("export.options.notBackup")}
        </AppText>
      </StatusView>
      <BottomBar>
        <Button label={t("export.options.confirm")} onPress={onConfirm} />
      </BottomBar>
    </>
  );
}
