import type { Route, Waypoint } from "@glannau/core/content/safari";
import { toLatLon } from "@glannau/core/geo/coordinates";
import { getDistanceM } from "@glannau/core/geo/distance";
import type { Coordinate, LatLon } from "@glannau/core/geo/geometry";
import { findNearestLinePoint } from "@glannau/core/geo/lines";

import type { Fix } from "@/services/location";

/** The lines follow a shoreline that is good to about 100 m, so the real path can be this far from them. */
const MAX_ON_ROUTE_DISTANCE_M = 150;
const ARRIVAL_DISTANCE_M = 40;
/** Where a route doubles back, a segment counts as this much further away per metre of skipped line. */
const SKIP_PENALTY_RATIO = 0.1;
const MAX_SKIP_PENALTY_M = 60;

export interface RouteProgress {
  status: "onRoute" | "offRoute" | "arrived";
  /** The user's position, measured along the drawn line. */
  lineOffsetM: number;
  distanceToLineM: number;
  /** Walking distances, on the scale of the route's `lengthKm`. */
  walkedM: number;
  remainingM: number;
  nextWaypoint: Waypoint | undefined;
}

interface Segment {
  coordinates: [Coordinate, Coordinate];
  startOffsetM: number;
}

/** A position whose walking distance is known. */
interface ControlPoint {
  offsetM: number;
  walkedM: number;
}

interface RouteGeometry {
  segments: Segment[];
  lengthM: number;
  controlPoints: ControlPoint[];
}

type Projection = Pick<RouteProgress, "lineOffsetM" | "distanceToLineM">;

const geometryCache = new WeakMap<Route, RouteGeometry>();

function measureLine(coordinates: Coordinate[]): Omit<RouteGeometry, "controlPoints"> {
  const segments: Segment[] = [];
  let lengthM = 0;
  for (let index = 1; index < coordinates.length; index++) {
    const [start, end] = [coordinates[index - 1], coordinates[index]];
    segments.push({ coordinates: [start, end], startOffsetM: lengthM });
    lengthM += getDistanceM(toLatLon(start), toLatLon(end));
  }
  return { segments, lengthM };
}

/** Projects `point` onto the nearest of `segments`, preferring those close to `expectedOffsetM`. */
function projectPoint(segments: Segment[], point: LatLon, expectedOffsetM: number): Projection {
  function getCostM({ lineOffsetM, distanceToLineM }: Projection): number {
    const skippedM = Math.abs(lineOffsetM - expectedOffsetM);
    return distanceToLineM + Math.min(MAX_SKIP_PENALTY_M, skippedM * SKIP_PENALTY_RATIO);
  }

  return segments
    .map(({ coordinates, startOffsetM }) => {
      const nearest = findNearestLinePoint(coordinates, point);
      return {
        lineOffsetM: startOffsetM + getDistanceM(toLatLon(coordinates[0]), nearest.point),
        distanceToLineM: nearest.distanceM,
      };
    })
    .reduce((best, projection) => (getCostM(projection) < getCostM(best) ? projection : best));
}

function measureRoute({ line, lengthKm, waypoints }: Route): RouteGeometry {
  const { segments, lengthM } = measureLine(line.coordinates);
  const controlPoints = waypoints.map((waypoint) => {
    const expectedOffsetM = (waypoint.distanceKm / lengthKm) * lengthM;
    const { lineOffsetM } = projectPoint(segments, waypoint, expectedOffsetM);
    return { offsetM: lineOffsetM, walkedM: waypoint.distanceKm * 1000 };
  });
  return { segments, lengthM, controlPoints };
}

function getRouteGeometry(route: Route): RouteGeometry {
  const geometry = geometryCache.get(route) ?? measureRoute(route);
  geometryCache.set(route, geometry);
  return geometry;
}

/** Returns where `fix` lies on `route`. `previous` selects the leg where two legs run side by side. */
export function getRouteProgress(route: Route, fix: Fix, previous?: RouteProgress): RouteProgress {
  const { segments, lengthM, controlPoints } = getRouteGeometry(route);
  const { lineOffsetM, distanceToLineM } = projectPoint(segments, fix, previous?.lineOffsetM ?? 0);

  // The line cuts corners, so its offsets are interpolated between the waypoints' walking distances.
  const start = { offsetM: 0, walkedM: 0 };
  const end = { offsetM: lengthM, walkedM: route.lengthKm * 1000 };
  const from = controlPoints.findLast(({ offsetM }) => offsetM <= lineOffsetM) ?? start;
  const to = controlPoints.find(({ offsetM }) => offsetM > lineOffsetM) ?? end;
  const fraction = (lineOffsetM - from.offsetM) / Math.max(1, to.offsetM - from.offsetM);
  const walkedM = Math.min(end.walkedM, from.walkedM + fraction * (to.walkedM - from.walkedM));
  const remainingM = end.walkedM - walkedM;

  return {
    status: getStatus(distanceToLineM - fix.accuracyM, remainingM),
    lineOffsetM,
    distanceToLineM,
    walkedM,
    remainingM,
    nextWaypoint: route.waypoints.find(
      ({ distanceKm }) => distanceKm * 1000 - walkedM > ARRIVAL_DISTANCE_M,
    ),
  };
}

function getStatus(minDistanceToLineM: number, remainingM: number): RouteProgress["status"] {
  if (minDistanceToLineM > MAX_ON_ROUTE_DISTANCE_M) return "offRoute";
  return remainingM <= ARRIVAL_DISTANCE_M ? "arrived" : "onRoute";
}
