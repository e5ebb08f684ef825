import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Pill } from "@/components/primitives/Pill";
import { MAX_LENGTH } from "@/domain/limits";
import { sanitizeText } from "@/domain/text/sanitizeText";
import { useServices } from "@/provider/ServicesContext";
import { showErrorToast } from "@/stores/toastStore";
import { spacing } from "@/theme";

import type { DraftForm } from "./useDraftForm";

export function PasteTool({ draftForm }: { draftForm: DraftForm }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  async function appendClipboardText(): Promise<void> {
    const pastedText = sanitizeText(await clipboard.readText().catch(() => "")).trim();
    if (pastedText === "") return showErrorToast(t("capture.editor.nothingToPaste"));

    const draft = draftForm.getCurrentDraft();
    const text = [draft.text.trimEnd(), pastedText].filter(Boolean).join("\n");
    const maxLength = MAX_LENGTH.sourceText;
    if (text.length > maxLength)
      return showErrorToast(t("common.tooLong", { maxLength, length: text.length }));
    draftForm.replaceDraft({ ...draft, text });
  }

  return (
    <View style={styles.row}>
      <AppText variant="metadata" color="textTertiary" style={styles.hint}>
        {t("capture.editor.typedHint")}
      </AppText>
      <Pill
        icon="clipboard-outline"
        label={t("capture.editor.paste")}
        onPress={appendClipboardText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  hint: { flex: 1 },
});
