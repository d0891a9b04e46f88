import * as turf from "@turf/turf";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { toCoordinate, toLatLon } from "../../src/geo/coordinates";
import { getDestination } from "../../src/geo/distance";
import { createPolygonIndex } from "../../src/geo/polygonIndex";
import { readPolygonItems } from "./support";

const zones = readPolygonItems("zones");
const index = createPolygonIndex(zones);
const vertices = zones.flatMap(({ polygon }) => turf.coordAll(polygon));

// The fractional bearing keeps a point off the meridian or parallel of an edge.
const offsets = fc.record({
  distanceM: fc.integer({ min: 1, max: 1500 }),
  bearingDeg: fc.nat(359).map((degrees) => degrees + 0.37),
});
const pointsNearZones = fc
  .tuple(fc.nat(vertices.length - 1), offsets)
  .map(([vertexIndex, { distanceM, bearingDeg }]) =>
    getDestination(toLatLon(vertices[vertexIndex]), distanceM, bearingDeg),
  );

const getSortedIds = (items) => items.map(({ id }) => id).sort();

describe("the index of the published zones agrees with turf", () => {
  it("on which zones contain a point", () => {
    fc.assert(
      fc.property(pointsNearZones, (point) => {
        const expectedZones = zones.filter(({ polygon }) =>
          turf.booleanPointInPolygon(toCoordinate(point), polygon),
        );

        expect(getSortedIds(index.findContaining(point))).toEqual(getSortedIds(expectedZones));
      }),
      { numRuns: 1000, seed: 1 },
    );
  });

  it("on which zones a segment touches", () => {
    fc.assert(
      fc.property(pointsNearZones, offsets, (from, { distanceM, bearingDeg }) => {
        const to = getDestination(from, distanceM, bearingDeg);
        const segment = turf.lineString([from, to].map(toCoordinate));
        const expectedZones = zones.filter(({ polygon }) =>
          turf.booleanIntersects(segment, polygon),
        );

        const actualZones = index.findAlongSegment(from, to).map(({ item }) => item);

        expect(getSortedIds(actualZones)).toEqual(getSortedIds(expectedZones));
      }),
      { numRuns: 100, seed: 2 },
    );
  });

  it("on the distances to the three nearest zones, within 0.5%", () => {
    fc.assert(
      fc.property(pointsNearZones, (point) => {
        const expectedDistancesM = zones
          .map(({ polygon }) =>
            Math.max(
              0,
              turf.pointToPolygonDistance(toCoordinate(point), polygon, { units: "metres" }),
            ),
          )
          .sort((first, second) => first - second)
          .slice(0, 3);

        const matches = index.findNearest(point, { maxCount: 3 });

        expectedDistancesM.forEach((expectedM, rank) => {
          expect(Math.abs(matches[rank].distanceM - expectedM)).toBeLessThan(2 + expectedM * 0.005);
        });
      }),
      { numRuns: 25, seed: 3 },
    );
  });
});
