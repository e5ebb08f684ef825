import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/primitives/AppText";
import { Button } from "@/components/primitives/Button";
import { SectionHeading } from "@/components/shared/SectionHeading";
import { AddSourceSheet } from "@/features/capture/AddSourceSheet";
import { NoMatchesView } from "@/features/phrase/NoMatchesView";
import { PhraseList } from "@/features/phrase/PhraseList";
import { SelectionHeader } from "@/features/phrase/SelectionHeader";
import { usePhraseSelection } from "@/features/phrase/usePhraseSelection";
import { TagFilterBar } from "@/features/tag/TagFilterBar";
import { spacing } from "@/theme";

import { BookDetailHeader } from "./BookDetailHeader";
import { BookOverview } from "./BookOverview";
import { BookPages } from "./BookPages";
import type { BookContents } from "./useBookContents";

export function BookDetail({ contents }: { contents: BookContents }): ReactElement {
  const { t } = useTranslation();
  const { book, pages, phraseCount, tags } = contents;
  const [isAddingPage, setIsAddingPage] = useState(false);
  const [requestedTagIds, setRequestedTagIds] = useState<readonly string[]>([]);
  const tagIds = requestedTagIds.filter((tagId) => tags.some((tag) => tag.id === tagId));
  const selection = usePhraseSelection({ bookId: book.id, tagIds });

  const header = (
    <>
      <BookOverview contents={contents} />
      <SectionHeading
        icon="documents-outline"
        title={t("books.detail.pages")}
        style={styles.inset}
      />
      {pages.length > 0 ? (
        <BookPages pages={pages} />
      ) : (
        <Button
          variant="secondary"
          isCompact
          icon="camera-outline"
          label={t("books.detail.addFirstPage")}
          onPress={() => setIsAddingPage(true)}
          style={styles.inset}
        />
      )}
      <SectionHeading
        icon="bookmark-outline"
        title={t("books.detail.phrases")}
        style={styles.inset}
      />
      {tags.length > 0 && (
        <TagFilterBar tags={tags} selectedTagIds={tagIds} onChange={setRequestedTagIds} />
      )}
    </>
  );
  const emptyView =
    phraseCount > 0 ? (
      <NoMatchesView onClear={() => setRequestedTagIds([])} />
    ) : (
      <AppText color="textTertiary" style={styles.inset}>
        {t("books.detail.noPhrases")}
      </AppText>
    );

  return (
    <>
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <BookDetailHeader contents={contents} onAddPage={() => setIsAddingPage(true)} />
      )}
      <PhraseList selection={selection} header={header} emptyView={emptyView} />
      <AddSourceSheet
        isVisible={isAddingPage}
        bookId={book.id}
        onClose={() => setIsAddingPage(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg },
});
