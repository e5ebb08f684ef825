import { eq } from "drizzle-orm";

import { linkTags } from "@/database/queries/phraseTags";
import { appendTags, listTags } from "@/database/queries/tags";
import { phraseTags } from "@/database/schema";
import { matchTags } from "@/domain/backup/matchTags";
import { splitIntoBatches } from "@/domain/splitIntoBatches";

import { ID_BATCH_SIZE, type BatchListener, type HandlePair } from "./transfer";

/**
 * Adds the backup's tags that have no local match, then its links. No tag or link is removed.
 * A phrase in `keptPhraseIds` was edited after the backup, so a tag that the user could have taken
 * off it stays off.
 */
export async function mergeTags(
  { local, backup }: HandlePair,
  keptPhraseIds: ReadonlySet<string>,
  onBatch: BatchListener,
): Promise<void> {
  const backupTags = await listTags(backup);
  const localTagIds = matchTags(backupTags, await listTags(local));
  const addedTags = backupTags.filter((tag) => !localTagIds.has(tag.id));
  await appendTags(local, addedTags);

  for (const tag of backupTags) {
    const localTagId = localTagIds.get(tag.id);
    const links = await backup
      .select({ phraseId: phraseTags.phraseId })
      .from(phraseTags)
      .where(eq(phraseTags.tagId, tag.id));

    for (const batch of splitIntoBatches(links, ID_BATCH_SIZE)) {
      const phraseIds = batch
        .map((link) => link.phraseId)
        .filter((phraseId) => localTagId === undefined || !keptPhraseIds.has(phraseId));
      await linkTags(local, phraseIds, [localTagId ?? tag.id]);
      await onBatch(batch.length);
    }
  }
}
