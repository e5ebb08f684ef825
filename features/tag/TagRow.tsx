import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { ColorDot } from "@/components/primitives/ColorDot";
import { Icon } from "@/components/primitives/Icon";
import { IconTile } from "@/components/shared/IconTile";
import { ListRow } from "@/components/shared/ListRow";
import { MenuButton } from "@/components/shared/MenuButton";
import type { MenuItem } from "@/components/shared/PopupMenu";
import type { TagWithCount } from "@/database/queries/tags";
import { useServices } from "@/provider/ServicesContext";
import { createStylesHook, size, spacing, useIsNarrowWindow } from "@/theme";

/** Without a delay, a quick tap can start a drag after the finger has left the screen. */
const DRAG_DELAY_MS = 100;

interface TagRowProps {
  tag: TagWithCount;
  onPress: () => void;
  onEdit: () => void;
  onDelete: () => void;
  /** Absent for the first row. */
  onMoveUp?: () => void;
  /** Absent for the last row. */
  onMoveDown?: () => void;
}

export function TagRow({
  tag,
  onPress,
  onEdit,
  onDelete,
  onMoveUp,
  onMoveDown,
}: TagRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const isNarrowWindow = useIsNarrowWindow();
  const startDrag = useReorderableDrag();

  const menuItems: MenuItem[] = [
    { label: t("tags.list.edit"), icon: "create-outline", onPress: onEdit },
  ];
  if (onMoveUp)
    menuItems.push({ label: t("tags.list.moveUp"), icon: "arrow-up", onPress: onMoveUp });
  if (onMoveDown)
    menuItems.push({ label: t("tags.list.moveDown"), icon: "arrow-down", onPress: onMoveDown });
  menuItems.push({
    label: t("common.delete"),
    icon: "trash-outline",
    onPress: onDelete,
    isDestructive: true,
  });

  function handleDragStart(): void {
    haptics.playFeedback("impact");
    startDrag();
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={tag.name}
          subtitle={t("common.phraseCount", { count: tag.phraseCount })}
          leading={
            isNarrowWindow ? (
              <ColorDot color={tag.color} />
            ) : (
              <IconTile icon="pricetag" color={tag.color} />
            )
          }
          hasChevron={false}
          hasDivider={false}
          onPress={onPress}
        />
      </View>
      <MenuButton label={t("tags.list.actionsFor", { name: tag.name })} items={menuItems} isInRow />
      {/* Screen readers reorder with the menu's Move up and Move down instead. */}
      <Pressable
        aria-hidden
        testID="drag-handle"
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={handleDragStart}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" color="textTertiary" />
      </Pressable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  summary: { flex: 1, marginRight: -spacing.lg },
  handle: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    width: size.button,
  },
}));
