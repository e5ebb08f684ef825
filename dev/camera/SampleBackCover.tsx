import { useEffect, type ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { SAMPLE_ISBN } from "@/dev/FakeBookSearch";

/** A Japanese book's second barcode holds its category and price. It is not an ISBN. */
const PRICE_CODE = "1920193003703";

interface SampleBackCoverProps {
  onReady?: () => void;
  onBarcode: (digits: string) => void;
}

/** Alternating bar and gap widths that resemble a barcode. They are not an EAN-13 encoding. */
function getStripeWidths(digits: string): number[] {
  const digitValues = [...digits].map(Number);
  return [...digitValues.flatMap((digit) => [1, 1 + (digit % 2), 1 + (digit % 3), 1]), 1];
}

export function SampleBackCover({ onReady, onBarcode }: SampleBackCoverProps): ReactElement {
  useEffect(() => {
    onReady?.();
  }, [onReady]);

  return (
    <View style={styles.cover}>
      <View style={styles.label}>
        {[SAMPLE_ISBN, PRICE_CODE].map((digits) => (
          <Pressable
            key={digits}
            role="button"
            aria-label={`Scan barcode ${digits}`}
            onPress={() => onBarcode(digits)}
          >
            <View style={styles.stripes}>
              {getStripeWidths(digits).map((flex, index) => (
                <View key={index} style={[{ flex }, index % 2 === 0 && styles.bar]} />
              ))}
            </View>
            <Text style={styles.digits}>{digits}</Text>
          </Pressable>
        ))}
      </View>
      <Text style={styles.hint}>Sample cover. Tap a barcode to scan it.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    margin: 24,
    borderRadius: 6,
    backgroundColor: "#3D3A6B",
  },
  label: { gap: 10, width: 190, padding: 14, borderRadius: 2, backgroundColor: "#FFFFFF" },
  stripes: { flexDirection: "row", height: 40 },
  bar: { backgroundColor: "#111111" },
  digits: { textAlign: "center", fontFamily: "monospace", fontSize: 12, letterSpacing: 4 },
  hint: { position: "absolute", bottom: 12, fontSize: 11, color: "#FFFFFF" },
});
