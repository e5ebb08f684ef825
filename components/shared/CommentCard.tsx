import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Icon } from "@/components/primitives/Icon";

import { Card } from "./Card";

interface CommentCardProps {
  /** Names the field for screen readers. */
  label: string;
  text: string;
  isPlaceholder?: boolean;
  onEdit: () => void;
}

export function CommentCard({
  label,
  text,
  isPlaceholder = false,
  onEdit,
}: CommentCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      accessibilityLabel={isPlaceholder ? text : t("common.labelWithValue", { label, value: text })}
      onPress={onEdit}
    >
      <AppText
        color={isPlaceholder ? "textTertiary" : "textSecondary"}
        numberOfLines={8}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon name="create-outline" size={18} color="textTertiary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
