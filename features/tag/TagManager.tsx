import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AddButton } from "@/components/shared/AddButton";
import { StatusView } from "@/components/shared/StatusView";
import { listTagsWithCounts } from "@/database/queries/tags";
import type { Tag } from "@/database/types";
import { QueryView } from "@/features/library/QueryView";
import { useLibraryQuery } from "@/features/library/useLibraryQuery";
import { FormSheet } from "@/features/shell/FormSheet";

import { RestoreDefaultsButton } from "./RestoreDefaultsButton";
import { TagForm } from "./TagForm";
import { TagList } from "./TagList";

export function TagManager(): ReactElement {
  const { t } = useTranslation();
  const tagsQuery = useLibraryQuery(["tagsWithCounts"], listTagsWithCounts);
  const [openForm, setOpenForm] = useState<{ tag?: Tag } | null>(null);

  return (
    <>
      <QueryView query={tagsQuery}>
        {(tags) =>
          tags.length > 0 ? (
            <TagList storedTags={tags} onEdit={(tag) => setOpenForm({ tag })} />
          ) : (
            <StatusView
              graphic="pricetags-outline"
              title={t("tags.list.emptyTitle")}
              message={t("tags.list.emptyMessage")}
            >
              <RestoreDefaultsButton />
            </StatusView>
          )
        }
      </QueryView>
      <AddButton label={t("tags.newTag")} onPress={() => setOpenForm({})} />
      <FormSheet isVisible={openForm !== null} onDismiss={() => setOpenForm(null)}>
        <TagForm tag={openForm?.tag} onSaved={() => setOpenForm(null)} />
      </FormSheet>
    </>
  );
}
