import { readFileSync } from "node:fs";

import { booleanPointInPolygon } from "@turf/turf";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { getShorelinePoints } from "../../src/geo/coast";
import { toCoordinate } from "../../src/geo/coordinates";
import { getDestination } from "../../src/geo/distance";
import { createLandPath } from "../../src/geo/landPath";
import { isPointInRing } from "../../src/geo/lines";
import { findNearestBoundaryPoint } from "../../src/geo/polygons";
import { centerViewport, NO_PADDING, projectToViewport } from "../../src/geo/viewport";

const land = JSON.parse(
  readFileSync(new URL("../../../content/sources/land.geojson", import.meta.url), "utf8"),
);
const OPTIONS = { marginPt: 20, tolerancePt: 0.5 };

const createViewport = (center) =>
  centerViewport(center, 12, { width: 350, height: 200 }, NO_PADDING);

function parseRings(pathData) {
  return pathData
    .split("Z")
    .slice(0, -1)
    .map((subpath) => {
      const vertices = subpath
        .slice(1)
        .split("L")
        .map((pair) => pair.split(" ").map(Number));
      return [...vertices, vertices[0]];
    });
}

function isFilled(pathData, { x, y }) {
  return (
    parseRings(pathData).filter((ring) => isPointInRing({ lon: x, lat: y }, ring)).length % 2 === 1
  );
}

describe("createLandPath", () => {
  it("fills the same points as the unclipped land polygons", () => {
    const shoreline = getShorelinePoints();

    fc.assert(
      fc.property(
        fc.nat(shoreline.length - 1),
        fc.nat(2000),
        fc.nat(359),
        (index, distanceM, bearingDeg) => {
          const viewport = createViewport(shoreline[index]);
          const point = getDestination(shoreline[index], distanceM, bearingDeg);
          fc.pre(findNearestBoundaryPoint(land.geometry, point).distanceM > 20);

          expect(
            isFilled(createLandPath(viewport, OPTIONS), projectToViewport(point, viewport)),
          ).toBe(booleanPointInPolygon(toCoordinate(point), land));
        },
      ),
      { numRuns: 200, seed: 1 },
    );
  });

  it("draws Skomer with under 1,000 of the 33,000 vertices", () => {
    const pathData = createLandPath(createViewport({ lat: 51.7365, lon: -5.296 }), OPTIONS);

    const vertexCount = parseRings(pathData).flat().length;
    expect(vertexCount).toBeGreaterThan(0);
    expect(vertexCount).toBeLessThan(1000);
  });
});
