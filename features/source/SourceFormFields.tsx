import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useController, useFormState, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { FieldError } from "@/components/primitives/TextField";
import { FormField } from "@/components/shared/FormField";
import { MAX_LENGTH } from "@/domain/limits";
import type { SourceFields } from "@/domain/source/types";
import { BookSelector } from "@/features/book/BookSelector";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import type { BookSelectorRoute } from "@/navigation/types";
import { spacing, typography } from "@/theme";

/** Small enough for the whole field to fit above the keyboard. */
const TEXT_FIELD_WINDOW_RATIO = 0.35;

interface SourceFormFieldsProps {
  control: Control<SourceFields>;
  routeName: BookSelectorRoute;
  /** The route parameter in which "New book…" returns its book. */
  newBookId: string | undefined;
  /** A page image is worth saving without text; a typed source is not. */
  hasImage: boolean;
  /** Changes when the app, not the user, replaces the text or the page label. */
  revision?: number;
}

export function SourceFormFields({
  control,
  routeName,
  newBookId,
  hasImage,
  revision,
}: SourceFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const window = useWindowDimensions();
  const lineHeight = typography.reading.lineHeight * window.fontScale;
  const textLineCount = Math.floor((window.height * TEXT_FIELD_WINDOW_RATIO) / lineHeight);
  const { field: bookField } = useController({ control, name: "bookId" });
  const { errors } = useFormState({ control, name: "pageLabel" });

  const selectNewBook = useEffectEvent((bookId: string) => {
    bookField.onChange(bookId);
    navigation.setParams({ newBookId: undefined });
  });
  useEffect(() => {
    if (newBookId) selectNewBook(newBookId);
  }, [newBookId]);

  return (
    <>
      <FormField
        key={revision}
        control={control}
        name="text"
        label={t("sources.form.text")}
        isLabelHidden
        placeholder={t("sources.form.textPlaceholder")}
        maxLength={MAX_LENGTH.sourceText}
        requiredMessage={hasImage ? undefined : t("sources.form.textRequired")}
        multilineHeight={spacing.md + textLineCount * lineHeight}
        textVariant="reading"
      />
      <View style={styles.row}>
        <View style={styles.book}>
          <BookSelector
            bookId={bookField.value}
            onSelect={bookField.onChange}
            onNewBook={() => navigation.navigate("BookSearch", { returnRoute: routeName })}
          />
        </View>
        <FormField
          key={revision}
          control={control}
          name="pageLabel"
          label={t("sources.form.pageLabel")}
          placeholder={t("common.optional")}
          maxLength={MAX_LENGTH.pageLabel}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          isErrorMessageHidden
          style={styles.pageLabel}
        />
      </View>
      {errors.pageLabel && (
        <View style={styles.pageLabelError}>
          <FieldError message={errors.pageLabel.message} />
        </View>
      )}
      <FormField
        control={control}
        name="comment"
        label={t("sources.form.comment")}
        placeholder={t("common.optional")}
        maxLength={MAX_LENGTH.comment}
        multilineHeight={84}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  book: { flex: 1 },
  pageLabel: { width: 108 },
  pageLabelError: { alignItems: "flex-end", marginTop: -spacing.sm },
});
