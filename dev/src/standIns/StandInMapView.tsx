import "leaflet/dist/leaflet.css";

import type { Bounds } from "@glannau/core/geo/geometry";
import { type LatLngBounds, latLngBounds } from "leaflet";
import { type ReactElement, useEffect, useImperativeHandle } from "react";
import { MapContainer, useMapEvents } from "react-leaflet";

import type { MapViewProps } from "@/services/mapView";

import { LeafletLine, LeafletMarker, LeafletPolygon } from "./LeafletOverlays";
import { StoredTileLayer } from "./StoredTileLayer";

function toLeafletBounds({ west, south, east, north }: Bounds): LatLngBounds {
  return latLngBounds([south, west], [north, east]);
}

type CameraBindingProps = Pick<
  MapViewProps,
  "ref" | "height" | "onPress" | "onPan" | "onBoundsChange"
>;

function CameraBinding({ ref, height, onPress, onPan, onBoundsChange }: CameraBindingProps): null {
  const map = useMapEvents({
    click: ({ latlng }) => onPress?.({ lat: latlng.lat, lon: latlng.lng }),
    dragstart: () => onPan?.(),
    moveend() {
      if (map.getSize().x === 0) return;
      const bounds = map.getBounds();
      onBoundsChange({
        west: bounds.getWest(),
        south: bounds.getSouth(),
        east: bounds.getEast(),
        north: bounds.getNorth(),
      });
    },
  });

  useEffect(() => void map.invalidateSize(), [map, height]);

  useImperativeHandle(ref, () => ({
    showBounds(bounds, durationMs) {
      map.invalidateSize({ pan: false });
      map.flyToBounds(toLeafletBounds(bounds), {
        animate: durationMs > 0,
        duration: durationMs / 1000,
      });
    },
  }));
  return null;
}

/** Draws the phone's tiles, shapes and marker images with Leaflet. */
export function StandInMapView({ ref, ...props }: MapViewProps): ReactElement {
  return (
    <div
      role="group"
      aria-label={props.accessibilityLabel}
      style={{ position: "absolute", inset: 0, isolation: "isolate" }}
    >
      <MapContainer
        bounds={toLeafletBounds(props.initialBounds)}
        minZoom={props.minZoom}
        maxZoom={props.maxZoom}
        zoomSnap={0}
        zoomControl={false}
        attributionControl={false}
        fadeAnimation={false}
        style={{ height: "100%", background: props.backgroundColor }}
      >
        <CameraBinding ref={ref} {...props} />
        {props.tileDirectory !== undefined && <StoredTileLayer directory={props.tileDirectory} />}
        {props.polygons.map((polygon) => (
          <LeafletPolygon key={polygon.id} {...polygon} />
        ))}
        {props.lines.map((line) => (
          <LeafletLine key={line.id} {...line} />
        ))}
        {props.markers.map((marker) => (
          <LeafletMarker key={marker.id} {...marker} onPress={props.onMarkerPress} />
        ))}
      </MapContainer>
    </div>
  );
}
