import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Touchable } from "@/components/primitives/Touchable";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { PageThumbnail } from "@/features/source/PageThumbnail";
import { createStylesHook, radius, spacing } from "@/theme";

/** The last page's thumbnail and the page count, in the same width for any number of pages. */
export function PageStack({ imagePaths }: { imagePaths: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const pageCount = imagePaths.length;

  return (
    <View>
      {pageCount > 1 && <View style={styles.previousPage} />}
      <Touchable
        aria-label={t("sources.enlargeImage", { position: pageCount })}
        onPress={() =>
          navigation.navigate("ImageViewer", { imagePaths, initialIndex: pageCount - 1 })
        }
        style={styles.thumbnail}
      >
        <PageThumbnail imagePath={imagePaths.at(-1)} width={56} />
        {pageCount > 1 && (
          <View style={styles.badge}>
            <AppText variant="chip" color="onPrimary" isCentered>
              {pageCount}
            </AppText>
          </View>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  previousPage: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.chip,
    backgroundColor: colors.textTertiary,
    opacity: 0.35,
    transform: [{ rotate: "-7deg" }],
  },
  thumbnail: { borderRadius: radius.chip },
  badge: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    minWidth: spacing.lg + spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
