import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";

import { IconButton } from "@/components/primitives/IconButton";
import { TabHeader } from "@/components/shared/TabHeader";
import { SettingsButton } from "@/features/settings/SettingsButton";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { useThemeColors } from "@/theme";

export function PhrasesHeader(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const navigation = useRootNavigation();
  const wordmark = (
    <>
      {t("phrases.wordmark")}
      <Text style={{ color: colors.primary }}>.</Text>
    </>
  );
  return (
    <TabHeader title={wordmark}>
      <IconButton
        icon="today-outline"
        label={t("review.title")}
        onPress={() => navigation.navigate("Review")}
      />
      <SettingsButton />
    </TabHeader>
  );
}
