import { routeSchema } from "@glannau/core/content/safari";
import { METRES_PER_LAT_DEGREE, toCoordinate } from "@glannau/core/geo/coordinates";

import { getRouteProgress } from "@/safari/routeProgress";

/** At the equator, a degree of longitude is as long as one of latitude. */
function createFix(eastM, northM, accuracyM = 5) {
  return { lat: northM / METRES_PER_LAT_DEGREE, lon: eastM / METRES_PER_LAT_DEGREE, accuracyM };
}

function createRoute(lengthKm, points, waypoints = []) {
  const line = { type: "LineString", coordinates: points.map(toCoordinate) };
  return routeSchema.parse({ id: "route", regionId: "llyn", lengthKm, line, waypoints });
}

const STRAIGHT_ROUTE = createRoute(
  2.6,
  [createFix(0, 0), createFix(0, 2000)],
  [
    { nameEn: "Start", distanceKm: 0, ...createFix(0, 0) },
    { nameEn: "Cove", distanceKm: 1.6, ...createFix(0, 1000) },
    { nameEn: "End", distanceKm: 2.6, ...createFix(0, 2000) },
  ],
);
const HAIRPIN_ROUTE = createRoute(2.1, [
  createFix(0, 0),
  createFix(0, 1000),
  createFix(100, 1000),
  createFix(100, 0),
]);

it.each([
  [0, 2600, "Cove"],
  [500, 1800, "Cove"],
  [1000, 1000, "End"],
  [1500, 500, "End"],
])("at %d m along the line has %d m left to walk, with %s next", (northM, remainingM, nameEn) => {
  expect(getRouteProgress(STRAIGHT_ROUTE, createFix(0, northM))).toMatchObject({
    remainingM: expect.closeTo(remainingM, 0),
    nextWaypoint: { nameEn },
  });
});

it.each([
  ["140 m from the line", createFix(140, 500), "onRoute"],
  ["170 m from the line", createFix(170, 500), "offRoute"],
  ["170 m from the line with a ±60 m fix", createFix(170, 500, 60), "onRoute"],
  ["50 m before the end", createFix(0, 1950), "onRoute"],
  ["30 m before the end", createFix(0, 1970), "arrived"],
  ["5 km beyond the end", createFix(0, 7000), "offRoute"],
])("gives the status %s", (_description, fix, expectedStatus) => {
  expect(getRouteProgress(STRAIGHT_ROUTE, fix).status).toBe(expectedStatus);
});

it("stays on the outward leg when a fix drifts slightly nearer to the return leg", () => {
  const previous = getRouteProgress(HAIRPIN_ROUTE, createFix(0, 290));

  expect(getRouteProgress(HAIRPIN_ROUTE, createFix(65, 300), previous).remainingM).toBeCloseTo(
    1800,
    0,
  );
});

it("stays on the return leg when a fix drifts slightly nearer to the outward leg", () => {
  const previous = getRouteProgress(HAIRPIN_ROUTE, createFix(100, 310));

  const progress = getRouteProgress(HAIRPIN_ROUTE, createFix(35, 300), previous);

  expect(progress.remainingM).toBeCloseTo(300, 0);
});

it("moves to the return leg when the next fix is clearly on it", () => {
  const previous = getRouteProgress(HAIRPIN_ROUTE, createFix(0, 290));

  expect(getRouteProgress(HAIRPIN_ROUTE, createFix(98, 300), previous).remainingM).toBeCloseTo(
    300,
    0,
  );
});

it("begins a circular route at its start, even if the first fix is nearer to its end", () => {
  const route = createRoute(1.2, [
    createFix(0, 0),
    createFix(0, 400),
    createFix(300, 0),
    createFix(0, 0),
  ]);

  expect(getRouteProgress(route, createFix(15, 0)).remainingM).toBeCloseTo(1200, 0);
});
