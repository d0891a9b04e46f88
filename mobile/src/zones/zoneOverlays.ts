import type { Zone } from "@glannau/core/content/zone";
import type { LocalDate } from "@glannau/core/time/londonTime";
import { isInSeason } from "@glannau/core/time/season";

import type { MapPolygon } from "@/services/mapView";
import { applyOpacity } from "@/ui/theme";
import type { Theme } from "@/ui/themeColors";

import { compareZoneAreas, getZoneGeometry } from "./zoneGeometry";

/** Above this area, a normal fill would hide the base map and the zones inside. */
const LARGE_ZONE_AREA_M2 = 10_000_000;
const SELECTED_STROKE_WIDTH = 3;

const POLYGON_STYLES = {
  inSeason: { fillOpacity: 0.28, strokeOpacity: 1, strokeWidth: 1.5 },
  large: { fillOpacity: 0.06, strokeOpacity: 0.7, strokeWidth: 1.5 },
  outOfSeason: { fillOpacity: 0, strokeOpacity: 0.45, strokeWidth: 1 },
};

function getStyleName(zone: Zone, date: LocalDate): keyof typeof POLYGON_STYLES {
  if (!isInSeason(zone, date)) return "outOfSeason";
  return getZoneGeometry(zone).areaM2 > LARGE_ZONE_AREA_M2 ? "large" : "inSeason";
}

/** Returns the polygons of `zones` as they look on `date`, largest first so that small ones draw on top. */
export function createZonePolygons(
  zones: readonly Zone[],
  date: LocalDate,
  theme: Theme,
  selectedZoneId?: string,
): MapPolygon[] {
  return [...zones]
    .sort((first, second) => compareZoneAreas(second, first))
    .map((zone) => {
      const color = theme.zoneColors[zone.type];
      const { fillOpacity, strokeOpacity, strokeWidth } = POLYGON_STYLES[getStyleName(zone, date)];
      const isSelected = zone.id === selectedZoneId;
      return {
        id: zone.id,
        polygon: zone.polygon,
        fillColor: applyOpacity(color, fillOpacity),
        strokeColor: applyOpacity(color, isSelected ? 1 : strokeOpacity),
        strokeWidth: isSelected ? SELECTED_STROKE_WIDTH : strokeWidth,
      };
    });
}
