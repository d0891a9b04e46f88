import { getBoundsCenter, WALES_BOUNDS } from "@glannau/core/geo/bounds";
import { getMetresPerLonDegree } from "@glannau/core/geo/coordinates";
import { getWorldSize } from "@glannau/core/geo/viewport";
import type { CameraZoomRange } from "react-native-maps";

import type { MapViewProps } from "@/services/mapView";

/** MapKit's vertical field of view is about 30°. Apple does not document it. */
const FIELD_OF_VIEW_RAD = Math.PI / 6;
/** Widens the range, so that an error in that angle does not clamp a move that the app requests. */
const ZOOM_MARGIN = 0.5;
const WORLD_WIDTH_M = 360 * getMetresPerLonDegree(getBoundsCenter(WALES_BOUNDS).lat);

function getCameraDistanceM(zoom: number, heightPt: number): number {
  const visibleHeightM = (heightPt * WORLD_WIDTH_M) / getWorldSize(zoom);
  return visibleHeightM / (2 * Math.tan(FIELD_OF_VIEW_RAD / 2));
}

/**
 * Returns `minZoom` and `maxZoom` as MapKit camera distances over Wales. On iOS, `minZoomLevel` and
 * `maxZoomLevel` can freeze or crash the map at their limits (react-native-maps #4874, #4961).
 */
export function getCameraZoomRange({
  minZoom,
  maxZoom,
  height,
}: Pick<MapViewProps, "minZoom" | "maxZoom" | "height">): CameraZoomRange {
  return {
    minCenterCoordinateDistance: getCameraDistanceM(maxZoom + ZOOM_MARGIN, height),
    maxCenterCoordinateDistance: getCameraDistanceM(minZoom - ZOOM_MARGIN, height),
  };
}
