import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/primitives/Button";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { showToast } from "@/stores/toastStore";
import { spacing } from "@/theme";

import { restoreDefaultTags } from "./tagOperations";

export function RestoreDefaultsButton({
  isListFooter = false,
}: {
  isListFooter?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const restoreMutation = useLibraryMutation(restoreDefaultTags, {
    onSuccess: (count) =>
      showToast(count === 0 ? t("tags.list.nothingToRestore") : t("tags.list.restored", { count })),
  });
  return (
    <Button
      variant="link"
      label={t("tags.list.restoreDefaults")}
      onPress={() => restoreMutation.run(t("tags.defaultNames", { returnObjects: true }))}
      style={isListFooter && styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignSelf: "flex-start", marginHorizontal: spacing.sm, marginTop: spacing.sm },
});
