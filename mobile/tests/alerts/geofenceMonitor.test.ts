import { updatePreferences } from "@/preferences/preferencesStore";

import { flushPromises, setClock, setUpAlerting, setZones } from "./alertingFixture";
import { createFix, createPoint, createZone } from "./factories";

const phone = setUpAlerting();

function getRegisteredRegions() {
  return phone.location.startGeofencing.mock.lastCall[0];
}

describe("registration", () => {
  it.each([
    [4900, 1],
    [5100, 2],
  ])("after a move of %d m, has registered %d times", async (distanceM, expectedCount) => {
    await phone.moveTo(-20_000);
    await phone.moveTo(-20_000 + distanceM);

    expect(phone.location.startGeofencing).toHaveBeenCalledTimes(expectedCount);
  });

  it("follows a change of content", async () => {
    await phone.moveTo(-3000);

    setZones([createZone({ id: "new-cove" })]);
    await flushPromises();

    expect(getRegisteredRegions().map(({ id }) => id)).toEqual(["refresh", "zone:new-cove"]);
  });

  it("is repeated, though unchanged, when the app is opened", async () => {
    await phone.moveTo(-3000);

    await phone.openApp();

    expect(phone.location.startGeofencing).toHaveBeenCalledTimes(2);
  });

  it("is not repeated when iOS mounts the screens in the background", async () => {
    await phone.moveTo(-3000);

    await phone.openApp("background");

    expect(phone.location.startGeofencing).toHaveBeenCalledTimes(1);
  });

  it("is not repeated after the event that it replays", async () => {
    setZones([createZone({ box: [0, -4000, 100, 4000] })]);
    await phone.moveTo(-3000);

    await phone.emitGeofenceEvent("zone:cove", "enter");
    await phone.moveTo(-2990);

    expect(phone.location.startGeofencing).toHaveBeenCalledTimes(1);
  });

  it("shrinks the refresh region when updates stop inside a zone's circle", async () => {
    setZones([createZone({ box: [0, -4000, 100, 4000] })]);
    await phone.moveTo(-6000);

    await phone.emitGeofenceEvent("zone:cove", "enter");
    await phone.moveTo(-3000);

    expect(getRegisteredRegions()[0].radiusM).toBeCloseTo(3000, -1);
  });

  it.each([
    ["alerts are switched off", () => updatePreferences({ alertsEnabled: false })],
    ["“Always” is withdrawn", () => phone.location.setPermission({ access: "whileUsing" })],
    ["location becomes approximate", () => phone.location.setPermission({ isPrecise: false })],
  ])("is removed when %s", async (_name, applyChange) => {
    await phone.moveTo(-3000);
    expect(phone.location.isRunning("geofencing")).toBe(true);

    await applyChange();
    await flushPromises();

    expect(phone.location.isRunning("geofencing")).toBe(false);
  });
});

describe("events", () => {
  it.each([
    ["zone:cove", "enter", true],
    ["zone:cove", "exit", false],
    ["refresh", "enter", false],
    ["refresh", "exit", true],
  ])("after %s %s, background updates are running: %s", async (regionId, type, isExpected) => {
    await phone.emitGeofenceEvent(regionId, type);

    expect(phone.location.isRunning("proximity")).toBe(isExpected);
  });

  it("starts the updates once for a burst of events", async () => {
    await Promise.all(["a", "b", "c"].map((id) => phone.emitGeofenceEvent(`zone:${id}`, "enter")));

    expect(phone.location.startProximityUpdates).toHaveBeenCalledTimes(1);
  });

  it.each([
    [-400, 0],
    [200, 1],
  ])("with a cached fix at %d m, raises %d alerts", async (eastM, expectedCount) => {
    phone.location.getCachedFix.mockResolvedValue(createFix(eastM));

    await phone.emitGeofenceEvent("zone:cove", "enter");

    expect(phone.notifications.shown).toHaveLength(expectedCount);
  });
});

describe("background updates", () => {
  beforeEach(() => phone.emitGeofenceEvent("zone:cove", "enter"));

  it.each([
    [1400, true],
    [1600, false],
  ])("%d m from the nearest zone, are running: %s", async (distanceM, isExpected) => {
    await phone.moveTo(-distanceM);

    expect(phone.location.isRunning("proximity")).toBe(isExpected);
  });

  it.each([
    [20, "10:09", true],
    [20, "10:10", false],
    [80, "10:10", true],
  ])(
    "after a move of %d m between 10:00 and %s, are running: %s",
    async (distanceM, time, isExpected) => {
      await phone.moveTo(-500);
      setClock(time);
      await phone.moveTo(-500 + distanceM);

      expect(phone.location.isRunning("proximity")).toBe(isExpected);
    },
  );

  it("stop after 10 minutes of ±35 m indoor fixes that lie 70 m apart", async () => {
    await phone.moveTo(-500, { accuracyM: 35 });
    setClock("10:05");
    await phone.moveTo(-430, { accuracyM: 35 });
    setClock("10:10");
    await phone.moveTo(-500, { accuracyM: 35 });

    expect(phone.location.isRunning("proximity")).toBe(false);
  });

  it("continue after a 600 m walk that began with a ±1400 m fix", async () => {
    await phone.moveTo(-1000, { accuracyM: 1400 });
    setClock("10:10");
    await phone.moveTo(-400);

    expect(phone.location.isRunning("proximity")).toBe(true);
  });

  it("are not stopped by a distant fix from before the event", async () => {
    await phone.moveTo(-3000, { timestampMs: Date.now() - 60_000 });

    expect(phone.location.isRunning("proximity")).toBe(true);
  });
});

describe("background updates that stopped at a home 800 m from a zone", () => {
  beforeEach(async () => {
    await phone.emitGeofenceEvent("zone:cove", "enter");
    await phone.moveTo(-800);
    setClock("10:10");
    await phone.moveTo(-800);
    setClock("18:00");
  });

  it("do not restart when a process start replays the enter event", async () => {
    await phone.emitGeofenceEvent("zone:cove", "enter");

    expect(phone.location.isRunning("proximity")).toBe(false);
  });

  it("restart when opening the app replays the enter event", async () => {
    await phone.openApp();

    await phone.emitGeofenceEvent("zone:cove", "enter");

    expect(phone.location.isRunning("proximity")).toBe(true);
  });

  it("restart on an enter event after the user has been 20 km away", async () => {
    await phone.moveTo(-20_000);

    await phone.emitGeofenceEvent("zone:cove", "enter");

    expect(phone.location.isRunning("proximity")).toBe(true);
  });

  it.each([
    ["18:01", true],
    ["18:02", false],
  ])(
    "after an exit at 18:00 and a ±1400 m fix at %s, are running: %s",
    async (time, isExpected) => {
      await phone.emitGeofenceEvent("refresh", "exit");
      setClock(time);

      await phone.moveTo(-700, { accuracyM: 1400 });

      expect(phone.location.isRunning("proximity")).toBe(isExpected);
    },
  );
});

it("starts no foreground watch when iOS mounts the screens in the background", async () => {
  await phone.openApp("background");

  phone.location.emitFix(createPoint(200));
  await flushPromises();

  expect(phone.notifications.shown).toEqual([]);
});
