import { expect } from "@playwright/test";

import { openApp, updateDevice } from "../support/app";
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

test("a map that was moved while hidden shows the move on return", async ({ page }) => {
  const trip = { startedAtMs: Date.parse("2027-09-11T07:29:00Z") };
  await openApp(page, { path: "/map", device: OFFLINE_DEVICE, storage: { trip: { trip } } });
  await page.getByRole("button", { name: "Back to your trip" }).click();
  await page.getByText("GPS signal lost").waitFor();

  // The first fix centres the Map tab, which the trip screen now covers.
  await updateDevice(page, { position: { lat: 51.7305, lon: -5.1955, accuracyM: 8 } });
  await page.getByText("No zone here").waitFor();
  await page.goBack();

  // On the whole coast, this position is in the left quarter of the screen.
  const userMarker = page.getByRole("button", { name: "Your position" });
  await expect
    .poll(async () => {
      const { x, width } = await userMarker.boundingBox();
      return x + width / 2;
    })
    .toBeCloseTo(page.viewportSize().width / 2, -2);
});
