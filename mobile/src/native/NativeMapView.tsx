import type { Bounds } from "@glannau/core/geo/geometry";
import { type ReactElement, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { type MapPressEvent, type Region } from "react-native-maps";

import type { MapViewProps } from "@/services/mapView";

import { BasemapTiles } from "./map/BasemapTiles";
import { getCameraZoomRange } from "./map/cameraZoomRange";
import { MapImageMarker } from "./map/MapImageMarker";
import { LineShape, PolygonShape } from "./map/MapShapes";
import { toBounds, toRegion } from "./map/regions";

/** Google Maps throws if its padding leaves no room for the camera. */
const MAX_INSET_FRACTION = 0.8;

/** The map stays north-up and flat, because the bundled tiles carry their own labels. */
const FIXED_PROPS = {
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  poiClickEnabled: false,
  showsPointsOfInterests: false,
};

export function NativeMapView({ ref, ...props }: MapViewProps): ReactElement {
  const isAndroid = Platform.OS === "android";
  const bottom = Math.min(props.bottomInset, props.height * MAX_INSET_FRACTION);
  const insets = { top: 0, right: 0, bottom, left: 0 };
  // Only `mapPadding` lifts Google's logo, and it also cuts the padded strip out of every region.
  const regionHeightFraction = isAndroid ? 1 - bottom / props.height : 1;

  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(props.initialBounds, regionHeightFraction));
  const isReadyRef = useRef(false);
  // Kept until the camera comes to rest, because a view that is not ready drops camera commands.
  // Android detaches the view under another screen, and reports it ready again on return.
  const pendingBoundsRef = useRef<Bounds | null>(props.initialBounds);

  function showBounds(bounds: Bounds, durationMs: number): void {
    pendingBoundsRef.current = bounds;
    if (!isReadyRef.current) return;
    mapRef.current?.animateToRegion(toRegion(bounds, regionHeightFraction), durationMs);
  }
  useImperativeHandle(ref, () => ({ showBounds }));

  function handleMapReady(): void {
    isReadyRef.current = true;
    if (pendingBoundsRef.current) showBounds(pendingBoundsRef.current, 0);
  }

  function handleRegionChange(region: Region): void {
    if (!isReadyRef.current) return;
    pendingBoundsRef.current = null;
    props.onBoundsChange(toBounds(region, regionHeightFraction));
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    // On iOS, a marker and each polygon under the tap also send a press event, which bubbles up.
    if (action !== "press") return;
    props.onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      {...FIXED_PROPS}
      {...(isAndroid
        ? { mapPadding: insets, minZoomLevel: props.minZoom, maxZoomLevel: props.maxZoom }
        : {
            legalLabelInsets: insets,
            appleLogoInsets: insets,
            cameraZoomRange: getCameraZoomRange(props),
          })}
      ref={mapRef}
      accessibilityLabel={props.accessibilityLabel}
      style={[StyleSheet.absoluteFill, { backgroundColor: props.backgroundColor }]}
      // iOS treats "none" as "standard"; there the tiles replace the base themselves.
      mapType={isAndroid && props.base === "bundled" ? "none" : "standard"}
      userInterfaceStyle={props.colorScheme}
      initialRegion={initialRegion}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      onMarkerPress={({ nativeEvent }) => props.onMarkerPress(nativeEvent.id)}
      onPanDrag={() => props.onPan?.()}
    >
      {props.tileDirectory !== undefined && <BasemapTiles directory={props.tileDirectory} />}
      {props.polygons.map((polygon) => (
        <PolygonShape key={polygon.id} {...polygon} />
      ))}
      {props.lines.map((line) => (
        <LineShape key={line.id} {...line} />
      ))}
      {props.markers.map((marker) => (
        // Android reads `zIndex` only when it creates a marker.
        <MapImageMarker key={`${marker.id}:${marker.zIndex}`} {...marker} />
      ))}
    </MapView>
  );
}
