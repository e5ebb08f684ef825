import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/primitives/Touchable";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { radius, spacing } from "@/theme";

import { PageThumbnail } from "./PageThumbnail";

interface PageImageStripProps {
  imagePaths: string[];
  /** Fills the rest of the row, or wraps below many images. */
  children: ReactNode;
}

/** Thumbnails that open the image viewer. */
export function PageImageStrip({ imagePaths, children }: PageImageStripProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <View style={styles.strip}>
      {imagePaths.map((imagePath, index) => (
        <Touchable
          key={imagePath}
          aria-label={t("sources.enlargeImage", { position: index + 1 })}
          onPress={() => navigation.navigate("ImageViewer", { imagePaths, initialIndex: index })}
          style={styles.thumbnail}
        >
          <PageThumbnail imagePath={imagePath} width={56} />
        </Touchable>
      ))}
      <View style={styles.details}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  thumbnail: { borderRadius: radius.chip },
  details: { flexGrow: 1, flexBasis: "60%", gap: spacing.xs },
});
