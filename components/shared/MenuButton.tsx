import { useRef, useState, type ReactElement } from "react";
import { Keyboard, View } from "react-native";

import { IconButton } from "@/components/primitives/IconButton";

import { PopupMenu, type MenuAnchor, type MenuItem } from "./PopupMenu";

interface MenuButtonProps {
  label: string;
  items: readonly MenuItem[];
  /** Uses the smaller, quieter icon of list rows. */
  isInRow?: boolean;
}

export function MenuButton({ label, items, isInRow = false }: MenuButtonProps): ReactElement {
  const buttonRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState<MenuAnchor | null>(null);

  function handleOpen(): void {
    Keyboard.dismiss();
    setAnchor(null);
    setIsOpen(true);
    buttonRef.current?.measure((_x, _y, width, height, pageX, pageY) =>
      setAnchor({ top: pageY, bottom: pageY + height, right: pageX + width }),
    );
  }

  return (
    <View ref={buttonRef} collapsable={false}>
      <IconButton
        icon="ellipsis-horizontal"
        label={label}
        color={isInRow ? "textTertiary" : "textPrimary"}
        iconSize={isInRow ? 20 : 22}
        onPress={handleOpen}
      />
      {isOpen && <PopupMenu anchor={anchor} items={items} onDismiss={() => setIsOpen(false)} />}
    </View>
  );
}
