import { normalizeTagName } from "@/domain/tag/normalizeTagName";

interface TagIdentity {
  id: string;
  name: string;
  defaultKey: string | null;
}

/** Maps the id of each backup tag that has a local match, by id, default key, then name. */
export function matchTags(
  backupTags: readonly TagIdentity[],
  localTags: readonly TagIdentity[],
): Map<string, string> {
  const tagsById = new Map(localTags.map((tag) => [tag.id, tag]));
  const tagsByKey = new Map(localTags.map((tag) => [tag.defaultKey, tag]));
  const tagsByName = new Map(localTags.map((tag) => [normalizeTagName(tag.name), tag]));
  tagsByKey.delete(null);

  const localIdsByBackupId = new Map<string, string>();
  for (const { id, defaultKey, name } of backupTags) {
    const localTag =
      tagsById.get(id) ?? tagsByKey.get(defaultKey) ?? tagsByName.get(normalizeTagName(name));
    if (localTag) localIdsByBackupId.set(id, localTag.id);
  }
  return localIdsByBackupId;
}
