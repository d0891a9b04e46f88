import { describe, expect, it } from "vitest";

import { createPolygonIndex, getPolygonIndex } from "../../src/geo/polygonIndex";
import { createRectangleRing } from "./support";

// At 52°N, 0.01° of longitude is 685 m.
const withHole = {
  id: "with-hole",
  polygon: {
    type: "Polygon",
    coordinates: [
      createRectangleRing(-5.1, 51.95, -5, 52.05),
      createRectangleRing(-5.06, 51.99, -5.04, 52.01),
    ],
  },
};
const twoParts = {
  id: "two-parts",
  polygon: {
    type: "MultiPolygon",
    coordinates: [
      [createRectangleRing(-5.01, 51.99, -4.98, 52.01)],
      [createRectangleRing(-4.9, 51.99, -4.899, 52.01)],
    ],
  },
};
const index = createPolygonIndex([withHole, twoParts]);

const createPoint = (lon) => ({ lat: 52, lon });

describe("findContaining", () => {
  it("returns every overlapping item in its original order", () => {
    expect(index.findContaining(createPoint(-5.005))).toEqual([withHole, twoParts]);
  });

  it("treats a hole as outside", () => {
    expect(index.findContaining(createPoint(-5.05))).toEqual([]);
  });

  it("finds the second part of a MultiPolygon", () => {
    expect(index.findContaining(createPoint(-4.8995))).toEqual([twoParts]);
  });

  it("treats the gap between parts as outside", () => {
    expect(index.findContaining(createPoint(-4.95))).toEqual([]);
  });
});

describe("findAlongSegment", () => {
  it("finds a narrow polygon between two points outside it", () => {
    expect(index.findAlongSegment(createPoint(-4.91), createPoint(-4.89))).toEqual([
      { item: twoParts, entryDistanceM: expect.closeTo(685, 0) },
    ]);
  });

  it("orders matches by entry distance, with 0 for the polygon at the start", () => {
    expect(index.findAlongSegment(createPoint(-4.99), createPoint(-5.02))).toEqual([
      { item: twoParts, entryDistanceM: 0 },
      { item: withHole, entryDistanceM: expect.closeTo(685, 0) },
    ]);
  });

  it("enters a polygon from its hole", () => {
    expect(index.findAlongSegment(createPoint(-5.05), createPoint(-5.07))).toEqual([
      { item: withHole, entryDistanceM: expect.closeTo(685, 0) },
    ]);
  });

  it("finds nothing for a segment that stays in a hole", () => {
    expect(index.findAlongSegment(createPoint(-5.055), createPoint(-5.045))).toEqual([]);
  });

  it("treats a segment of zero length as a point", () => {
    expect(index.findAlongSegment(createPoint(-5.08), createPoint(-5.08))).toEqual([
      { item: withHole, entryDistanceM: 0 },
    ]);
  });
});

describe("findNearest", () => {
  it("gives a distance of 0 and the nearest boundary point from inside", () => {
    expect(index.findNearest(createPoint(-5.09), { maxCount: 1 })).toEqual([
      {
        item: withHole,
        distanceM: 0,
        boundaryPoint: { lat: expect.closeTo(52, 6), lon: expect.closeTo(-5.1, 6) },
      },
    ]);
  });

  it("measures from inside a hole to the edge of the hole", () => {
    expect(index.findNearest(createPoint(-5.05))[0].distanceM).toBeCloseTo(685, 0);
  });

  it("omits an item beyond maxDistanceM although its bounding box is within it", () => {
    expect(index.findNearest(createPoint(-4.94), { maxDistanceM: 2000 })).toEqual([]);
  });

  it("returns nothing from an empty index", () => {
    expect(createPolygonIndex([]).findNearest(createPoint(-5))).toEqual([]);
  });
});

describe("findInBounds", () => {
  it.each([
    ["inside a polygon", -5.09, -5.08, [withHole]],
    ["inside a hole", -5.055, -5.045, []],
    ["across a narrow part", -4.91, -4.89, [twoParts]],
  ])("finds only what touches bounds %s", (_description, west, east, expectedItems) => {
    expect(index.findInBounds({ west, east, south: 51.995, north: 52.005 })).toEqual(expectedItems);
  });

  it("finds polygons that lie wholly inside the bounds", () => {
    expect(index.findInBounds({ west: -6, east: -4, south: 51, north: 53 })).toEqual([
      withHole,
      twoParts,
    ]);
  });
});

describe("getPolygonIndex", () => {
  it("caches one index per array", () => {
    const items = [withHole];

    expect(getPolygonIndex(items)).toBe(getPolygonIndex(items));
    expect(getPolygonIndex([withHole])).not.toBe(getPolygonIndex(items));
  });
});
