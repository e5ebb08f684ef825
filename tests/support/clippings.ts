interface ClippingFields {
  text?: string;
  titleLine?: string;
  kind?: "Highlight" | "Note" | "Bookmark";
  position?: string;
  date?: string;
}

/** The text of a `My Clippings.txt` from an English Kindle. */
export function formatClippings(clippings: readonly ClippingFields[]): string {
  return clippings.map(formatClipping).join("");
}

function formatClipping({
  text = "",
  titleLine = "Salt Roads (Okafor, Mira)",
  kind = "Highlight",
  position = "page 7",
  date = "Tuesday, March 5, 2024 9:07:08 PM",
}: ClippingFields): string {
  const metadataLine = `- Your ${kind} on ${position} | Added on ${date}`;
  return [`\uFEFF${titleLine}`, metadataLine, "", text, "==========", ""].join("\r\n");
}
