import { defineScreen } from "../support/defineScreen";

const OFF_SKOMER = { lat: 51.7397, lon: -5.2678, accuracyM: 6, speedMps: 1.75, courseDeg: 230 };
const OPEN_SEA = { lat: 51.7565, lon: -5.27, accuracyM: 6, speedMps: 6.2, courseDeg: 10 };
const storage = { trip: { trip: { startedAtMs: Date.parse("2027-09-11T07:29:00Z") } } };

defineScreen("trip-zone-ahead", { path: "/trip", storage, device: { position: OFF_SKOMER } });

defineScreen("trip-in-zone", {
  path: "/trip",
  storage,
  device: { position: { lat: 51.7305, lon: -5.2454, accuracyM: 8 } },
});

defineScreen("trip-no-zone", { path: "/trip", storage, device: { position: OPEN_SEA } });

defineScreen("trip-gps-lost", {
  path: "/trip",
  storage: {
    ...storage,
    visits: { recentFixes: [{ ...OFF_SKOMER, timestampMs: Date.parse("2027-09-11T08:38:00Z") }] },
  },
  device: { position: null },
});

defineScreen("trip-waiting", {
  path: "/trip",
  storage: { trip: { trip: { startedAtMs: Date.parse("2027-09-11T08:42:00Z") } } },
  device: { position: null, notificationPermission: "denied" },
});

defineScreen("trip-on-home", { storage, device: { position: OPEN_SEA } });

defineScreen("trip-not-running", { path: "/trip" });

defineScreen("trip-start", {
  path: "/map",
  prepare: (page, t) => page.getByRole("button", { name: t("trips.start") }).click(),
});

defineScreen("trip-start-refused", {
  path: "/trip",
  device: { locationPermission: "denied" },
  preferences: { alertsEnabled: false },
  prepare: async (page, t) => {
    await page.getByRole("button", { name: t("trips.start") }).click();
    await page.getByRole("button", { name: t("trips.startSheet.confirm") }).click();
  },
});
