import { getPolygonParts, toLatLon } from "@glannau/core/geo/coordinates";
import type { Bounds, Coordinate, LatLon } from "@glannau/core/geo/geometry";
import { formatLinePath } from "@glannau/core/geo/landPath";
import { fitViewport, projectToViewport, type Viewport } from "@glannau/core/geo/viewport";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { DASH_PATTERN_PT, type MapLine, type MapPolygon } from "@/services/mapView";
import { useTheme } from "@/ui/theme";

import { BASEMAP_COLORS } from "../basemapStyle";
import { LandLayer } from "./LandLayer";
import { MapCredit } from "./MapCredit";
import { StaticMarker } from "./StaticMarker";

const PADDING = { top: 16, right: 16, bottom: 20, left: 16 };
const MAX_ZOOM = 14;
const MIN_FULL_CREDIT_WIDTH = 220;

interface StaticMapProps {
  bounds: Bounds;
  height: number;
  polygons?: readonly MapPolygon[];
  lines?: readonly MapLine[];
  /** `label` is one or two characters, drawn inside the marker. */
  points?: readonly { point: LatLon; color?: string; label?: string }[];
  /** Without it, screen readers skip the map. */
  accessibilityLabel?: string;
}

function createPath(coordinates: Coordinate[], viewport: Viewport): string {
  return formatLinePath(
    coordinates.map((coordinate) => projectToViewport(toLatLon(coordinate), viewport)),
  );
}

/** A drawing of the coast that shows all of `bounds` and fills its parent's width. */
export function StaticMap({
  bounds,
  height,
  polygons = [],
  lines = [],
  points = [],
  accessibilityLabel,
}: StaticMapProps): ReactElement {
  const { scheme } = useTheme();
  const [width, setWidth] = useState(0);
  const viewport = fitViewport(bounds, { width, height }, PADDING, MAX_ZOOM);
  const isDecorative = accessibilityLabel === undefined;

  return (
    <View
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.container, { height, backgroundColor: BASEMAP_COLORS[scheme].sea }]}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={styles.drawing}>
          <LandLayer {...viewport} />
          {polygons.map(({ id, polygon, fillColor, strokeColor, strokeWidth }) => (
            <Path
              key={id}
              d={getPolygonParts(polygon)
                .flat()
                .map((ring) => `${createPath(ring, viewport)}Z`)
                .join("")}
              fill={fillColor}
              fillRule="evenodd"
              stroke={strokeColor}
              strokeWidth={strokeWidth}
              strokeLinejoin="round"
            />
          ))}
          {lines.map(({ id, line, strokeColor, strokeWidth, isDashed }) => (
            <Path
              key={id}
              d={createPath(line.coordinates, viewport)}
              fill="none"
              stroke={strokeColor}
              strokeWidth={strokeWidth}
              strokeDasharray={isDashed ? DASH_PATTERN_PT : undefined}
              strokeLinecap={isDashed ? "butt" : "round"}
              strokeLinejoin="round"
            />
          ))}
          {points.map(({ point, color, label }, index) => (
            <StaticMarker
              key={index}
              {...projectToViewport(point, viewport)}
              color={color}
              label={label}
            />
          ))}
        </Svg>
      )}
      {width > 0 && <MapCredit isShort={width < MIN_FULL_CREDIT_WIDTH} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch", overflow: "hidden" },
  drawing: { position: "absolute" },
});
