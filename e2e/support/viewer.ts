import type { Page } from "@playwright/test";

/** Waits until the selected panorama is on screen. */
export async function waitForPanorama(page: Page, t) {
  await page.getByRole("button", { name: t("safari.viewer.turns.left") }).waitFor();
  await page
    .getByRole("progressbar", { name: t("safari.viewer.loading") })
    .waitFor({ state: "detached" });
  await page.frameLocator("iframe").locator(".pnlm-fade-img").last().waitFor({ state: "detached" });
}

/** Removes WebGL from each frame that loads afterwards. */
export function disableWebGl(page: Page) {
  return page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}
