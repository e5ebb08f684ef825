import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Touchable } from "@/components/primitives/Touchable";
import { BottomInset } from "@/components/shared/BottomInset";
import { BusyOverlay } from "@/components/shared/BusyOverlay";
import type { Library } from "@/features/library/types";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import type { RootStackParamList } from "@/navigation/types";
import { useServices } from "@/provider/ServicesContext";
import type { CameraHandle } from "@/services/types";
import { createStylesHook, radius, spacing } from "@/theme";

import { createPhotoDraft } from "./draftOperations";

interface ViewfinderProps {
  request: RootStackParamList["Capture"];
  isFlashOn: boolean;
  onError: () => void;
}

export function Viewfinder({ request, isFlashOn, onError }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { CameraPreview, haptics } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);

  async function capturePhoto(library: Library, camera: CameraHandle): Promise<void> {
    haptics.playFeedback("impact");
    const uri = await camera.takePhoto();
    if (!navigation.isFocused()) {
      await library.imageStore.deleteTemporaryFile(uri);
    } else if (request.purpose === "newSource") {
      await createPhotoDraft(library, { kind: "camera", photoUri: uri, bookId: request.bookId });
      // If the user closed the camera meanwhile, the draft waits for Resume.
      if (navigation.isFocused()) navigation.replace("SourceEditor", {});
    } else if (request.purpose === "cover") {
      navigation.popTo("BookForm", { coverPhotoUri: uri }, { merge: true });
    } else {
      navigation.popTo("SourceEditor", { capturedPhoto: { purpose: request.purpose, uri } });
    }
  }

  const captureMutation = useLibraryMutation(capturePhoto, {
    errorMessage: t("capture.camera.shotError"),
    refreshesQueries: false,
  });

  function handleShutter(): void {
    if (cameraRef.current) void captureMutation.run(cameraRef.current);
  }

  return (
    <>
      <View style={styles.preview}>
        <CameraPreview
          ref={cameraRef}
          isFlashOn={isFlashOn}
          onReady={() => setIsReady(true)}
          onError={onError}
          style={styles.preview}
        />
        {captureMutation.isRunning && <BusyOverlay label={t("capture.processing")} />}
      </View>
      <AppText variant="smallBody" isCentered style={styles.hint}>
        {t(`capture.camera.hints.${request.purpose}`)}
      </AppText>
      <Touchable
        aria-label={t("capture.camera.shutter")}
        disabled={!isReady || captureMutation.isRunning}
        onPress={handleShutter}
        style={styles.shutter}
      >
        <View
          style={[styles.shutterCore, (!isReady || captureMutation.isRunning) && styles.inactive]}
        />
      </Touchable>
      <BottomInset />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: { flex: 1 },
  hint: { padding: spacing.lg },
  shutter: {
    alignSelf: "center",
    padding: spacing.xs,
    borderRadius: radius.round,
    borderWidth: spacing.xs,
    borderColor: colors.textPrimary,
  },
  shutterCore: {
    width: 60,
    height: 60,
    borderRadius: radius.round,
    backgroundColor: colors.textPrimary,
  },
  inactive: { opacity: 0.4 },
}));
