import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { Icon } from "@/components/primitives/Icon";
import { BottomBar } from "@/components/shared/BottomBar";
import { ListRow } from "@/components/shared/ListRow";
import { RowGroup } from "@/components/shared/RowGroup";
import { StatusView } from "@/components/shared/StatusView";

interface ImportExplanationProps {
  onChooseFile: () => void;
}

export function ImportExplanation({ onChooseFile }: ImportExplanationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StatusView
        graphic="download-outline"
        title={t("import.explanation.title")}
        message={t("import.explanation.message")}
      >
        <RowGroup>
          <ListRow
            leading={<Icon name="reader-outline" color="primary" />}
            title={t("import.explanation.kindle.title")}
            subtitle={t("import.explanation.kindle.steps")}
          />
          <ListRow
            leading={<Icon name="grid-outline" color="primary" />}
            title={t("import.explanation.csv.title")}
            subtitle={t("import.explanation.csv.steps")}
            hasDivider={false}
          />
        </RowGroup>
      </StatusView>
      <BottomBar>
        <Button label={t("import.explanation.chooseFile")} onPress={onChooseFile} />
      </BottomBar>
    </>
  );
}
