import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Button } from "@/components/primitives/Button";
import { BottomBar } from "@/components/shared/BottomBar";
import { CommentCard } from "@/components/shared/CommentCard";
import { MenuButton } from "@/components/shared/MenuButton";
import type { MenuItem } from "@/components/shared/PopupMenu";
import { SourceText } from "@/components/shared/SourceText";
import { BookCard } from "@/features/book/BookCard";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { BackHeader } from "@/features/shell/BackHeader";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { formatDate, formatPageLabel } from "@/i18n/formatters";
import { requestConfirmation } from "@/stores/dialogStore";

import { PageImageStrip } from "./PageImageStrip";
import { removeSource } from "./sourceOperations";
import { SourcePhraseList } from "./SourcePhraseList";
import type { SourceContents } from "./useSourceContents";

interface SourceDetailProps {
  contents: SourceContents;
  notice: ReactNode;
}

export function SourceDetail({ contents, notice }: SourceDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const removeMutation = useLibraryMutation(removeSource);
  const { source, book, phrases, anchoredPhrases } = contents;
  const sourceId = source.id;

  function openEditor(): void {
    navigation.navigate("EditSource", { sourceId, returnRoute: "SourceDetail" });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("sources.delete.title"),
      message:
        phrases.length === 0
          ? t("sources.delete.noPhrasesMessage")
          : t("sources.delete.message", { count: phrases.length }),
      confirmLabel: t("common.delete"),
    });
    if (isConfirmed) await removeMutation.run(sourceId);
  }

  const menuItems: MenuItem[] = [
    { label: t("sources.detail.editDetails"), icon: "create-outline", onPress: openEditor },
    {
      label: t("sources.detail.delete"),
      icon: "trash-outline",
      onPress: confirmRemoval,
      isDestructive: true,
    },
  ];

  return (
    <>
      <BackHeader>
        <MenuButton label={t("common.moreActions")} items={menuItems} />
      </BackHeader>
      <SourcePhraseList phrases={phrases}>
        {notice}
        <PageImageStrip imagePaths={source.imagePaths}>
          <AppText role="heading" variant="largeBookTitle">
            {formatPageLabel(t, source.pageLabel) ?? t("sources.unnumbered")}
          </AppText>
          <AppText variant="metadata" color="textTertiary">
            {t("phrases.detail.saved", { date: formatDate(t, source.createdAt, "long") })}
          </AppText>
        </PageImageStrip>
        {book && <BookCard book={book} pageLabel={null} />}
        <CommentCard
          label={t("sources.form.comment")}
          text={source.comment ?? t("sources.detail.addComment")}
          isPlaceholder={source.comment === null}
          onEdit={openEditor}
        />
        {source.text === "" ? (
          <AppText color="textTertiary">{t("sources.noText.title")}</AppText>
        ) : (
          <SourceText text={source.text} ranges={anchoredPhrases} />
        )}
      </SourcePhraseList>
      <BottomBar isRow>
        <Button
          variant="secondary"
          isCompact
          icon="create-outline"
          label={t("sources.editText")}
          onPress={openEditor}
          style={styles.action}
        />
        <Button
          isCompact
          icon="bookmark-outline"
          label={t("sources.select.title")}
          onPress={() => navigation.navigate("SelectPhrases", { sourceId })}
          style={styles.action}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
