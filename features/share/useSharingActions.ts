import { useTranslation } from "react-i18next";

import type { MenuItem } from "@/components/shared/PopupMenu";
import type { PhraseItem } from "@/database/queries/phraseItems";
import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { useServices } from "@/provider/ServicesContext";

import { formatCitation } from "./formatCitation";
import { reportSharingResult } from "./reportSharingResult";

type SharingActions = Record<"copy" | "share" | "quoteImage", MenuItem>;

export function useSharingActions(): (phrase: PhraseItem) => SharingActions {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { clipboard, shareSheet } = useServices();

  async function copyCitation(phrase: PhraseItem): Promise<string> {
    await clipboard.writeText(formatCitation(t, phrase));
    return t("phrases.share.copied");
  }

  return (phrase) => ({
    copy: {
      label: t("phrases.share.copy"),
      icon: "copy-outline",
      onPress: () => reportSharingResult(t, () => copyCitation(phrase)),
    },
    share: {
      label: t("phrases.share.share"),
      icon: "share-outline",
      onPress: () => reportSharingResult(t, () => shareSheet.shareText(formatCitation(t, phrase))),
    },
    quoteImage: {
      label: t("phrases.image.title"),
      icon: "image-outline",
      onPress: () => navigation.navigate("QuoteImage", { phraseId: phrase.id }),
    },
  });
}
