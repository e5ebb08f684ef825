import { TAG_COLORS } from "@/domain/tag/tagColors";
import { removeTag, reorderTags, restoreDefaultTags, saveTag } from "@/features/tag/tagOperations";
import { en } from "@/i18n/en";

import type { OperationFactory } from "./types";

/** The mocked time differs for each operation, so the name is unique. */
function createTagFields() {
  return { name: `Tag ${Date.now()}`, color: TAG_COLORS.olive };
}

export const TAG_OPERATIONS: Record<string, OperationFactory> = {
  "add a tag": () => ({ run: (library) => saveTag(library, createTagFields()) }),

  "edit a tag": ({ tag }) =>
    tag && { run: (library) => saveTag(library, { ...createTagFields(), id: tag.id }) },

  "reorder the tags": ({ tables }) => ({
    run: (library) => reorderTags(library, tables.tags.map(({ id }) => id).reverse()),
  }),

  "delete a tag": ({ tag }) => tag && { run: (library) => removeTag(library, tag.id) },

  "restore the default tags": () => ({
    run: (library) => restoreDefaultTags(library, en.tags.defaultNames),
  }),
};
