import "leaflet/dist/leaflet.css";

import type { Bounds } from "@glannau/core/geo/geometry";
import { type LatLngBounds, latLngBounds, type Map as LeafletMap } from "leaflet";
import { type ReactElement, useEffect, useImperativeHandle, useRef } from "react";
import { MapContainer, useMapEvents } from "react-leaflet";

import type { MapViewProps } from "@/services/mapView";

import { LeafletLine, LeafletMarker, LeafletPolygon } from "./LeafletOverlays";
import { StoredTileLayer } from "./StoredTileLayer";

function toLeafletBounds({ west, south, east, north }: Bounds): LatLngBounds {
  return latLngBounds([south, west], [north, east]);
}

/** A map under another screen has no size, and Leaflet throws if it is moved. */
function isMapHidden(map: LeafletMap): boolean {
  const { clientWidth, clientHeight } = map.getContainer();
  return clientWidth === 0 || clientHeight === 0;
}

type CameraBindingProps = Pick<
  MapViewProps,
  "ref" | "initialBounds" | "onPress" | "onPan" | "onBoundsChange"
>;

function CameraBinding({
  ref,
  initialBounds,
  onPress,
  onPan,
  onBoundsChange,
}: CameraBindingProps): null {
  const map = useMapEvents({
    click: ({ latlng }) => onPress?.({ lat: latlng.lat, lon: latlng.lng }),
    dragstart: () => onPan?.(),
    moveend() {
      if (isMapHidden(map)) return;
      const bounds = map.getBounds();
      onBoundsChange({
        west: bounds.getWest(),
        south: bounds.getSouth(),
        east: bounds.getEast(),
        north: bounds.getNorth(),
      });
    },
  });

  const pendingBoundsRef = useRef(isMapHidden(map) ? initialBounds : null);
  useEffect(() => {
    const observer = new ResizeObserver(() => {
      if (isMapHidden(map)) return;
      map.invalidateSize();
      if (pendingBoundsRef.current === null) return;
      map.fitBounds(toLeafletBounds(pendingBoundsRef.current), { animate: false });
      pendingBoundsRef.current = null;
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);

  useImperativeHandle(ref, () => ({
    showBounds(bounds, durationMs) {
      pendingBoundsRef.current = isMapHidden(map) ? bounds : null;
      if (pendingBoundsRef.current) return;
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
        trackResize={false}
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
