import { decideEntryAlerts, markZonesAnnounced } from "@/alerts/visits";

import { createContext, createFix, createZone, START_MS } from "./factories";

const HOUR_SECONDS = 3600;

/** Returns the number of zones due at each of `fixes`. `lastAlert` stays as given throughout. */
function countDueZones(fixes, { lastAlert = {}, ...context } = {}) {
  let visits = { recentFixes: [], announcedZoneIds: [] };
  return fixes.map((fix) => {
    const now = new Date(fix.timestampMs);
    const decision = decideEntryAlerts(visits, fix, lastAlert, createContext({ now, ...context }));
    if (decision) visits = markZonesAnnounced(decision.visits, decision.dueZones);
    return decision?.dueZones.length ?? 0;
  });
}

describe("geometry", () => {
  it("ignores a fix inside a long zone's circle but 400 m outside its polygon", () => {
    const zones = [createZone({ box: [0, -3000, 200, 3000] })];

    expect(countDueZones([createFix(-400), createFix(100, { seconds: 300 })], { zones })).toEqual([
      0, 1,
    ]);
  });

  it("alerts once when consecutive fixes lie on either side of a narrow zone", () => {
    const zones = [createZone({ box: [0, -500, 20, 500] })];
    const fixes = [createFix(-30), createFix(80, { seconds: 10 }), createFix(190, { seconds: 20 })];

    expect(countDueZones(fixes, { zones })).toEqual([0, 1, 0]);
  });

  it("draws no segment between fixes more than a minute apart", () => {
    expect(countDueZones([createFix(-100), createFix(500, { seconds: 61 })])).toEqual([0, 0]);
  });

  it("draws no segment between fixes more than 1 km apart", () => {
    expect(countDueZones([createFix(-100), createFix(950, { seconds: 5 })])).toEqual([0, 0]);
  });

  it("ignores a fix on an island that is a hole in the zone", () => {
    const zones = [createZone({ holes: [[100, -100, 300, 100]] })];

    expect(countDueZones([createFix(200)], { zones })).toEqual([0]);
  });
});

describe("fix quality", () => {
  it("ignores a ±2500 m fix in a zone and accepts the ±15 m fix after it", () => {
    const fixes = [
      createFix(200, { accuracyM: 2500 }),
      createFix(200, { accuracyM: 15, seconds: 5 }),
    ];

    expect(countDueZones(fixes)).toEqual([0, 1]);
  });

  it("ignores a fix that is 20 minutes old", () => {
    expect(
      countDueZones([createFix(200, { seconds: -1200 })], { now: new Date(START_MS) }),
    ).toEqual([0]);
  });

  it("ignores a fix that is older than the previous one", () => {
    expect(countDueZones([createFix(-500, { seconds: 10 }), createFix(200)])).toEqual([0, 0]);
  });

  it("accepts a fix after the clock is set back by a day", () => {
    const fixes = [createFix(-500, { seconds: 24 * HOUR_SECONDS }), createFix(200)];

    expect(countDueZones(fixes)).toEqual([0, 1]);
  });
});

describe("visits", () => {
  it.each([
    [40, [1, 0, 0]],
    [60, [1, 0, 1]],
  ])("after a fix %d m outside, gives the alerts %j", (distanceM, expectedCounts) => {
    const fixes = [
      createFix(10),
      createFix(-distanceM, { seconds: 20 }),
      createFix(10, { seconds: 40 }),
    ];

    expect(countDueZones(fixes)).toEqual(expectedCounts);
  });

  it("does not end a visit at a ±90 m fix 70 m outside", () => {
    const fixes = [
      createFix(10),
      createFix(-70, { accuracyM: 90, seconds: 20 }),
      createFix(10, { seconds: 40 }),
    ];

    expect(countDueZones(fixes)).toEqual([1, 0, 0]);
  });

  it("does not alert again during a 10-hour stay", () => {
    const fixes = [0, 5, 10].map((hours) => createFix(200, { seconds: hours * HOUR_SECONDS }));

    expect(countDueZones(fixes)).toEqual([1, 0, 0]);
  });

  it("ends a visit after 6 hours without a fix", () => {
    expect(countDueZones([createFix(200), createFix(200, { seconds: 6 * HOUR_SECONDS })])).toEqual([
      1, 1,
    ]);
  });

  it("announces a suppressed visit once lastAlert is 6 hours old", () => {
    const fixes = [createFix(200), createFix(200, { seconds: 120 })];

    expect(countDueZones(fixes, { lastAlert: { cove: "2027-09-11T04:01:00Z" } })).toEqual([0, 1]);
  });

  it("ignores a lastAlert in the future", () => {
    expect(
      countDueZones([createFix(200)], { lastAlert: { cove: "2027-09-11T11:00:00Z" } }),
    ).toEqual([1]);
  });
});

describe("seasons and switches", () => {
  it.each([
    ["2027-01-15T12:00:00Z", 1],
    ["2027-03-31T22:59:00Z", 1],
    ["2027-03-31T23:01:00Z", 0],
    ["2027-04-01T12:00:00Z", 0],
  ])("for a season from 10-01 to 03-31, at %s gives %d alerts", (time, expectedCount) => {
    const zones = [createZone({ activeFrom: "10-01", activeTo: "03-31" })];

    expect(countDueZones([createFix(200, { timestampMs: Date.parse(time) })], { zones })).toEqual([
      expectedCount,
    ]);
  });

  it.each([
    [{ alertsEnabled: false }, 0],
    [{ mutedZoneTypes: ["seal"] }, 0],
    [{ mutedZoneTypes: ["harbour"] }, 1],
  ])("with %j, a seal area gives %d alerts", (switches, expectedCount) => {
    expect(countDueZones([createFix(200)], switches)).toEqual([expectedCount]);
  });
});
