import { readFileSync } from "node:fs";

import { updateDevice } from "./app";

/** Reconnects an offline app to a mock server whose guide has no sites and no tides. */
export async function syncWithoutSitesOrTides(page) {
  const snapshot = JSON.parse(readFileSync("mobile/assets/content/snapshot.json", "utf8"));
  const content = {
    ...snapshot,
    sites: [],
    tidePorts: [],
    tideEvents: [],
    deleted: [],
    updatedAt: "2027-09-01T00:00:00.000Z",
  };
  const apiBaseUrl = await page.evaluate(() => window.simulatedDevice.apiBaseUrl);
  await page.route(`${apiBaseUrl}/**`, (route) => route.abort());
  await page.route(`${apiBaseUrl}/content*`, (route) => route.fulfill({ json: content }));
  await updateDevice(page, { serverMode: "real", isOnline: true });
}
