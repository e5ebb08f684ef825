import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { IconTile } from "@/components/shared/IconTile";
import { ListRow } from "@/components/shared/ListRow";
import { StatusView } from "@/components/shared/StatusView";
import { spacing } from "@/theme";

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
        <View style={styles.formats}>
          <ListRow
            leading={<IconTile icon="reader-outline" />}
            title={t("import.explanation.kindle.title")}
            subtitle={t("import.explanation.kindle.steps")}
          />
          <ListRow
            leading={<IconTile icon="grid-outline" />}
            title={t("import.explanation.csv.title")}
            subtitle={t("import.explanation.csv.steps")}
            hasDivider={false}
          />
        </View>
      </StatusView>
      <BottomBar>
        <Button label={t("import.explanation.chooseFile")} onPress={onChooseFile} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  formats: { marginHorizontal: -spacing.sm },
});
