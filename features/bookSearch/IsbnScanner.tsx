import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LiveText } from "@/components/primitives/LiveText";
import { BottomInset } from "@/components/shared/BottomInset";
import { parseIsbn } from "@/domain/book/parseIsbn";
import { useServices } from "@/provider/ServicesContext";
import { createStylesHook, radius, spacing } from "@/theme";

interface IsbnScannerProps {
  onScan: (isbn: string) => void;
  onError: () => void;
}

export function IsbnScanner({ onScan, onError }: IsbnScannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { CameraPreview, haptics } = useServices();
  const [hasReadOtherBarcode, setHasReadOtherBarcode] = useState(false);
  // The camera reports the same barcode on every frame.
  const hasScannedRef = useRef(false);

  function handleBarcode(digits: string): void {
    const isbn = parseIsbn(digits);
    if (isbn === null) return setHasReadOtherBarcode(true);
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    haptics.playFeedback("success");
    onScan(isbn);
  }

  return (
    <>
      <View style={styles.preview}>
        <CameraPreview onBarcode={handleBarcode} onError={onError} style={styles.preview} />
        <View style={styles.target} />
      </View>
      <LiveText isCentered style={styles.hint}>
        {hasReadOtherBarcode ? t("books.scanner.notIsbn") : t("books.scanner.hint")}
      </LiveText>
      <BottomInset />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: { flex: 1, justifyContent: "center" },
  target: {
    position: "absolute",
    alignSelf: "center",
    width: 260,
    height: 190,
    borderWidth: 2,
    borderRadius: radius.field,
    borderColor: colors.marker,
    pointerEvents: "none",
  },
  hint: { minHeight: 72, paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
}));
