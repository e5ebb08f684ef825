// Includes the extensions that note apps enable: tables, strikethrough, #tags, $math$,
// ==marks== and %%comments%%.
const INLINE_SYNTAX = /[\\`*_[\]<>|~#$]|&(?=#?\w+;)|=(?==)|%(?=%)/g;
const BLOCK_MARKER = /^([-+=]|:(?=-))/;
const ORDERED_LIST_MARKER = /^(\d+)([.)])(?=\s|$)/;
const INDENTATION = /^[ \t]+/;
const NO_BREAK_SPACE = "\u00A0";
const HARD_LINE_BREAK = "  ";

/** Escapes `text` for a heading or another context that must stay on one line. */
export function escapeMarkdownLine(text: string): string {
  return text
    .replaceAll("\n", " ")
    .replace(INLINE_SYNTAX, "\\$&")
    .replace(BLOCK_MARKER, "\\$&")
    .replace(ORDERED_LIST_MARKER, "$1\\$2")
    .replace(INDENTATION, (indentation) => NO_BREAK_SPACE.repeat(indentation.length));
}

/** Escapes `text` so that it renders as written, with its line breaks and indentation. */
export function escapeMarkdown(text: string): string {
  const lines = text.split("\n").map((line) => escapeMarkdownLine(line.trimEnd()));
  return lines
    .map((line, index) => (line && lines[index + 1] ? line + HARD_LINE_BREAK : line))
    .join("\n");
}
