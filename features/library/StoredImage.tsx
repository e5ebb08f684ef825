import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";

import { useServices } from "@/provider/ServicesContext";

interface StoredImageProps extends Omit<ImageProps, "source"> {
  fileName: string;
}

export function StoredImage({ fileName, ...imageProps }: StoredImageProps): ReactElement {
  const { imageStore } = useServices();
  const source = imageStore.getDisplaySource(fileName);
  // The disk cache would keep a second copy of a page after the user deletes it.
  return (
    <Image source={source} recyclingKey={source.cacheKey} cachePolicy="memory" {...imageProps} />
  );
}
