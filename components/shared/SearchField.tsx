import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { IconButton } from "@/components/primitives/IconButton";
import { useTextAttributesKey } from "@/components/primitives/useTextAttributesKey";
import { createStylesHook, radius, size, spacing, typography, useThemeColors } from "@/theme";

interface SearchFieldProps {
  label: string;
  /** The input is uncontrolled, for Japanese composition. Only an empty `query` changes it. */
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
  trailing?: ReactNode;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return <SearchInput key={useTextAttributesKey()} {...props} />;
}

function SearchInput({
  label,
  query,
  onChangeQuery,
  autoFocus,
  trailing,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);
  const [initialQuery] = useState(query);

  useEffect(() => {
    if (query === "") inputRef.current?.clear();
  }, [query]);

  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={20} color="textTertiary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        accessibilityLabel={label}
        defaultValue={initialQuery}
        placeholder={label}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoFocus={autoFocus}
        returnKeyType="search"
        onChangeText={onChangeQuery}
        style={styles.input}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="textTertiary"
          label={t("common.clearSearch")}
          onPress={() => onChangeQuery("")}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.md,
    borderRadius: radius.menu,
    backgroundColor: colors.controlBackground,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
}));
