import type { Route } from "@glannau/core/content/safari";

import { PLACE_MARKER_STYLES } from "@/basemap/markerStyle";
import type { MapLine } from "@/services/mapView";
import type { Theme } from "@/ui/themeColors";

const ROUTE_STROKE_WIDTH = 3;

/** The line is dashed because it is indicative. */
export function createRouteLine({ id, line }: Route, scheme: Theme["scheme"]): MapLine {
  return {
    id,
    line,
    strokeColor: PLACE_MARKER_STYLES.route.colors[scheme],
    strokeWidth: ROUTE_STROKE_WIDTH,
    isDashed: true,
  };
}
