import { TAG_COLORS } from "./tagColors";

export const DEFAULT_TAGS = [
  { defaultKey: "scenery", color: TAG_COLORS.green },
  { defaultKey: "psychology", color: TAG_COLORS.rose },
  { defaultKey: "thought", color: TAG_COLORS.violet },
  { defaultKey: "life", color: TAG_COLORS.amber },
  { defaultKey: "tech", color: TAG_COLORS.blue },
  { defaultKey: "business", color: TAG_COLORS.slate },
  { defaultKey: "society", color: TAG_COLORS.teal },
  { defaultKey: "politics", color: TAG_COLORS.rust },
] as const;

/** Each default tag's name in the app's language. */
export type DefaultTagNames = Record<(typeof DEFAULT_TAGS)[number]["defaultKey"], string>;
