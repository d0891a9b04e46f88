import { decideTripWarnings } from "@/trips/approach";
import { formatDuration, getTripStatus } from "@/trips/tripStatus";
import { getMotion } from "@/trips/velocity";

import { createContext, createFix, createZone, START_MS } from "../alerts/factories";

const EASTWARDS = { speedMps: 5, courseDeg: 90 };

describe("decideTripWarnings", () => {
  function countZonesAhead(fix, { enteredZoneIds = [], ...context } = {}) {
    const history = { warnedZoneIds: [], enteredZoneIds };
    return decideTripWarnings([fix], history, createContext(context)).ahead.length;
  }

  it.each([
    ["warns 60 s before entry", createFix(-300, EASTWARDS), 1],
    ["does not warn 70 s before entry", createFix(-350, EASTWARDS), 0],
    ["warns 750 m out at 25 knots", createFix(-750, { speedMps: 12.9, courseDeg: 90 }), 1],
    [
      "does not warn on a course that passes the zone",
      createFix(-100, { speedMps: 5, courseDeg: 0 }),
      0,
    ],
    ["does not warn while drifting", createFix(-10, { speedMps: 0.3, courseDeg: 90 }), 0],
  ])("%s", (_name, fix, expectedCount) => {
    expect(countZonesAhead(fix)).toBe(expectedCount);
  });

  it.each([
    ["out of season", { zones: [createZone({ activeFrom: "03-01", activeTo: "07-31" })] }],
    ["muted", { mutedZoneTypes: ["seal"] }],
    ["still being visited", { enteredZoneIds: ["cove"] }],
  ])("does not warn of a zone that is %s", (_name, state) => {
    expect(countZonesAhead(createFix(-30, EASTWARDS), state)).toBe(0);
  });
});

describe("getMotion", () => {
  it("derives the velocity from positions when the receiver gives none", () => {
    const motion = getMotion([createFix(0), createFix(60, { seconds: 30 })]);

    expect(motion.speedMps).toBeCloseTo(2);
    expect(motion.courseDeg).toBeCloseTo(90, 1);
  });

  it("treats a 20 m jump as noise", () => {
    const motion = getMotion([createFix(0), createFix(20, { seconds: 5 })]);

    expect(motion).toMatchObject({ speedMps: 0, courseDeg: undefined });
  });
});

describe("getTripStatus", () => {
  it.each([
    ["waiting", 10, []],
    ["lost", 25, []],
    ["good", 80, [createFix(0, { seconds: 60 })]],
    ["lost", 85, [createFix(0, { seconds: 60 })]],
  ])("reports the signal as %s after %d s", (expectedSignal, seconds, fixes) => {
    const now = new Date(START_MS + seconds * 1000);

    expect(getTripStatus({ startedAtMs: START_MS }, fixes, [], now).signal).toBe(expectedSignal);
  });
});

it("formats 62.5 minutes as 1:02", () => {
  expect(formatDuration(3_750_000)).toBe("1:02");
});
