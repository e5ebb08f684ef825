const COVER_WIDTH = 360;
const COVER_HEIGHT = 540;
const TITLE_LINE_HEIGHT = 48;
/** Whole words up to 13 Latin characters, or 6 characters of a title without spaces. */
const TITLE_LINE_PATTERN = /[!-~][ -~]{0,12}(?= |$)|\S{1,6}/g;

/** Returns an SVG data URI, which needs no DOM. `title` and `author` must not contain markup. */
export function drawCover(title: string, author: string, color: string): string {
  const titleLines = title.match(TITLE_LINE_PATTERN) ?? [];
  const firstBaseline = 204 - ((titleLines.length - 1) * TITLE_LINE_HEIGHT) / 2;
  const titleElements = titleLines.map(
    (line, index) =>
      `<text x="180" y="${firstBaseline + index * TITLE_LINE_HEIGHT}">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${COVER_WIDTH}" height="${COVER_HEIGHT}">
    <rect width="100%" height="100%" fill="${color}"/>
    <g fill="#FFFFFF" opacity="0.1">
      <circle cx="180" cy="600" r="250"/><circle cx="180" cy="600" r="190"/>
    </g>
    <rect x="28" y="60" width="304" height="260" fill="#F8F2E4"/>
    <rect x="36" y="68" width="288" height="244" fill="none" stroke="${color}" stroke-width="2"/>
    <g font-family="Georgia, serif" text-anchor="middle">
      <g font-size="36" fill="#26211B">${titleElements.join("")}</g>
      <text x="180" y="490" font-size="24" fill="#FFFFFF">${author}</text>
    </g>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
