import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/theme";

/** The last child of scrolling content that has no bar below it. It clears the home indicator. */
export function BottomInset(): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={{ height: insets.bottom + spacing.xl }} />;
}
