import { format } from "date-fns/format";

import { listPhraseItems, type PhraseItem } from "@/database/queries/phraseItems";
import { updatePhrases } from "@/database/queries/phrases";
import { listLeastRecentlyReviewedIds } from "@/database/queries/review";
import { getSettings, updateSettings } from "@/database/queries/settings";
import type { Library } from "@/features/library/types";

const DAILY_PHRASE_COUNT = 5;

/**
 * The phrases for the local date of `now`. They are stored, because reviewing one changes which
 * are least recently reviewed. A set that is short, as after a deletion, is filled up.
 */
export function loadDailyPhrases({ database }: Library, now: number): Promise<PhraseItem[]> {
  const reviewDate = format(now, "yyyy-MM-dd");
  return database.runTransaction(async (handle) => {
    const settings = await getSettings(handle);
    const storedIds = settings.reviewDate === reviewDate ? settings.reviewPhraseIds : [];
    const storedPhrases = await listPhraseItems(handle, storedIds);
    const missingCount = DAILY_PHRASE_COUNT - storedPhrases.length;
    if (missingCount === 0) return storedPhrases;

    const addedIds = await listLeastRecentlyReviewedIds(handle, missingCount, storedIds);
    const phrases = [...storedPhrases, ...(await listPhraseItems(handle, addedIds))];
    await updateSettings(handle, { reviewDate, reviewPhraseIds: phrases.map(({ id }) => id) });
    return phrases;
  });
}

/** Leaves `updatedAt` alone, because a review is not an edit that should win a restore. */
export function markPhraseReviewed(
  { database }: Library,
  { phraseId, now }: { phraseId: string; now: number },
): Promise<void> {
  return database.runTransaction((handle) =>
    updatePhrases(handle, [phraseId], { lastReviewedAt: now }),
  );
}
