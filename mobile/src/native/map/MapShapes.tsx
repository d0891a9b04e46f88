import { getPolygonParts } from "@glannau/core/geo/coordinates";
import { memo, type ReactElement } from "react";
import { PixelRatio, Platform } from "react-native";
import { Polygon, Polyline } from "react-native-maps";

import { DASH_PATTERN_PT, type MapLine, type MapPolygon } from "@/services/mapView";

import { toLatLng } from "./regions";

// Both shapes are memoised, so that a GPS fix sends no vertices to the native view.

/** Has no `onPress`, because iOS fires it for every overlapping polygon, and inside holes. */
export const PolygonShape = memo(function PolygonShape({
  polygon,
  fillColor,
  strokeColor,
  strokeWidth,
}: MapPolygon): ReactElement[] {
  return getPolygonParts(polygon).map(([outerRing, ...holes], partIndex) => (
    <Polygon
      key={partIndex}
      coordinates={outerRing.map(toLatLng)}
      holes={holes.map((hole) => hole.map(toLatLng))}
      fillColor={fillColor}
      strokeColor={strokeColor}
      strokeWidth={strokeWidth}
      tappable={false}
    />
  ));
});

/** Android takes dash lengths in pixels. */
function getDashPattern(): number[] {
  return DASH_PATTERN_PT.map((lengthPt) =>
    Platform.OS === "android" ? lengthPt * PixelRatio.get() : lengthPt,
  );
}

export const LineShape = memo(function LineShape({
  line,
  strokeColor,
  strokeWidth,
  isDashed,
}: MapLine): ReactElement {
  return (
    <Polyline
      coordinates={line.coordinates.map(toLatLng)}
      strokeColor={strokeColor}
      strokeWidth={strokeWidth}
      lineDashPattern={isDashed ? getDashPattern() : undefined}
      // With a round cap, Android draws dots in place of dashes.
      lineCap={isDashed ? "butt" : "round"}
      lineJoin="round"
      tappable={false}
    />
  );
});
