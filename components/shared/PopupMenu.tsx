import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, useWindowDimensions, type ViewStyle } from "react-native";
import { Modal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/primitives/AppText";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Touchable } from "@/components/primitives/Touchable";
import { createStylesHook, radius, shadow, spacing, tintColor } from "@/theme";
import { useTransitionProgress } from "@/theme/motion";

import { Overlay } from "./Overlay";

const CLEAR_BACKDROP_THEME = { colors: { backdrop: "transparent" } };

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

/** The edges of the button that opened the menu, from the top left of the window. */
export interface MenuAnchor {
  top: number;
  bottom: number;
  right: number;
}

interface PopupMenuProps {
  /** The menu fades in once this is measured. */
  anchor: MenuAnchor | null;
  items: readonly MenuItem[];
  onDismiss: () => void;
}

/** Below the anchor where the menu fits, otherwise above it, and always inside the safe area. */
function useMenuPlacement(anchor: MenuAnchor | null, menuHeight: number | null): ViewStyle | null {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (anchor === null || menuHeight === null) return null;

  const fitsBelow = anchor.bottom + menuHeight + spacing.sm <= window.height - insets.bottom;
  const top = fitsBelow ? anchor.bottom : anchor.top - menuHeight;
  return {
    paddingTop: Math.max(top, insets.top + spacing.sm),
    paddingRight: Math.max(window.width - anchor.right, spacing.md),
  };
}

export function PopupMenu({ anchor, items, onDismiss }: PopupMenuProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [menuHeight, setMenuHeight] = useState<number | null>(null);
  const placement = useMenuPlacement(anchor, menuHeight);
  const opacity = useTransitionProgress(placement !== null);

  function handleSelect(item: MenuItem): void {
    onDismiss();
    item.onPress();
  }

  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.close")}
        theme={CLEAR_BACKDROP_THEME}
        style={[styles.modal, placement]}
        contentContainerStyle={styles.surface}
      >
        <Animated.View
          role="menu"
          onLayout={(event) => setMenuHeight(event.nativeEvent.layout.height)}
          style={[styles.menu, { opacity }]}
        >
          {items.map((item, index) => {
            const color = item.isDestructive ? "error" : "textPrimary";
            return (
              <Touchable
                key={item.label}
                role="menuitem"
                aria-label={item.label}
                onPress={() => handleSelect(item)}
                style={[styles.item, index > 0 && styles.divided]}
              >
                <AppText color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
                  {item.label}
                </AppText>
                <Icon name={item.icon} size={20} color={color} />
              </Touchable>
            );
          })}
        </Animated.View>
      </Modal>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  modal: { justifyContent: "flex-start", alignItems: "flex-end", marginTop: 0, marginBottom: 0 },
  surface: { borderRadius: radius.menu },
  menu: {
    width: 232,
    overflow: "hidden",
    borderRadius: radius.menu,
    backgroundColor: colors.raisedSurface,
    boxShadow: shadow.high,
  },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  divided: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: tintColor(colors.textPrimary),
  },
  label: { flex: 1 },
}));
