const JAPANESE = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

/** Joins the printed lines of one paragraph. */
export function joinWrappedLines(lines: readonly string[]): string {
  return lines.reduce((text, line) => {
    if (/\p{L}-$/u.test(text.slice(-2))) return text.slice(0, -1) + line;
    return text === "" || JAPANESE.test(text.slice(-1) + line[0]) ? text + line : `${text} ${line}`;
  }, "");
}
