import { DEFAULT_TAGS, type DefaultTagNames } from "@/domain/tag/defaultTags";

/** Whether `orderedTags` are the default tags exactly as seeded, in any of the app's languages. */
export function areTagsUnmodified(
  orderedTags: readonly { name: string; color: string }[],
  namesInEachLanguage: readonly DefaultTagNames[],
): boolean {
  if (orderedTags.length !== DEFAULT_TAGS.length) return false;
  return namesInEachLanguage.some((names) =>
    DEFAULT_TAGS.every(({ defaultKey, color }, index) => {
      const tag = orderedTags[index];
      return tag?.name === names[defaultKey] && tag.color === color;
    }),
  );
}
