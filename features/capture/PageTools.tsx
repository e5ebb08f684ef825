import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { LiveText } from "@/components/primitives/LiveText";
import { IconPill, Pill } from "@/components/primitives/Pill";
import { NoticeBanner } from "@/components/shared/NoticeBanner";
import { spacing, useThemeColors } from "@/theme";

import { PageStack } from "./PageStack";
import type { DraftForm } from "./useDraftForm";
import type { PageActions } from "./usePageActions";

interface PageToolsProps {
  draftForm: DraftForm;
  actions: PageActions;
}

export function PageTools({
  draftForm: { draft, isRecognizing },
  actions,
}: PageToolsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const lastStatus = draft.pages.at(-1)?.ocrStatus;
  const hasNoText = lastStatus === "empty" || lastStatus === "failed";
  const hint = hasNoText ? t("capture.editor.noTextHint") : t("capture.editor.hint");

  return (
    <View style={styles.tools}>
      <View style={styles.lastPage}>
        <PageStack imagePaths={draft.pages.map((page) => page.imagePath)} />
        <View style={styles.details}>
          <View style={styles.status}>
            {isRecognizing && <ActivityIndicator color={colors.primary} />}
            <LiveText variant="metadata" color="textTertiary" style={styles.statusText}>
              {isRecognizing ? t("capture.editor.recognizing") : hint}
            </LiveText>
          </View>
          <View style={styles.pills}>
            <Pill
              icon="refresh"
              label={t("capture.editor.rotate")}
              isDisabled={isRecognizing}
              onPress={actions.rotatePage}
            />
            <Pill
              icon="camera-outline"
              label={t("capture.editor.retake")}
              isDisabled={isRecognizing}
              onPress={actions.retakePage}
            />
            {draft.pages.length > 1 && (
              <IconPill
                icon="trash-outline"
                label={t("capture.editor.removePage")}
                isDisabled={isRecognizing}
                onPress={actions.removePage}
              />
            )}
          </View>
        </View>
      </View>
      <View style={styles.pills}>
        <Pill
          icon="return-down-back"
          label={t("capture.editor.keepLineBreaks")}
          isSelected={draft.keepsLineBreaks}
          isDisabled={isRecognizing}
          onPress={actions.toggleLineBreaks}
        />
        <Pill
          icon="add"
          label={t("capture.editor.addNextPage")}
          isDisabled={isRecognizing}
          onPress={actions.addNextPage}
        />
      </View>
      {hasNoText && <NoticeBanner tone="warning" message={t("capture.editor.noText")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.sm },
  lastPage: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: spacing.xl },
  statusText: { flexShrink: 1 },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
