import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { getShorelinePoints, isWithinCoastLimit } from "../../src/geo/coast";
import { getDestination, getDistanceM } from "../../src/geo/distance";

const THE_SMALLS = { lat: 51.7212, lon: -5.6698 };

describe("isWithinCoastLimit", () => {
  it.each([
    ["Skomer", 51.7365, -5.296],
    ["Machynlleth, at the head of the Dyfi estuary", 52.591, -3.851],
    ["Betws-y-Coed, by the tidal Conwy", 53.093, -3.801],
    ["the sea 15 km off Aberystwyth", 52.42, -4.31],
    ["Hilbre Island, which is English but faces Flintshire", 53.382, -3.227],
  ])("accepts %s", (_name, lat, lon) => {
    expect(isWithinCoastLimit({ lat, lon })).toBe(true);
  });

  it.each([
    ["Llandrindod Wells", 52.241, -3.379],
    ["the middle of Cardigan Bay", 52.45, -4.8],
    ["Blackpool", 53.816, -3.055],
    ["Ilfracombe", 51.21, -4.115],
    ["Lundy", 51.178, -4.668],
    ["Dublin", 53.35, -6.26],
    ["0°N 0°E", 0, 0],
    ["the North Pole", 90, 0],
    ["a NaN position", NaN, NaN],
  ])("rejects %s", (_name, lat, lon) => {
    expect(isWithinCoastLimit({ lat, lon })).toBe(false);
  });

  it("accepts a point 19.8 km west of the Smalls", () => {
    expect(isWithinCoastLimit(getDestination(THE_SMALLS, 19_800, 270))).toBe(true);
  });

  it("rejects a point 20.2 km west of the Smalls", () => {
    expect(isWithinCoastLimit(getDestination(THE_SMALLS, 20_200, 270))).toBe(false);
  });

  it("agrees with a scan of the whole shoreline", () => {
    const shoreline = getShorelinePoints();
    const pointsNearLimit = fc
      .tuple(fc.nat(shoreline.length - 1), fc.integer({ min: 19_000, max: 30_000 }), fc.nat(359))
      .map(([index, distanceM, bearingDeg]) =>
        getDestination(shoreline[index], distanceM, bearingDeg),
      );

    fc.assert(
      fc.property(pointsNearLimit, (point) => {
        expect(isWithinCoastLimit(point)).toBe(
          shoreline.some((shorePoint) => getDistanceM(point, shorePoint) <= 20_000),
        );
      }),
      { numRuns: 500, seed: 1 },
    );
  });
});
