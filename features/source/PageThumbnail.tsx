import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { StoredImage } from "@/features/library/StoredImage";
import { createStylesHook, radius } from "@/theme";

interface PageThumbnailProps {
  /** Absent for typed text. */
  imagePath: string | undefined;
  width: number;
}

export function PageThumbnail({ imagePath, width }: PageThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width, height: width * 1.36 }]}>
      {/* The image covers the icon, unless its file is missing. */}
      <Icon name={imagePath ? "image-outline" : "document-text-outline"} color="textTertiary" />
      {imagePath && <StoredImage fileName={imagePath} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.chip,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.controlBackground,
  },
}));
