import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook, radius } from "@/theme";

/** An outlined surface around `ListRow`s. The last row omits its divider. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  group: {
    overflow: "hidden",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
