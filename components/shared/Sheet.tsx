import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, useWindowDimensions } from "react-native";
import { Modal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentColumn, createStylesHook, radius, spacing } from "@/theme";
import { useTransitionProgress } from "@/theme/motion";

import { DoubleTapGuard } from "./DoubleTapGuard";
import { KeyboardSpacer } from "./KeyboardSpacer";
import { Overlay } from "./Overlay";
import { SheetHandle } from "./SheetHandle";

const SLIDE_DISTANCE = 160;

export interface SheetProps {
  isVisible: boolean;
  /** Called for the backdrop, a swipe down on the handle and Android Back. */
  onDismiss: () => void;
  /** Mounted each time that the sheet opens. */
  children: ReactNode;
}

export function Sheet({ isVisible, onDismiss, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const progress = useTransitionProgress(isVisible);

  // The caller's data is often null once the sheet closes, so the last content slides out instead.
  const [visibleContent, setVisibleContent] = useState(children);
  if (isVisible && children !== visibleContent) setVisibleContent(children);

  const layout = {
    maxHeight: window.height - insets.top - spacing.xl,
    paddingBottom: insets.bottom + spacing.md,
    transform: [
      {
        translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] }),
      },
    ],
  };

  return (
    <Overlay isOpen={isVisible}>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.close")}
        style={styles.modal}
      >
        <Animated.View role="dialog" style={[styles.sheet, layout]}>
          <SheetHandle onSwipeDown={onDismiss} />
          {visibleContent}
          <KeyboardSpacer />
          <DoubleTapGuard />
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  modal: { justifyContent: "flex-end", marginBottom: 0 },
  sheet: {
    ...contentColumn,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
}));
