import { expect } from "@playwright/test";

import { getNotifications, openApp, updateDevice } from "../support/app";
import { test } from "../support/test";

const VILLAGE = { lat: 51.7305, lon: -5.1955, accuracyM: 8 };
const SEAL_BEACH = { lat: 51.7305, lon: -5.2454, accuracyM: 8 };
const NEAR_SKOMER_SEALS = {
  lat: 51.7407,
  lon: -5.277,
  accuracyM: 6,
  speedMps: 1.75,
  courseDeg: 180,
};
const RUNNING_TRIP = { trip: { trip: { startedAtMs: Date.parse("2027-09-11T07:29:00Z") } } };

async function getTitles(page) {
  return (await getNotifications(page)).map(({ title }) => title);
}

/** Reloads the opened app beside the desktop panel, and returns the app's frame. */
async function showPanel(page) {
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.reload();
  return page.frameLocator("iframe");
}

test("acceptance check 3: entering a seal area notifies once, also across a restart", async ({
  page,
}) => {
  await openApp(page, { device: { position: VILLAGE } });
  const banner = page.getByRole("button", { name: /You’re in a seal area/ });

  await updateDevice(page, { position: SEAL_BEACH });
  await expect(banner).toBeVisible();
  await updateDevice(page, { position: VILLAGE });
  await expect(banner).toBeHidden();
  await page.reload();
  await updateDevice(page, { position: SEAL_BEACH });
  await expect(banner).toBeVisible();

  expect(await getTitles(page)).toEqual(["You’re in a seal area"]);
});

test("the Map's banner stays dismissed after a restart, until another problem arises", async ({
  page,
}) => {
  await openApp(page, { path: "/map", device: { locationPermission: "whileUsing" } });

  await page.getByRole("button", { name: "Dismiss this message" }).click();
  await page.reload();
  await expect(page.getByRole("button", { name: "Start a trip" })).toBeVisible();
  await expect(page.getByText("Background alerts are off")).toBeHidden();
  await updateDevice(page, { notificationPermission: "denied" });

  await expect(page.getByText("Notifications are off", { exact: true })).toBeVisible();
});

test("a trip started with “While using” warns of the zone ahead", async ({ page }) => {
  await openApp(page, { path: "/map", device: { locationPermission: "whileUsing" } });

  await page.getByRole("button", { name: "Start a trip" }).click();
  await expect(page.getByText("Continued GPS use drains your battery.")).toBeVisible();
  await page.getByRole("button", { name: "Start trip" }).click();
  await expect(page.getByText("No zone here")).toBeVisible();
  await updateDevice(page, { position: NEAR_SKOMER_SEALS });

  await expect(page.getByRole("button", { name: /^Seal area ahead\. \d+ m/ })).toBeVisible();
  await expect.poll(() => getTitles(page)).toContain("Seal area ahead");
});

test("a stored trip resumes from the Map and can be ended", async ({ page }) => {
  await openApp(page, { path: "/map", storage: RUNNING_TRIP });
  page.on("dialog", (dialog) => dialog.accept());

  await page.getByRole("button", { name: "Back to your trip" }).click();
  await page.getByRole("button", { name: "End trip" }).click();

  await expect(page.getByRole("button", { name: "Start a trip" })).toBeVisible();
});

test("a trip says that GPS is lost until a fix arrives", async ({ page }) => {
  await openApp(page, { path: "/trip", storage: RUNNING_TRIP, device: { position: null } });
  await expect(page.getByText("GPS signal lost")).toBeVisible();

  await updateDevice(page, { position: SEAL_BEACH });

  await expect(page.getByText("GPS signal lost")).toBeHidden();
});

test("the panel's paddle raises a warning that opens its zone", async ({ page }) => {
  await openApp(page, { path: "/trip", storage: RUNNING_TRIP });
  const app = await showPanel(page);

  await page.getByLabel("Playback speed").selectOption("120");
  await page.getByRole("button", { name: /Play a paddle/ }).click();
  await page
    .getByRole("log")
    .getByRole("button", { name: /Seal area ahead/ })
    .click({ timeout: 30_000 });

  await expect(app.getByRole("heading", { name: /Skomer/ }).first()).toBeVisible();
});

test("the panel's test notice is notified and shown on Home until it is withdrawn", async ({
  page,
}) => {
  await openApp(page);
  const notice = (await showPanel(page)).getByRole("heading", { name: /Test notice/ });

  await page.getByRole("button", { name: "Send a test notice" }).click();
  await expect(notice).toBeVisible();
  await expect(page.getByRole("log").getByRole("button")).toHaveText(/Test notice/);
  await page.getByRole("button", { name: "Withdraw the test notices" }).click();

  await expect(notice).toBeHidden();
});
