import { describe, expect, it } from "vitest";

import { getBearingDeg, getDestination, getDistanceM } from "../../src/geo/distance";

const ORIGIN = { lat: 51.7365, lon: -5.296 };

describe("getDestination", () => {
  it("lies at the given distance", () => {
    expect(getDistanceM(ORIGIN, getDestination(ORIGIN, 5000, 60))).toBeCloseTo(5000, 1);
  });

  it("lies on the given bearing", () => {
    expect(getBearingDeg(ORIGIN, getDestination(ORIGIN, 5000, 300))).toBeCloseTo(300);
  });
});

describe("getDistanceM", () => {
  it("is 0 between equal points", () => {
    expect(getDistanceM(ORIGIN, ORIGIN)).toBe(0);
  });
});
