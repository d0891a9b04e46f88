import { getPreferences, updatePreferences } from "@/preferences/preferencesStore";
import { endTrip, startTrip } from "@/trips/tripStore";

import { flushPromises, setClock, setUpAlerting } from "../alerts/alertingFixture";

const EASTWARDS = { speedMps: 5, courseDeg: 90 };

const phone = setUpAlerting();

describe("starting", () => {
  it.each([
    [{ access: "undetermined" }, true],
    [{ access: "whileUsing" }, true],
    [{ access: "denied" }, false],
    [{ isPrecise: false }, false],
    [{ areServicesOn: false }, false],
  ])("with the permission %j, succeeds: %s", async (permission, isExpected) => {
    phone.location.setPermission(permission);

    expect(await startTrip()).toBe(isExpected);
    expect(phone.location.isRunning("trip")).toBe(isExpected);
  });

  it("resumes no trip after the OS has refused the updates", async () => {
    phone.location.startTripUpdates.mockRejectedValueOnce(new Error("Not allowed"));

    await expect(startTrip()).rejects.toThrow("Not allowed");
    await phone.openApp();

    expect(phone.location.isRunning("trip")).toBe(false);
  });
});

describe("warnings", () => {
  it("are not raised without a trip", async () => {
    await phone.moveTo(-300, EASTWARDS);

    expect(phone.getShownTitles()).toEqual([]);
  });

  it("are raised once per zone", async () => {
    await startTrip();

    await phone.moveTo(-300, EASTWARDS);
    await phone.moveTo(-275, EASTWARDS);

    expect(phone.getShownTitles()).toEqual(["Seal area ahead"]);
  });

  it("do not write lastAlert", async () => {
    await startTrip();

    await phone.moveTo(-300, EASTWARDS);

    expect(phone.getShownTitles()).toEqual(["Seal area ahead"]);
    expect(getPreferences().lastAlert).toEqual({});
  });

  it("are raised again on the next trip", async () => {
    await startTrip();
    await phone.moveTo(-300, EASTWARDS);
    await endTrip();

    await startTrip();
    await phone.moveTo(-275, EASTWARDS);

    expect(phone.getShownTitles()).toEqual(["Seal area ahead", "Seal area ahead"]);
  });

  it("are not silenced by an entry alert from before the trip", async () => {
    await phone.moveTo(200);
    await startTrip();

    await phone.moveTo(-300, EASTWARDS);

    expect(phone.getShownTitles()).toEqual(["You’re in a seal area", "Seal area ahead"]);
  });

  it("are not silenced by an earlier entry alert in a car park 30 m from the zone", async () => {
    await phone.moveTo(5);
    await startTrip();

    await phone.moveTo(-30, EASTWARDS);

    expect(phone.getShownTitles()).toEqual(["You’re in a seal area", "Seal area ahead"]);
  });

  it("are raised on the return to the zone that the trip started in", async () => {
    await startTrip();
    await phone.moveTo(200);

    await phone.moveTo(-300, EASTWARDS);

    expect(phone.getShownTitles()).toEqual(["You’re in a seal area", "Seal area ahead"]);
  });

  it("are not raised by a fix 20 m outside a zone that was just entered", async () => {
    await startTrip();
    await phone.moveTo(5, EASTWARDS);

    await phone.moveTo(-20, EASTWARDS);

    expect(phone.getShownTitles()).toEqual(["You’re in a seal area"]);
  });

  it("cover the entry when both the alert and the warning were raised in the car park", async () => {
    await updatePreferences({ lastAlert: { cove: "2027-09-11T09:55:00.000Z" } });
    await startTrip();
    await phone.moveTo(-100, EASTWARDS);
    setClock("12:00");

    await phone.moveTo(200);
    await phone.moveTo(210);

    expect(phone.getShownTitles()).toEqual(["Seal area ahead", "You’re in a seal area"]);
  });

  it("cover an unwarned entry whose alert is suppressed", async () => {
    await updatePreferences({ lastAlert: { cove: "2027-09-11T09:00:00.000Z" } });
    await startTrip();

    await phone.moveTo(200);

    expect(phone.getShownTitles()).toEqual(["You’re in a seal area"]);
  });

  it("do not cover an entry into a muted zone", async () => {
    await updatePreferences({ mutedZoneTypes: ["seal"] });
    await startTrip();

    await phone.moveTo(200);

    expect(phone.getShownTitles()).toEqual([]);
  });

  it("do not repeat an entry alert from the same trip", async () => {
    await startTrip();

    await phone.moveTo(200);
    await phone.moveTo(-500);
    await phone.moveTo(200);

    expect(phone.getShownTitles()).toEqual(["You’re in a seal area"]);
  });
});

describe("a running trip", () => {
  beforeEach(() => startTrip());

  it.each([
    [8, "2027-09-11T10:02:30.000Z"],
    [900, "2027-09-11T10:01:30.000Z"],
  ])("after a ±%d m fix at 10:01, reports GPS lost at %s", async (accuracyM, dueAt) => {
    setClock("10:01");

    await phone.moveTo(-3000, { accuracyM });

    expect(phone.notifications.scheduled.get("trip-gpsLost")).toMatchObject({
      title: "GPS signal lost",
      dueAt,
    });
  });

  it("stops after 12 hours and leaves only its expiry notification", async () => {
    setClock("22:00");

    await phone.moveTo(-3000);

    expect(phone.location.isRunning("trip")).toBe(false);
    expect([...phone.notifications.scheduled.values()]).toMatchObject([
      { title: "Your trip has ended", dueAt: "2027-09-11T22:00:00.000Z" },
    ]);
  });

  it("leaves nothing running or scheduled when it is ended during a fix", async () => {
    await Promise.all([phone.moveTo(-300, EASTWARDS), endTrip()]);

    expect(phone.location.isRunning("trip")).toBe(false);
    expect(phone.notifications.scheduled.size).toBe(0);
  });

  it("translates its ongoing notification when the language changes", async () => {
    await updatePreferences({ language: "cy" });
    await flushPromises();

    expect(phone.location.startTripUpdates.mock.lastCall[0].title).toBe("Taith ar y gweill");
  });
});
