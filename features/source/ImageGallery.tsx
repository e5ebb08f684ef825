import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";

import { StatusView } from "@/components/shared/StatusView";
import { StoredImage } from "@/features/library/StoredImage";

interface Size {
  width: number;
  height: number;
}

const TYPICAL_PAGE_ASPECT_RATIO = 3 / 4;

/** The gallery limits panning to its child's bounds, so the child has the image's own shape. */
function FittedImage({
  imagePath,
  container,
}: {
  imagePath: string;
  container: Size;
}): ReactElement {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(TYPICAL_PAGE_ASPECT_RATIO);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  if (hasLoadFailed) {
    return (
      <View style={{ width: container.width, height: container.height }}>
        <StatusView
          graphic="image-outline"
          title={t("sources.missingImage.title")}
          message={t("sources.missingImage.message")}
        />
      </View>
    );
  }
  return (
    <StoredImage
      fileName={imagePath}
      accessible
      accessibilityLabel={t("sources.pageImage")}
      // Downscaling to the view's size would blur the text when zoomed.
      allowDownscaling={false}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setHasLoadFailed(true)}
      style={fitContainer(aspectRatio, container)}
    />
  );
}

interface ImageGalleryProps {
  imagePaths: string[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

export function ImageGallery({
  imagePaths,
  initialIndex,
  onIndexChange,
}: ImageGalleryProps): ReactElement {
  const window = useWindowDimensions();
  const [container, setContainer] = useState<Size>(window);
  return (
    <View style={styles.gallery} onLayout={(event) => setContainer(event.nativeEvent.layout)}>
      <Gallery
        data={imagePaths}
        initialIndex={initialIndex}
        keyExtractor={(imagePath) => imagePath}
        onIndexChange={onIndexChange}
        renderItem={(imagePath) => <FittedImage imagePath={imagePath} container={container} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, overflow: "hidden" },
});
