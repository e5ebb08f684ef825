/**
 * Returns text that SQLite stores unchanged, so that offsets into it stay valid:
 * iOS truncates a bound string at NUL, and UTF-8 cannot encode a lone surrogate.
 * Line endings become LF because text inputs disagree on the length of CRLF.
 */
export function sanitizeText(text: string): string {
  return text.replaceAll("\0", "").replace(/\r\n?/g, "\n").toWellFormed();
}

/** Sanitizes and trims an optional field. A blank value is stored as null. */
export function sanitizeOptionalText(text: string): string | null {
  return sanitizeText(text).trim() || null;
}
