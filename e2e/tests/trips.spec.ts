import { expect } from "@playwright/test";

import { openApp } from "../support/app";
import { test } from "../support/test";

const TRIP_IN_SEAL_ZONE = {
  storage: { trip: { trip: { startedAtMs: Date.parse("2027-09-11T07:29:00Z") } } },
  device: { position: { lat: 51.7305, lon: -5.2454, accuracyM: 8 } },
};

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, expectedPath] of [
  ["Report", "/report/new"],
  ["Who to call", "/who-to-call"],
]) {
  test(`the trip screen opens ${name} without scrolling on a small phone`, async ({ page }) => {
    await openApp(page, { path: "/trip", ...TRIP_IN_SEAL_ZONE });
    const button = page.getByRole("button", { name, exact: true });
    await expect(button).toBeInViewport({ ratio: 1 });

    await button.click();

    await expect(page).toHaveURL(expectedPath);
  });
}

for (const path of ["/", "/reports"]) {
  test(`${path} leads back to the running trip`, async ({ page }) => {
    await openApp(page, { path, ...TRIP_IN_SEAL_ZONE });

    await page.getByRole("button", { name: "Back to your trip" }).click();

    await expect(page).toHaveURL("/trip");
  });
}

test("the trip's zone card names the zone", async ({ page }) => {
  await openApp(page, { path: "/trip", ...TRIP_IN_SEAL_ZONE });

  await expect(page.getByText("Marloes Deer Park seal beaches", { exact: true })).toBeVisible();
});
