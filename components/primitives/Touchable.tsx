import type { ReactElement, ReactNode } from "react";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

interface TouchableProps extends Omit<
  PressableProps,
  "children" | "style" | "disabled" | `on${string}Press${string}`
> {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button role with the platform's press feedback. */
export function Touchable({ onPress, children, ...props }: TouchableProps): ReactElement {
  return (
    <TouchableRipple role="button" borderless onPress={() => onPress()} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
