import type { BrowserContext } from "@playwright/test";

/** A JPEG of `paragraphs` as a slightly tilted book page, larger than the app stores. */
export async function renderPagePhoto(context: BrowserContext, paragraphs: string[]) {
  const page = await context.newPage();
  await page.setViewportSize({ width: 900, height: 1200 });
  await page.setContent(`
    <body style="margin: 0; background: #e9e1cf; color: #26221c; font: 30px/1.5 serif">
      <main style="padding: 240px 90px 0; text-align: justify; rotate: 0.8deg">
        ${paragraphs.map((text) => `<p style="margin: 0; text-indent: 1.5em">${text}</p>`).join("")}
      </main>
    </body>`);
  const buffer = await page.screenshot({ type: "jpeg" });
  await page.close();
  return { name: "page.jpg", mimeType: "image/jpeg", buffer };
}
