import type { Page } from "@playwright/test";

/** Tells the app that it has returned to the foreground, which the preview derives from page visibility. */
export async function emitForeground(page: Page) {
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}
