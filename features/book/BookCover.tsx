import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CoverFrame } from "@/components/shared/CoverFrame";
import { StoredImage } from "@/features/library/StoredImage";

interface BookCoverProps {
  /** A stored book, a search hit or a form's values. */
  book: { title: string; thumbnailPath?: string | null; thumbnailUrl?: string };
  width: number;
}

export function BookCover({
  book: { title, thumbnailPath, thumbnailUrl },
  width,
}: BookCoverProps): ReactElement {
  return (
    <CoverFrame title={title} width={width}>
      {thumbnailPath && (
        <StoredImage
          testID="stored-cover"
          fileName={thumbnailPath}
          style={StyleSheet.absoluteFill}
        />
      )}
      {thumbnailUrl && (
        <Image source={thumbnailUrl} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
    </CoverFrame>
  );
}
