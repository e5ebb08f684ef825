import { joinWrappedLines } from "./joinWrappedLines";

/** Appends `nextText`, continuing the last sentence of `firstText` if it is unfinished. */
export function joinPageTexts(firstText: string, nextText: string): string {
  const texts = [firstText.trimEnd(), nextText.trimStart()].filter(Boolean);
  return /[.!?。！？」”]$/.test(firstText.trimEnd()) ? texts.join("\n") : joinWrappedLines(texts);
}
