import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DarkScreen } from "@/components/shared/DarkScreen";
import { CloseHeader } from "@/features/shell/CloseHeader";
import { ImageGallery } from "@/features/source/ImageGallery";
import type { ScreenProps } from "@/navigation/types";

export function ImageViewerScreen({ route }: ScreenProps<"ImageViewer">): ReactElement {
  const { t } = useTranslation();
  const { imagePaths, initialIndex = 0 } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const totalCount = imagePaths.length;
  return (
    <DarkScreen>
      <CloseHeader
        title={
          totalCount > 1
            ? t("common.position", { position: index + 1, totalCount })
            : t("sources.pageImage")
        }
      />
      <ImageGallery imagePaths={imagePaths} initialIndex={initialIndex} onIndexChange={setIndex} />
    </DarkScreen>
  );
}
