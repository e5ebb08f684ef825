import type { TFunction } from "i18next";

import { getDraft } from "@/database/queries/drafts";
import { isBlankDraft } from "@/domain/source/isBlankDraft";
import type { Library } from "@/features/library/types";
import { requestChoice } from "@/stores/dialogStore";

import { discardDraft } from "./draftOperations";

/** Offers Resume or Discard for a stored draft. "none" means that no draft remains. */
export async function resolveStoredDraft(
  library: Library,
  t: TFunction,
): Promise<"none" | "resume" | "postponed"> {
  const draft = await library.database.runQuery(getDraft);
  if (!draft) return "none";

  if (!isBlankDraft(draft)) {
    const choice = await requestChoice({
      title: t("capture.storedDraft.title"),
      message: t("capture.storedDraft.message"),
      choices: [
        { value: "resume", label: t("capture.storedDraft.resume"), variant: "primary" },
        { value: "discard", label: t("common.discard"), variant: "destructive" },
      ],
      dismissLabel: t("common.notNow"),
    });
    if (choice !== "discard") return choice ?? "postponed";
  }
  await discardDraft(library, draft);
  return "none";
}
