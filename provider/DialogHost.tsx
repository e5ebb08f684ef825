import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import { Dialog } from "react-native-paper";

import { AppText } from "@/components/primitives/AppText";
import { Button } from "@/components/primitives/Button";
import { useDialogStore } from "@/stores/dialogStore";
import { createStylesHook, radius, spacing } from "@/theme";

const MAX_WIDTH = 340;

export function DialogHost(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { request, isVisible, closeDialog } = useDialogStore();
  const window = useWindowDimensions();
  // On iOS Paper applies a percentage to an inner layer, relative to the dialog's own size.
  const dimensions = {
    width: Math.min(window.width - 2 * spacing.lg, MAX_WIDTH),
    maxHeight: window.height * 0.8,
  };

  return (
    <Dialog
      testID="dialog"
      visible={isVisible}
      onDismiss={() => closeDialog(null)}
      style={[styles.dialog, dimensions]}
    >
      <ScrollView
        role="alertdialog"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="heading" isCentered numberOfLines={4}>
          {request?.title}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.message}>
          {request?.message}
        </AppText>
        {request?.choices.map(({ label, variant }, index) => (
          <Button key={label} label={label} variant={variant} onPress={() => closeDialog(index)} />
        ))}
        <Button
          variant="text"
          label={request?.dismissLabel ?? t("common.cancel")}
          onPress={() => closeDialog(null)}
        />
      </ScrollView>
    </Dialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  dialog: {
    alignSelf: "center",
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
}));
