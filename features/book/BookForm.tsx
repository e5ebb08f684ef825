import { useEffect, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { FormField } from "@/components/shared/FormField";
import { FormLayout } from "@/components/shared/FormLayout";
import { MAX_LENGTH } from "@/domain/limits";
import type { Library } from "@/features/library/types";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { confirmDiscardEdits } from "@/features/shell/confirmDiscardEdits";
import { useLeaveConfirmation } from "@/features/shell/useLeaveConfirmation";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import type { RootStackParamList } from "@/navigation/types";
import { useServices } from "@/provider/ServicesContext";
import { requestChoice } from "@/stores/dialogStore";

import { findMatchingBook, saveBook, type BookFields } from "./bookOperations";
import { CoverField } from "./CoverField";
import { useOpenChosenBook } from "./useOpenChosenBook";

interface BookFormProps {
  initialFields: BookFields;
  params: RootStackParamList["BookForm"];
}

export function BookForm({ initialFields, params }: BookFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { haptics } = useServices();
  const { bookId, hit, returnRoute, coverPhotoUri } = params;
  const openChosenBook = useOpenChosenBook(returnRoute);
  const { control, handleSubmit, setValue, formState } = useForm({ defaultValues: initialFields });
  const [title, cover] = useWatch({ control, name: ["title", "cover"] });

  useEffect(() => {
    if (coverPhotoUri)
      setValue("cover", { kind: "photo", uri: coverPhotoUri }, { shouldDirty: true });
  }, [coverPhotoUri, setValue]);

  /** Returns the id of the book to continue with, or null to stay in the form. */
  async function saveUnlessDuplicate(library: Library, fields: BookFields): Promise<string | null> {
    const duplicate = bookId ? null : await findMatchingBook(library, fields);
    if (duplicate) {
      const choice = await requestChoice({
        title: t("books.duplicate.title"),
        message: t("books.duplicate.message"),
        choices: [
          { value: "existing", label: t("books.duplicate.useExisting"), variant: "primary" },
          { value: "new", label: t("books.duplicate.addEdition"), variant: "secondary" },
        ],
      });
      if (choice === null) return null;
      if (choice === "existing") return duplicate.id;
    }
    return saveBook(library, { ...fields, bookId, externalId: hit?.externalId });
  }

  const saveMutation = useLibraryMutation(saveUnlessDuplicate, {
    onSuccess: (savedBookId) => {
      if (savedBookId === null) return;
      haptics.playFeedback("success");
      allowLeave();
      if (bookId) navigation.goBack();
      else openChosenBook(savedBookId);
    },
  });
  // A save cannot be discarded, so the user stays until a slow cover download has ended.
  const { allowLeave } = useLeaveConfirmation(
    formState.isDirty || saveMutation.isRunning,
    async () => !saveMutation.isRunning && confirmDiscardEdits(t),
  );

  return (
    <FormLayout
      submitButton={
        <Button
          label={t("books.form.save")}
          isLoading={saveMutation.isRunning}
          onPress={handleSubmit(saveMutation.run)}
        />
      }
    >
      <CoverField
        title={title}
        cover={cover}
        onChange={(choice) => setValue("cover", choice, { shouldDirty: true })}
      />
      <FormField
        control={control}
        name="title"
        label={t("books.form.title")}
        maxLength={MAX_LENGTH.bookTitle}
        requiredMessage={t("books.form.titleRequired")}
        autoCapitalize="words"
        editable={!saveMutation.isRunning}
      />
      {(["author", "publisher"] as const).map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`books.form.${name}`)}
          placeholder={t("common.optional")}
          maxLength={MAX_LENGTH[name]}
          autoCapitalize="words"
          editable={!saveMutation.isRunning}
        />
      ))}
    </FormLayout>
  );
}
