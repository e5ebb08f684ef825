import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives/Button";
import { AddButton } from "@/components/shared/AddButton";
import { PageIllustration } from "@/components/shared/PageIllustration";
import { StatusView } from "@/components/shared/StatusView";
import { countPhrases } from "@/database/queries/phrases";
import { QueryView } from "@/features/library/QueryView";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";
import { useRootNavigation } from "@/features/shell/useRootNavigation";

import { PhraseBrowser } from "./PhraseBrowser";
import { PhrasesHeader } from "./PhrasesHeader";
import { SelectionHeader } from "./SelectionHeader";
import { usePhraseFilter } from "./usePhraseFilter";
import { usePhraseSelection } from "./usePhraseSelection";

/** The Phrases tab. Search and filters appear with the first phrase. */
export function PhraseLibrary({ onAddPage }: { onAddPage: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const countQuery = useLibraryQuery(["phraseCount"], countPhrases);
  const selection = usePhraseSelection(usePhraseFilter());

  return (
    <>
      {selection.isActive ? <SelectionHeader selection={selection} /> : <PhrasesHeader />}
      <QueryView query={countQuery}>
        {(phraseCount) =>
          phraseCount > 0 ? (
            <PhraseBrowser selection={selection} />
          ) : (
            <StatusView graphic={<PageIllustration />} title={t("phrases.list.empty")}>
              <Button
                variant="link"
                label={t("phrases.list.import")}
                onPress={() => navigation.navigate("Import")}
              />
            </StatusView>
          )
        }
      </QueryView>
      {!selection.isActive && <AddButton label={t("capture.addPage")} onPress={onAddPage} />}
    </>
  );
}
