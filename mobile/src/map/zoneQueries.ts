import type { Language } from "@glannau/core/content/localizedText";
import type { Zone } from "@glannau/core/content/zone";
import { getMetresPerLonDegree } from "@glannau/core/geo/coordinates";
import type { Bounds, LatLon } from "@glannau/core/geo/geometry";
import { getPolygonIndex } from "@glannau/core/geo/polygonIndex";
import { getWorldSize } from "@glannau/core/geo/viewport";
import type { LocalDate } from "@glannau/core/time/londonTime";
import { isInSeason } from "@glannau/core/time/season";

import { sortByName } from "@/search/sortByName";
import { compareZoneAreas } from "@/zones/zoneGeometry";

/** A zone 100 m wide is narrower than a touch target at every zoom. */
const TAP_TOLERANCE_PT = 10;

/** Returns `zones` with those in season on `date` first. The order is otherwise kept. */
function sortBySeason(zones: readonly Zone[], date: LocalDate): Zone[] {
  return [
    ...zones.filter((zone) => isInSeason(zone, date)),
    ...zones.filter((zone) => !isInSeason(zone, date)),
  ];
}

/** Returns the zones within `TAP_TOLERANCE_PT` of `point` at `zoom`: in season first, then smallest first. */
export function findTappedZones(
  zones: readonly Zone[],
  point: LatLon,
  zoom: number,
  date: LocalDate,
): Zone[] {
  const metresPerPoint = (360 * getMetresPerLonDegree(point.lat)) / getWorldSize(zoom);
  const matches = getPolygonIndex(zones).findNearest(point, {
    maxDistanceM: TAP_TOLERANCE_PT * metresPerPoint,
  });
  return sortBySeason(matches.map(({ item }) => item).sort(compareZoneAreas), date);
}

/** Returns the zones that overlap `bounds`: in season first, then by name. */
export function findZonesInView(
  zones: readonly Zone[],
  bounds: Bounds,
  date: LocalDate,
  language: Language,
): Zone[] {
  return sortBySeason(sortByName(getPolygonIndex(zones).findInBounds(bounds), language), date);
}
