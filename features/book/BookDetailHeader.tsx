import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives/IconButton";
import { MenuButton } from "@/components/shared/MenuButton";
import type { MenuItem } from "@/components/shared/PopupMenu";
import { useLibraryMutation } from "@/features/library/useLibraryMutation";
import { BackHeader } from "@/features/shell/BackHeader";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { requestChoice } from "@/stores/dialogStore";

import { removeBook } from "./bookOperations";
import type { BookContents } from "./useBookContents";

function requestSourceHandling(
  t: TFunction,
  { pages, phraseCount }: BookContents,
): Promise<"unlink" | "delete" | null> {
  const title = t("books.delete.title");
  if (pages.length === 0 && phraseCount === 0) {
    return requestChoice({
      title,
      message: t("books.delete.emptyMessage"),
      choices: [{ value: "unlink", label: t("books.detail.delete"), variant: "destructive" }],
    });
  }
  return requestChoice({
    title,
    message: t("books.delete.message", {
      pages: t("common.pageCount", { count: pages.length }),
      phrases: t("common.phraseCount", { count: phraseCount }),
    }),
    choices: [
      { value: "unlink", label: t("books.delete.keepSources"), variant: "secondary" },
      { value: "delete", label: t("books.delete.deleteSources"), variant: "destructive" },
    ],
  });
}

interface BookDetailHeaderProps {
  contents: BookContents;
  onAddPage: () => void;
}

export function BookDetailHeader({ contents, onAddPage }: BookDetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const removeMutation = useLibraryMutation(removeBook);
  const bookId = contents.book.id;

  async function confirmRemoval(): Promise<void> {
    const sourceHandling = await requestSourceHandling(t, contents);
    if (sourceHandling) await removeMutation.run({ bookId, sourceHandling });
  }

  const menuItems: MenuItem[] = [
    {
      label: t("common.edit"),
      icon: "create-outline",
      onPress: () => navigation.navigate("BookForm", { bookId }),
    },
    {
      label: t("books.detail.export"),
      icon: "share-outline",
      onPress: () => navigation.navigate("Export", { bookId }),
    },
    {
      label: t("books.detail.delete"),
      icon: "trash-outline",
      onPress: confirmRemoval,
      isDestructive: true,
    },
  ];

  return (
    <BackHeader>
      <IconButton icon="camera-outline" label={t("books.detail.addPage")} onPress={onAddPage} />
      <MenuButton label={t("common.moreActions")} items={menuItems} />
    </BackHeader>
  );
}
