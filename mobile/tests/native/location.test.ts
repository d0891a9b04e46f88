// Must be the first import: it installs the native modules.
import { createLocation, executeTask, locationModule, taskModule } from "./alertModules";

import { Platform } from "react-native";

import { createFixSampler, toFix } from "@/native/fixes";
import { nativeLocation } from "@/native/location";

describe("permission", () => {
  it.each([
    ["undetermined", false, "undetermined"],
    ["denied", false, "denied"],
    ["granted", false, "whileUsing"],
    ["granted", true, "always"],
  ])("maps foreground %s and background %s to %s", async (status, granted, expectedAccess) => {
    locationModule.getForegroundPermissionsAsync.mockResolvedValue({ status });
    locationModule.getBackgroundPermissionsAsync.mockResolvedValue({ granted });

    expect(await nativeLocation.getPermission()).toEqual({
      access: expectedAccess,
      isPrecise: true,
      areServicesOn: true,
    });
  });

  it("detects an approximate location, which the OS reports as granted", async () => {
    const details = Platform.select({
      ios: { accuracy: "reduced" },
      android: { accuracy: "coarse" },
    });
    locationModule.getForegroundPermissionsAsync.mockResolvedValue({
      status: "granted",
      [Platform.OS]: details,
    });

    expect((await nativeLocation.getPermission()).isPrecise).toBe(false);
  });

  it.each([
    ["whileUsing", "requestForegroundPermissionsAsync"],
    ["always", "requestBackgroundPermissionsAsync"],
  ])("requests %s with %s", async (level, method) => {
    await nativeLocation.requestPermission(level);

    expect(locationModule[method]).toHaveBeenCalledTimes(1);
  });
});

describe("fixes", () => {
  it("treats the platform's unknown speed and heading as absent", () => {
    const unknown = Platform.select({ ios: -1, android: 0 });

    const fix = toFix(createLocation({ speed: unknown, heading: unknown }, 1000));

    expect(fix).toEqual({ lat: 51.7305, lon: -5.2454, accuracyM: 8, timestampMs: 1000 });
  });

  it("keeps a speed of 0 on iOS, where it is a measurement", () => {
    expect(toFix(createLocation({ speed: 0 })).speedMps).toBe(
      Platform.select({ ios: 0, android: undefined }),
    );
  });

  it("drops a location with a negative accuracy", () => {
    expect(toFix(createLocation({ accuracy: -1 }))).toBeUndefined();
  });

  it("thins one fix a second to about the interval", () => {
    const locations = Array.from({ length: 10 }, (_, index) => createLocation({}, index * 1000));

    expect(createFixSampler(5000)(locations).map((fix) => fix.timestampMs)).toEqual([
      0, 4000, 8000,
    ]);
  });

  it("keeps a much more accurate fix within the interval", () => {
    const locations = [1400, 65, 8].map((accuracy, index) => createLocation({ accuracy }, index));

    expect(createFixSampler(5000)(locations)).toHaveLength(3);
  });

  it("delivers a watched position", () => {
    const listener = jest.fn();
    nativeLocation.watchFixes(5000, listener);
    const [watchId] = locationModule.watchPositionImplAsync.mock.lastCall;

    locationModule.emit("Expo.locationChanged", { watchId, location: createLocation({}, 1000) });

    expect(listener.mock.calls).toEqual([
      [{ lat: 51.7305, lon: -5.2454, accuracyM: 8, timestampMs: 1000, speedMps: 2, courseDeg: 90 }],
    ]);
  });

  it("removes a watch that is stopped before it has started", async () => {
    nativeLocation.watchFixes(5000, jest.fn())();
    await new Promise((resolve) => setTimeout(resolve));

    const [watchId] = locationModule.watchPositionImplAsync.mock.lastCall;
    expect(locationModule.removeWatchAsync).toHaveBeenCalledWith(watchId);
  });
});

describe("tasks", () => {
  it.each(["trip", "zone-proximity"])("passes on the fixes of the %s task", async (taskName) => {
    const onFixes = jest.fn();
    nativeLocation.defineTasks({ onFixes });

    await executeTask(taskName, { locations: [createLocation()] });

    expect(onFixes.mock.lastCall[0]).toMatchObject([{ lat: 51.7305, lon: -5.2454 }]);
  });

  it.each([
    [1, "enter"],
    [2, "exit"],
  ])("maps geofence event type %d to %s", async (eventType, type) => {
    const onGeofenceEvent = jest.fn();
    nativeLocation.defineTasks({ onGeofenceEvent });

    await executeTask("zone-geofences", { eventType, region: { identifier: "refresh" } });

    expect(onGeofenceEvent).toHaveBeenCalledWith({ regionId: "refresh", type });
  });

  it("registers circular regions", async () => {
    await nativeLocation.startGeofencing([
      { id: "refresh", center: { lat: 52, lon: -5 }, radiusM: 500 },
    ]);

    expect(locationModule.startGeofencingAsync).toHaveBeenCalledWith("zone-geofences", {
      regions: [{ identifier: "refresh", latitude: 52, longitude: -5, radius: 500 }],
    });
  });

  it("starts a trip as a foreground service that never pauses", async () => {
    await nativeLocation.startTripUpdates({ title: "Taith", body: "GPS" });

    expect(locationModule.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      "trip",
      {
        accuracy: 4,
        timeInterval: 5000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: "Taith", notificationBody: "GPS" },
      },
    ]);
  });

  it("starts proximity updates without a foreground service", async () => {
    await nativeLocation.startProximityUpdates();

    const [taskName, options] = locationModule.startLocationUpdatesAsync.mock.lastCall;
    expect(taskName).toBe("zone-proximity");
    expect(options).not.toHaveProperty("foregroundService");
  });

  it.each([
    [true, [["trip"]]],
    [false, []],
  ])(
    "when the trip task is registered: %s, unregisters %j",
    async (isRegistered, expectedCalls) => {
      taskModule.isTaskRegisteredAsync.mockResolvedValue(isRegistered);

      await nativeLocation.stopTripUpdates();

      expect(taskModule.unregisterTaskAsync.mock.calls).toEqual(expectedCalls);
    },
  );
});
