import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/primitives/Button";
import { usePickPhoto } from "@/features/capture/usePickPhoto";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { useServices } from "@/provider/ServicesContext";
import { spacing } from "@/theme";

import { BookCover } from "./BookCover";
import type { CoverChoice } from "./bookOperations";

interface CoverFieldProps {
  title: string;
  cover: CoverChoice;
  onChange: (cover: CoverChoice) => void;
}

export function CoverField({ title, cover, onChange }: CoverFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const pickPhoto = usePickPhoto();
  const thumbnailPath = cover.kind === "stored" ? cover.fileName : null;
  const thumbnailUrl = "uri" in cover ? cover.uri : undefined;

  // The cached original may contain GPS coordinates, and only this form needs it.
  const { imageStore } = useServices();
  const photoUri = cover.kind === "photo" ? cover.uri : null;
  useEffect(() => {
    if (photoUri) return () => void imageStore.deleteTemporaryFile(photoUri);
  }, [imageStore, photoUri]);

  async function handlePick(): Promise<void> {
    const uri = await pickPhoto();
    if (uri) onChange({ kind: "photo", uri });
  }

  return (
    <View style={styles.field}>
      <BookCover book={{ title, thumbnailPath, thumbnailUrl }} width={92} />
      <View style={styles.actions}>
        <Button
          variant="link"
          icon="camera-outline"
          label={t("books.form.photographCover")}
          onPress={() => navigation.navigate("Capture", { purpose: "cover" })}
        />
        <Button
          variant="link"
          icon="image-outline"
          label={t("books.form.pickCover")}
          onPress={handlePick}
        />
        {cover.kind !== "none" && (
          <Button
            variant="link"
            icon="close-circle-outline"
            label={t("books.form.removeCover")}
            onPress={() => onChange({ kind: "none" })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", gap: spacing.xl },
  actions: { flex: 1, alignItems: "flex-start" },
});
