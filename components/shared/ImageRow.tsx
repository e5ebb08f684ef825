import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Touchable } from "@/components/primitives/Touchable";
import { spacing } from "@/theme";

interface ImageRowProps {
  /** A cover or a page thumbnail. */
  image: ReactNode;
  onPress: () => void;
  /** Lines of text. */
  children: ReactNode;
}

export function ImageRow({ image, onPress, children }: ImageRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {image}
      <View style={styles.texts}>{children}</View>
      <Icon name="chevron-forward" size={20} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
