import { zoneSchema } from "@glannau/core/content/zone";
import { getMetresPerLonDegree, METRES_PER_LAT_DEGREE } from "@glannau/core/geo/coordinates";

export const START_MS = Date.parse("2027-09-11T10:00:00Z");

/** Returns the point `eastM` and `northM` from 52° N, 5° W. */
export function createPoint(eastM, northM = 0) {
  return { lat: 52 + northM / METRES_PER_LAT_DEGREE, lon: -5 + eastM / getMetresPerLonDegree(52) };
}

function createRing([westM, southM, eastM, northM]) {
  const southWest = createPoint(westM, southM);
  const northEast = createPoint(eastM, northM);
  return [
    [southWest.lon, southWest.lat],
    [northEast.lon, southWest.lat],
    [northEast.lon, northEast.lat],
    [southWest.lon, northEast.lat],
    [southWest.lon, southWest.lat],
  ];
}

/** `box` and each of `holes` are [west, south, east, north], in the metres of `createPoint`. */
export function createZone({ box = [0, -200, 400, 200], holes = [], ...fields } = {}) {
  return zoneSchema.parse({
    id: "cove",
    type: "seal",
    status: "voluntary",
    nameEn: "Seal cove",
    nameCy: "Cildraeth y morloi",
    ruleEn: "Do not land.",
    ruleCy: "Peidiwch â glanio.",
    polygon: { type: "Polygon", coordinates: [box, ...holes].map(createRing) },
    ...fields,
  });
}

/** Returns a fix `eastM` along the east axis, `seconds` after `START_MS`. */
export function createFix(eastM, { northM = 0, seconds = 0, ...fields } = {}) {
  const timestampMs = START_MS + seconds * 1000;
  return { ...createPoint(eastM, northM), accuracyM: 8, timestampMs, ...fields };
}

export function createContext(fields = {}) {
  const now = new Date(START_MS);
  return { zones: [createZone()], now, alertsEnabled: true, mutedZoneTypes: [], ...fields };
}
