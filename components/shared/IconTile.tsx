import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/primitives/Icon";
import { tintColor, useThemeColors } from "@/theme";

interface IconTileProps {
  icon: IconName;
  size?: number;
  /** #RRGGBB. Defaults to the primary colour. */
  color?: string;
}

export function IconTile({ icon, size = 40, color }: IconTileProps): ReactElement {
  const colors = useThemeColors();
  const iconColor = color ?? colors.primary;
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: tintColor(iconColor) }]}>
      <Ionicons name={icon} size={size / 2} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
