import type { Zone } from "@glannau/core/content/zone";
import { getGeometryBounds } from "@glannau/core/geo/bounds";
import type { ReactElement } from "react";

import { StaticMap } from "@/basemap/components/StaticMap";
import { applyOpacity, useTheme } from "@/ui/theme";

const MAP_HEIGHT = 190;

/** Draws `zone` filled on any date, because a notice also applies outside the zone's season. */
export function NoticeMap({ zone }: { zone: Zone }): ReactElement {
  const strokeColor = useTheme().zoneColors[zone.type];
  const fillColor = applyOpacity(strokeColor, 0.28);
  const { id, polygon } = zone;
  return (
    <StaticMap
      bounds={getGeometryBounds(polygon)}
      height={MAP_HEIGHT}
      polygons={[{ id, polygon, fillColor, strokeColor, strokeWidth: 2 }]}
    />
  );
}
