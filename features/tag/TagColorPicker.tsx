import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Icon } from "@/components/primitives/Icon";
import { Touchable } from "@/components/primitives/Touchable";
import { TAG_COLORS } from "@/domain/tag/tagColors";
import { radius, size, spacing } from "@/theme";

interface TagColorPickerProps {
  selectedColor: string;
  onSelect: (color: string) => void;
}

export function TagColorPicker({ selectedColor, onSelect }: TagColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const colorLabels: Record<string, string> = t("tags.colors", { returnObjects: true });
  return (
    <View>
      <AppText variant="label" color="textSecondary">
        {t("tags.form.color")}
      </AppText>
      <View role="radiogroup" style={styles.grid}>
        {Object.entries(TAG_COLORS).map(([name, color]) => (
          <View key={name} style={styles.cell}>
            <Touchable
              role="radio"
              aria-label={colorLabels[name]}
              aria-checked={color === selectedColor}
              onPress={() => onSelect(color)}
              style={[styles.swatch, { backgroundColor: color }]}
            >
              {color === selectedColor && <Icon name="checkmark" color="surface" />}
            </Touchable>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md, marginTop: spacing.sm },
  cell: { width: "16.6%", alignItems: "center" },
  swatch: {
    width: size.touchTarget,
    aspectRatio: 1,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
