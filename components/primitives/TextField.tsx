import { useState, type ReactElement, type Ref } from "react";
import {
  TextInput as NativeTextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native";
import { TextInput } from "react-native-paper";

import { createStylesHook, radius, spacing, typography } from "@/theme";

import { AppText } from "./AppText";
import { LiveText } from "./LiveText";

export const FIELD_HEIGHT = 50;

export interface TextFieldProps extends Pick<
  TextInputProps,
  | "placeholder"
  | "editable"
  | "autoFocus"
  | "autoCapitalize"
  | "autoCorrect"
  | "keyboardType"
  | "returnKeyType"
> {
  ref?: Ref<NativeTextInput>;
  label: string;
  isLabelHidden?: boolean;
  /** Read once. To replace the text, give the field a new `key`. */
  initialText: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  errorMessage?: string;
  /** For a narrow field, whose parent shows `FieldError` across the full row. */
  isErrorMessageHidden?: boolean;
  /** Makes the field multiline, with this height and its own scrolling. */
  multilineHeight?: number;
  textVariant?: "body" | "reading";
  style?: StyleProp<ViewStyle>;
}

/** Paper always passes `value`, and a controlled input breaks Japanese composition on iOS. */
function renderUncontrolledInput(inputProps: TextInputProps): ReactElement {
  return <NativeTextInput {...inputProps} value={undefined} />;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <LiveText variant="metadata" color="error">
      {message}
    </LiveText>
  );
}

export function TextField({
  label,
  isLabelHidden = false,
  initialText,
  errorMessage,
  isErrorMessageHidden = false,
  multilineHeight,
  textVariant = "body",
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [defaultValue] = useState(initialText);
  const contentStyle = multilineHeight
    ? [typography[textVariant], styles.multiline, { height: multilineHeight }]
    : styles.singleLine;

  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        defaultValue={defaultValue}
        multiline={multilineHeight !== undefined}
        error={errorMessage !== undefined}
        maxFontSizeMultiplier={0}
        render={renderUncontrolledInput}
        style={styles.input}
        outlineStyle={styles.outline}
        contentStyle={contentStyle}
        dense
        {...inputProps}
      />
      {!isErrorMessageHidden && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: spacing.xs + spacing.xxs },
  input: { backgroundColor: colors.surface },
  outline: { borderRadius: radius.field },
  singleLine: { fontFamily: typography.body.fontFamily, height: "auto", minHeight: FIELD_HEIGHT },
  multiline: { paddingTop: spacing.md, paddingBottom: spacing.md },
}));
