import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import type { IconName } from "@/components/primitives/Icon";
import { spacing } from "@/theme";

import { IconTile } from "./IconTile";

interface StatusViewProps {
  /** An icon name, or an illustration. */
  graphic: IconName | ReactElement;
  title: string;
  message?: string;
  /** Buttons or details, below the message. */
  children?: ReactNode;
}

/** The centred layout of every empty, error, permission and result state. */
export function StatusView({ graphic, title, message, children }: StatusViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <View style={styles.graphic}>
        {typeof graphic === "string" ? <IconTile icon={graphic} size={72} /> : graphic}
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    gap: spacing.sm,
    width: "100%",
    maxWidth: 400,
    padding: spacing.xl,
    paddingBottom: spacing.xxxl,
  },
  graphic: { alignItems: "center", marginBottom: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
