import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { AppText, type AppTextProps } from "./AppText";

/** Text that a screen reader speaks when it appears or changes. iOS has no live regions. */
export function LiveText({
  children,
  ...textProps
}: AppTextProps & { children: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return <AppText {...textProps}>{children}</AppText>;
}
