import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusView } from "@/components/shared/StatusView";
import { ShowPhrasesBar } from "@/features/phrase/ShowPhrasesBar";

interface ImportResultProps {
  phraseCount: number;
}

export function ImportResult({ phraseCount }: ImportResultProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <StatusView
        graphic="checkmark-circle-outline"
        title={t("import.result.title", { count: phraseCount })}
        message={t("import.result.message")}
      />
      <ShowPhrasesBar />
    </>
  );
}
