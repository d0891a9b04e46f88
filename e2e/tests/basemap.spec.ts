import { expect } from "@playwright/test";

import { openApp } from "../support/app";
import { test } from "../support/test";

const OFFLINE_DEVICE = { isOnline: false, position: null };

/** Returns the colour of each drawn tile's first pixel, as `#RRGGBB`. */
function getTileColors(page) {
  return page.locator("canvas.leaflet-tile-loaded").evaluateAll((canvases) =>
    canvases.map((canvas) => {
      const channels = [...canvas.getContext("2d").getImageData(0, 0, 1, 1).data.slice(0, 3)];
      return `#${channels.map((value) => value.toString(16).padStart(2, "0")).join("")}`.toUpperCase();
    }),
  );
}

test("the basemap draws land and sea offline on a fresh install", async ({ page }) => {
  await openApp(page, { path: "/map", device: OFFLINE_DEVICE });

  await expect
    .poll(() => getTileColors(page))
    .toEqual(expect.arrayContaining(["#F4EEDD", "#BFDDE2"]));
});

test("the basemap follows a change to the dark theme", async ({ page }) => {
  await openApp(page, { path: "/map", device: OFFLINE_DEVICE });

  await page.emulateMedia({ colorScheme: "dark" });

  await expect
    .poll(() => getTileColors(page))
    .toEqual(expect.arrayContaining(["#27352F", "#0A1D24"]));
});
