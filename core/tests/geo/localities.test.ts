import { describe, expect, it } from "vitest";

import { getShorelinePoints } from "../../src/geo/coast";
import { getDistanceM } from "../../src/geo/distance";
import { findNearestLocality } from "../../src/geo/localities";
import { readLocalities } from "./support";

const ORIGIN = { lat: 52, lon: -5 };

describe("findNearestLocality", () => {
  it("compares metres, not degrees", () => {
    const north = { kind: "beach", lat: 52.01, lon: -5 };
    const east = { kind: "beach", lat: 52, lon: -4.985 };

    expect(findNearestLocality([north, east], ORIGIN)).toBe(east);
  });

  it("skips the label position of a sea", () => {
    const sea = { kind: "water", ...ORIGIN };
    const island = { kind: "island", lat: 52.1, lon: -5 };

    expect(findNearestLocality([sea, island], ORIGIN)).toBe(island);
  });

  it("returns undefined when there are no localities", () => {
    expect(findNearestLocality([], ORIGIN)).toBeUndefined();
  });

  it("finds a published locality within 7 km of every shoreline point", () => {
    const localities = readLocalities();

    const remotePoints = getShorelinePoints().filter(
      (point) => getDistanceM(point, findNearestLocality(localities, point)) > 7000,
    );

    expect(remotePoints).toEqual([]);
  });
});
