import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/shared/Screen";
import { QueryView } from "@/features/library/QueryView";
import { usePhraseWithSource } from "@/features/phrase/usePhraseWithSource";
import { QuoteImageEditor } from "@/features/share/QuoteImageEditor";
import { CloseHeader } from "@/features/shell/CloseHeader";
import type { ScreenProps } from "@/navigation/types";

export function QuoteImageScreen({ route }: ScreenProps<"QuoteImage">): ReactElement {
  const { t } = useTranslation();
  const query = usePhraseWithSource(route.params.phraseId);
  return (
    <Screen>
      <CloseHeader title={t("phrases.image.title")} />
      <QueryView query={query}>{({ phrase }) => <QuoteImageEditor phrase={phrase} />}</QueryView>
    </Screen>
  );
}
