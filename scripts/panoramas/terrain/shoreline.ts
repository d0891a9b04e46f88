import {
  getMetresPerLonDegree,
  getPolygonParts,
  METRES_PER_LAT_DEGREE,
  toLatLon,
} from "@glannau/core/geo/coordinates";
import type { Coordinate, LatLon } from "@glannau/core/geo/geometry";
import { isPointInRing } from "@glannau/core/geo/lines";

import { readLand } from "../../geography/sources";
import { clampNumber, getLength, interpolateNumber, type Point } from "../math";
import { MAX_DISTANCE_M, PolarGrid } from "./polarGrid";

/** Distances shrink and bearings stay true, so that hills and cliffs look as tall as they do to a visitor. */
export const MAP_SCALE = 0.45;
const BARDSEY_SUMMIT = { lat: 52.7625, lon: -4.786 };
/** Bardsey is the subject of a scene, and would fill only a quarter of the screen's width. */
const BARDSEY_SCALE = 1.85;
const ORIGIN = { x: 0, y: 0 };

interface Segment {
  start: Point;
  end: Point;
  /** From the viewpoint. */
  distanceM: number;
}

export function toGroundPoint({ lat, lon }: LatLon, viewpoint: LatLon): Point {
  return {
    x: (lon - viewpoint.lon) * getMetresPerLonDegree(viewpoint.lat) * MAP_SCALE,
    y: (lat - viewpoint.lat) * METRES_PER_LAT_DEGREE * MAP_SCALE,
  };
}

function enlargeBardsey(ring: Coordinate[]): Coordinate[] {
  if (!isPointInRing(BARDSEY_SUMMIT, ring)) return ring;
  return ring.map(([lon, lat]) => [
    interpolateNumber(BARDSEY_SUMMIT.lon, lon, BARDSEY_SCALE),
    interpolateNumber(BARDSEY_SUMMIT.lat, lat, BARDSEY_SCALE),
  ]);
}

function getSegmentDistanceM({ x, y }: Point, start: Point, end: Point): number {
  const spanX = end.x - start.x;
  const spanY = end.y - start.y;
  const fraction = clampNumber(
    ((x - start.x) * spanX + (y - start.y) * spanY) /
      (spanX * spanX + spanY * spanY + Number.EPSILON),
  );
  return getLength(start.x + spanX * fraction - x, start.y + spanY * fraction - y);
}

/** `segments` are sorted by `distanceM`, which lets the search stop early. */
function getShoreDistanceM(point: Point, segments: Segment[], isViewpointOnLand: boolean): number {
  const { x, y } = point;
  const pointDistanceM = getLength(x, y);
  let nearestM = Infinity;
  let isOnLand = isViewpointOnLand;

  for (const { start, end, distanceM } of segments) {
    if (distanceM > pointDistanceM + nearestM) break;
    nearestM = Math.min(nearestM, getSegmentDistanceM(point, start, end));

    // Each shore between the viewpoint and the point swaps land and sea.
    const startSide = x * start.y - y * start.x;
    const endSide = x * end.y - y * end.x;
    if (startSide > 0 === endSide > 0) continue;
    const crossingFraction = (start.x * end.y - start.y * end.x) / (endSide - startSide);
    if (crossingFraction > 0 && crossingFraction < 1) isOnLand = !isOnLand;
  }
  return isOnLand ? nearestM : -nearestM;
}

/** Returns the distance to the real shoreline round `viewpoint`, which is negative at sea. */
export function createShoreDistanceGrid(viewpoint: LatLon): PolarGrid {
  const rings = getPolygonParts(readLand()).map(([outerRing]) => enlargeBardsey(outerRing));
  const isViewpointOnLand = rings.some((ring) => isPointInRing(viewpoint, ring));
  const segments = rings
    .map((ring) => ring.map((coordinate) => toGroundPoint(toLatLon(coordinate), viewpoint)))
    .flatMap((points) =>
      points.slice(1).map((end, index) => ({
        start: points[index],
        end,
        distanceM: getSegmentDistanceM(ORIGIN, points[index], end),
      })),
    )
    .filter(({ distanceM }) => distanceM < MAX_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM);

  return new PolarGrid(360, 400, (point) => getShoreDistanceM(point, segments, isViewpointOnLand));
}
