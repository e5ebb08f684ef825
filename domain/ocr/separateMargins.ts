import { findHorizontalMargins } from "./findHorizontalMargins";
import { findVerticalMargins } from "./findVerticalMargins";
import type { Margins, PageLayout } from "./types";

/** A photo with no more lines than this is a close-up, which shows no margins. */
const MAX_CLOSE_UP_LINE_COUNT = 3;

/** Separates running heads, page numbers and a screenshot's status lines from the body. */
export function separateMargins(layout: PageLayout): Margins & { body: PageLayout } {
  if (layout.lines.length <= MAX_CLOSE_UP_LINE_COUNT) {
    return { header: [], footer: [], body: layout };
  }
  const findMargins = layout.isVertical ? findVerticalMargins : findHorizontalMargins;
  const { header, footer } = findMargins(layout);
  const lines = layout.lines.filter((line) => !header.includes(line) && !footer.includes(line));
  return { header, footer, body: { ...layout, lines } };
}
