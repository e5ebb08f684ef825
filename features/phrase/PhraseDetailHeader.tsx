import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives/IconButton";
import { MenuButton } from "@/components/shared/MenuButton";
import type { MenuItem } from "@/components/shared/PopupMenu";
import type { PhraseItem } from "@/database/queries/phraseItems";
import { useSharingActions } from "@/features/share/useSharingActions";
import { BackHeader } from "@/features/shell/BackHeader";

import { usePhraseRemoval } from "./usePhraseRemoval";

interface PhraseDetailHeaderProps {
  phrase: PhraseItem;
  onEditText: () => void;
}

export function PhraseDetailHeader({ phrase, onEditText }: PhraseDetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const getSharingActions = useSharingActions();
  const confirmRemoval = usePhraseRemoval();
  const { copy, share, quoteImage } = getSharingActions(phrase);

  const menuItems: MenuItem[] = [
    { label: t("phrases.actions.editText"), icon: "create-outline", onPress: onEditText },
    quoteImage,
    {
      label: t("common.delete"),
      icon: "trash-outline",
      onPress: () => confirmRemoval([phrase.id]),
      isDestructive: true,
    },
  ];

  return (
    <BackHeader>
      <IconButton {...copy} iconSize={22} />
      <IconButton {...share} iconSize={22} />
      <MenuButton label={t("common.moreActions")} items={menuItems} />
    </BackHeader>
  );
}
