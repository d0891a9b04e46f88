import { getDistanceM } from "@glannau/core/geo/distance";

import { planGeofences } from "@/alerts/geofencePlan";

import { createContext, createPoint, createZone } from "./factories";

function createPlan(eastM, zones, switches = {}) {
  const [refreshRegion, ...zoneRegions] = planGeofences(
    createPoint(eastM),
    createContext({ zones, ...switches }),
  );
  return { refreshRegion, zoneRegions };
}

/** Returns 25 zones of 10 m, one every 100 m eastwards, listed from the farthest. */
function createZoneRow() {
  return Array.from({ length: 25 }, (_, index) =>
    createZone({ id: `rock-${index}`, box: [index * 100, -5, index * 100 + 10, 5] }),
  ).reverse();
}

it("registers the 19 nearest zones", () => {
  const { zoneRegions } = createPlan(-2000, createZoneRow());

  expect(zoneRegions).toHaveLength(19);
  expect([zoneRegions[0].id, zoneRegions[18].id]).toEqual(["zone:rock-0", "zone:rock-18"]);
});

it("ranks a zone by its nearest edge", () => {
  const zones = [createZone({ id: "small" }), createZone({ id: "long", box: [-500, 0, 9000, 10] })];

  expect(createPlan(-1000, zones).zoneRegions[0].id).toBe("zone:long");
});

it("gives a zone its enclosing circle plus 1 km", () => {
  const { zoneRegions } = createPlan(-8000, [createZone({ box: [-400, -300, 400, 300] })]);

  expect(zoneRegions[0].radiusM).toBeCloseTo(1500, -1);
});

it("centres a 10 km circle on the nearest boundary point of an oversized zone", () => {
  const { zoneRegions } = createPlan(-20_000, [createZone({ box: [0, -5000, 60_000, 40_000] })]);

  expect(zoneRegions[0].radiusM).toBe(10_000);
  expect(getDistanceM(zoneRegions[0].center, createPoint(0))).toBeLessThan(1);
});

it.each([
  ["leaves out a zone that is out of season", { activeFrom: "03-01", activeTo: "07-31" }, {}, 0],
  [
    "includes a zone whose season starts in 4 days",
    { activeFrom: "09-15", activeTo: "11-30" },
    {},
    1,
  ],
  ["leaves out a muted zone", {}, { mutedZoneTypes: ["seal"] }, 0],
])("%s", (_name, zoneFields, switches, expectedCount) => {
  expect(createPlan(-2000, [createZone(zoneFields)], switches).zoneRegions).toHaveLength(
    expectedCount,
  );
});

describe("refresh radius", () => {
  it("is 5 km when every zone's circle can still be entered", () => {
    expect(createPlan(-3000, [createZone()]).refreshRegion.radiusM).toBe(5000);
  });

  it("ends at the nearest omitted zone", () => {
    expect(createPlan(-2000, createZoneRow()).refreshRegion.radiusM).toBeCloseTo(3900, -1);
  });

  it("ends at a zone whose circle contains the user", () => {
    const zones = [createZone({ box: [0, -4000, 100, 4000] })];

    expect(createPlan(-2000, zones).refreshRegion.radiusM).toBeCloseTo(2000, -1);
  });

  it("is 500 m inside a zone", () => {
    expect(createPlan(200, [createZone()]).refreshRegion.radiusM).toBe(500);
  });
});
