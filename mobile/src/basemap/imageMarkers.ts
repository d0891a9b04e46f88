import type { LatLon } from "@glannau/core/geo/geometry";

import type { ImageMarker, MapMarker } from "@/services/mapView";
import type { Theme } from "@/ui/themeColors";

import { MARKER_ASSETS } from "./generated/markerImages";
import { getNumberImageName, MARKER_SIZE_PT } from "./markerStyle";

export interface UserPosition {
  point: LatLon;
  /** The course, clockwise from true north. With it the marker is an arrow, and without it a dot. */
  headingDeg?: number;
}

export function toImageMarker(
  { id, point, icon, label }: MapMarker,
  scheme: Theme["scheme"],
): ImageMarker {
  const imageName = typeof icon === "number" ? getNumberImageName(icon) : icon;
  return {
    id,
    point,
    label,
    image: MARKER_ASSETS[scheme][imageName],
    sizePt: MARKER_SIZE_PT,
    zIndex: 1,
  };
}

export function createUserMarker(
  { point, headingDeg }: UserPosition,
  label: string,
  scheme: Theme["scheme"],
): ImageMarker {
  return {
    id: "user-position",
    point,
    label,
    image: MARKER_ASSETS[scheme][headingDeg === undefined ? "position" : "heading"],
    sizePt: MARKER_SIZE_PT,
    rotationDeg: headingDeg,
    // The dot lies under other markers, so that it never blocks a tap on one.
    zIndex: headingDeg === undefined ? 0 : 2,
  };
}
