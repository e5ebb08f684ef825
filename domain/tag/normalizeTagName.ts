/** The form in which tag names are unique. SQLite's NOCASE would fold only ASCII. */
export function normalizeTagName(name: string): string {
  return name.normalize("NFKC").trim().toLowerCase();
}
