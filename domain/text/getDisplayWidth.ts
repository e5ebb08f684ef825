const FULL_WIDTH_CHARACTER = /[\u3000-\u9fff\uff01-\uff60]/g;

/** The approximate width of `text` in Latin characters. A Japanese character counts as two. */
export function getDisplayWidth(text: string): number {
  return text.length + (text.match(FULL_WIDTH_CHARACTER)?.length ?? 0);
}
