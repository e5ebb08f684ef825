import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/primitives/Button";
import { HeaderExitButton } from "@/components/shared/HeaderExitButton";
import { StatusView } from "@/components/shared/StatusView";
import { PhraseSelector } from "@/features/selection/PhraseSelector";
import { BackHeader } from "@/features/shell/BackHeader";
import { CancelHeader } from "@/features/shell/CancelHeader";
import { DetailScreen } from "@/features/shell/DetailScreen";
import { CopyrightBanner } from "@/features/source/CopyrightBanner";
import { useSourceContents } from "@/features/source/useSourceContents";
import type { ScreenProps } from "@/navigation/types";
import { spacing } from "@/theme";

export function SelectPhrasesScreen({
  route,
  navigation,
}: ScreenProps<"SelectPhrases">): ReactElement {
  const { t } = useTranslation();
  const { sourceId, reselectedPhraseId, copyrightNotice } = route.params;
  const query = useSourceContents(sourceId);
  const title = t("sources.select.title");
  const notice = <CopyrightBanner notice={copyrightNotice} />;
  const doneButton = (
    <HeaderExitButton
      kind="done"
      label={t("common.done")}
      onPress={() => navigation.popTo("Tabs", { screen: "Phrases" })}
    />
  );

  return (
    <DetailScreen query={query}>
      {(contents) => (
        <>
          {reselectedPhraseId ? (
            <CancelHeader title={t("phrases.detail.selectAgain")} />
          ) : (
            <BackHeader title={title}>{doneButton}</BackHeader>
          )}
          {contents.source.text === "" ? (
            <StatusView
              graphic="document-text-outline"
              title={t("sources.noText.title")}
              message={t("sources.noText.message")}
            >
              <Button
                label={t("sources.editText")}
                onPress={() =>
                  navigation.navigate("EditSource", { sourceId, returnRoute: "SelectPhrases" })
                }
              />
              {copyrightNotice && <View style={styles.notice}>{notice}</View>}
            </StatusView>
          ) : (
            // An edit to the text invalidates the offsets of the current selection.
            <PhraseSelector
              key={contents.source.updatedAt}
              contents={contents}
              reselectedPhraseId={reselectedPhraseId}
              notice={notice}
            />
          )}
        </>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.lg },
});
