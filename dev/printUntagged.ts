import type { Page } from "@playwright/test";

/** Chromium's own printing with its tagging off, which is how Android's web view prints. */
export async function printUntagged(page: Page, html: string): Promise<Uint8Array> {
  await page.setContent(html);
  return page.pdf({ format: "A4", tagged: false });
}
