// Must be the first import: it installs the native modules.
import {
  createLocation,
  executeTask,
  locationModule,
  schedulerModule,
} from "../native/alertModules";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { nativeLocation } from "@/native/location";
import { nativeNotifications } from "@/native/notifications";
import { writeStoredValue } from "@/storage/storedValue";

import { installTestServices } from "../support/services";

const ENTER = 1;
const STORAGE_DELAY_MS = 50;
const STORED_TRIP = { trip: { startedAtMs: Date.parse("2027-09-11T09:00:00Z") } };
const APPROACHING_SEALS = { latitude: 51.7406, longitude: -5.277, heading: 180 };
/** Libraries that hold no app state, and are slow to load again. */
const SHARED_MODULES = ["react-native", "zod"];

jest.mock("expo-router", () => ({ router: {} }));

/** Loads the app's modules afresh, as a new process does, over slow storage and with no screen. */
function startHeadlessProcess(time) {
  jest.setSystemTime(new Date(`2027-09-11T${time}Z`));
  const services = installTestServices({
    location: nativeLocation,
    notifications: nativeNotifications,
  });
  const slowStorage = {
    ...AsyncStorage,
    async getItem(key) {
      await new Promise((resolve) => setTimeout(resolve, STORAGE_DELAY_MS));
      return AsyncStorage.getItem(key);
    },
  };
  const sharedModules = SHARED_MODULES.map((name) => [name, jest.requireActual(name)]);

  jest.resetModules();
  for (const [name, exports] of sharedModules) jest.doMock(name, () => exports);
  jest.doMock("@react-native-async-storage/async-storage", () => slowStorage);
  jest.requireActual("@/services/services").setServices(services);
  jest.requireActual("@/startup/backgroundTasks").defineBackgroundTasks();
}

function getRequestedTitles() {
  return schedulerModule.scheduleNotificationAsync.mock.calls.map(([, { title }]) => title);
}

function emitEnterEvents(regionIds) {
  locationModule.getLastKnownPositionAsync.mockResolvedValue(createLocation());
  const events = regionIds.map((identifier) => ({ eventType: ENTER, region: { identifier } }));
  return executeTask("zone-geofences", ...events);
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it("alerts at 10:00 in the stored language, and not when a start at 10:05 replays every region", async () => {
  await writeStoredValue("preferences", { language: "cy" });
  startHeadlessProcess("10:00");
  await emitEnterEvents(["zone:marloes-seals"]);
  const [, { regions }] = locationModule.startGeofencingAsync.mock.lastCall;

  startHeadlessProcess("10:05");
  await emitEnterEvents(regions.map(({ identifier }) => identifier));

  expect(regions).toHaveLength(20);
  expect(getRequestedTitles()).toEqual(["Rydych mewn ardal morloi"]);
  expect(locationModule.startGeofencingAsync).toHaveBeenCalledTimes(1);
});

it("continues a stored trip", async () => {
  await writeStoredValue("trip", STORED_TRIP);
  startHeadlessProcess("10:00");

  await executeTask("trip", { locations: [createLocation(APPROACHING_SEALS)] });

  expect(getRequestedTitles()).toContain("Seal area ahead");
});

it("does not repeat a trip's warning after a restart", async () => {
  await writeStoredValue("trip", STORED_TRIP);

  for (const time of ["10:00", "10:01"]) {
    startHeadlessProcess(time);
    await executeTask("trip", { locations: [createLocation(APPROACHING_SEALS)] });
  }

  expect(getRequestedTitles().filter((title) => title === "Seal area ahead")).toHaveLength(1);
});
