import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { AppText } from "@/components/primitives/AppText";
import { size, spacing } from "@/theme";

interface SourceTextToggleProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SourceTextToggle({ isOn, onChange }: SourceTextToggleProps): ReactElement {
  const { t } = useTranslation();
  const label = t("phrases.list.includeSourceText");
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="label"
        color="textSecondary"
        suppressHighlighting
        onPress={() => onChange(!isOn)}
        style={styles.label}
      >
        {label}
      </AppText>
      <Switch accessible accessibilityLabel={label} value={isOn} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.touchTarget,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1, paddingVertical: spacing.md },
});
