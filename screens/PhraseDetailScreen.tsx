import type { ReactElement } from "react";

import { PhraseDetail } from "@/features/phrase/PhraseDetail";
import { usePhraseWithSource } from "@/features/phrase/usePhraseWithSource";
import { DetailScreen } from "@/features/shell/DetailScreen";
import type { ScreenProps } from "@/navigation/types";

export function PhraseDetailScreen({ route }: ScreenProps<"PhraseDetail">): ReactElement {
  const query = usePhraseWithSource(route.params.phraseId);
  return (
    <DetailScreen query={query}>
      {({ phrase, source }) => <PhraseDetail phrase={phrase} source={source} />}
    </DetailScreen>
  );
}
