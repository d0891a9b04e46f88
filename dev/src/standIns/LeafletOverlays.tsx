import { getPolygonParts } from "@glannau/core/geo/coordinates";
import type { Coordinate } from "@glannau/core/geo/geometry";
import { Asset } from "expo-asset";
import { divIcon, type LatLngTuple } from "leaflet";
import { memo, type ReactElement, useMemo } from "react";
import { Marker, Polygon, Polyline } from "react-leaflet";

import {
  DASH_PATTERN_PT,
  type ImageMarker,
  type MapLine,
  type MapPolygon,
} from "@/services/mapView";

function toLatLngs(coordinates: Coordinate[]): LatLngTuple[] {
  return coordinates.map(([lon, lat]) => [lat, lon]);
}

export const LeafletPolygon = memo(function LeafletPolygon({
  id,
  polygon,
  fillColor,
  strokeColor,
  strokeWidth,
}: MapPolygon): ReactElement {
  return (
    <Polygon
      className={`map-polygon map-polygon-${id}`}
      interactive={false}
      smoothFactor={0.3}
      positions={getPolygonParts(polygon).map((rings) => rings.map(toLatLngs))}
      pathOptions={{ fillColor, fillOpacity: 1, color: strokeColor, weight: strokeWidth }}
    />
  );
});

export const LeafletLine = memo(function LeafletLine({
  line,
  strokeColor,
  strokeWidth,
  isDashed,
}: MapLine): ReactElement {
  return (
    <Polyline
      className="map-line"
      interactive={false}
      positions={toLatLngs(line.coordinates)}
      pathOptions={{
        color: strokeColor,
        weight: strokeWidth,
        dashArray: isDashed ? DASH_PATTERN_PT : undefined,
        lineCap: isDashed ? "butt" : "round",
      }}
    />
  );
});

interface LeafletMarkerProps extends ImageMarker {
  onPress: (markerId: string) => void;
}

export function LeafletMarker({
  id,
  point,
  image,
  sizePt,
  label,
  rotationDeg = 0,
  zIndex,
  onPress,
}: LeafletMarkerProps): ReactElement {
  const icon = useMemo(() => {
    const element = Object.assign(new Image(sizePt, sizePt), {
      src: Asset.fromModule(image).uri,
      alt: label,
    });
    element.style.rotate = `${rotationDeg}deg`;
    return divIcon({ html: element, className: "", iconSize: [sizePt, sizePt] });
  }, [image, sizePt, label, rotationDeg]);

  // Leaflet adds the offset to a marker's y position in pixels.
  return (
    <Marker
      position={[point.lat, point.lon]}
      icon={icon}
      zIndexOffset={zIndex * 10_000}
      eventHandlers={{ click: () => onPress(id), keypress: () => onPress(id) }}
    />
  );
}
