import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from "react";
import { Image, Pressable, StyleSheet, Text } from "react-native";

import { drawPage, type PageContent } from "@/dev/drawing/drawPage";
import type { CameraPreviewProps } from "@/services/types";

/** The last sentence of the first page ends on the second. */
const PAGES: PageContent[] = [
  {
    runningHead: "The Winter Orchard",
    pageLabel: "83",
    text:
      "My grandmother pruned the apple trees in January, when there was nothing on them to admire. She walked twice around each one before she opened her knife. You can only see the shape of a thing when it has stopped trying to please you.\n" +
      "I carried the ladder and asked how she knew which branch to take. She said that she was not looking at the branches at all, but at the spaces where the light would have to go. Every cut is a promise made to a summer you may never see.\n" +
      "We worked until the hill turned blue and the cold came up through our boots. Then she wiped the blade on her sleeve, and as we went down the lane toward the lamp in the kitchen she told me that an orchard is only",
  },
  {
    runningHead: "The Winter Orchard",
    pageLabel: "84",
    text:
      "a letter written very slowly to people who have not been born. I was nine, and I wanted my supper.\n" +
      "The farm was sold the year I left school. Last autumn I drove past it for the first time, and stopped by the gate with the engine running. A girl in a red coat was filling a basket under the oldest tree. She did not look up, and I saw no reason why she should. The best work is often mistaken for good weather.\n" +
      "I bought a bag of apples from the table by the road, and left the coins in the jar.",
  },
];

type SamplePagesProps = Pick<CameraPreviewProps, "ref" | "onReady" | "onError">;

export function SamplePages({ ref, onReady, onError }: SamplePagesProps): ReactElement {
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const [pageIndex, setPageIndex] = useState(0);
  const photoUri = photoUris[pageIndex];

  const handleDrawn = useEffectEvent((uris: string[]) => {
    setPhotoUris(uris);
    onReady?.();
  });
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    Promise.all(PAGES.map(drawPage)).then(handleDrawn, handleError);
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!photoUri) throw new Error("takePhoto was called before onReady");
      return photoUri;
    },
  }));

  return (
    <Pressable
      role="button"
      aria-label="Turn the sample page"
      onPress={() => setPageIndex((pageIndex + 1) % PAGES.length)}
      style={styles.fill}
    >
      {photoUri && <Image source={{ uri: photoUri }} resizeMode="contain" style={styles.fill} />}
      <Text style={styles.hint}>Sample page. Tap to turn it.</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { position: "absolute", bottom: 3, alignSelf: "center", fontSize: 11, color: "#E4D9C5" },
});
