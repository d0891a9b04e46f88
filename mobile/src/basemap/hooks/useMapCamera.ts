import type { Bounds, LatLon } from "@glannau/core/geo/geometry";
import {
  centerViewport,
  type EdgePadding,
  fitViewport,
  getViewportBounds,
  type Size,
  TILE_SIZE_PT,
  type Viewport,
} from "@glannau/core/geo/viewport";
import { type Ref, type RefObject, useImperativeHandle, useRef, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { MapViewHandle } from "@/services/mapView";

export const MIN_MAP_ZOOM = 6;
/** Android enlarges a tile by at most three zooms, and the open sea has none above zoom 11. */
export const MAX_MAP_ZOOM = 14.4;
const MAX_FIT_ZOOM = 14;
const CAMERA_ANIMATION_MS = 350;

export interface MapCamera {
  bounds: Bounds;
  zoom: number;
}

export interface CoastMapHandle {
  /** `padding` overrides sides of the map's own padding for this move. */
  fitBounds: (bounds: Bounds, padding?: Partial<EdgePadding>) => void;
  /** Keeps the present zoom unless `zoom` is given. */
  centerOn: (point: LatLon, zoom?: number) => void;
}

interface MapCameraControl extends Pick<CoastMapHandle, "centerOn"> {
  camera: MapCamera;
  size: Size;
  mapViewRef: RefObject<MapViewHandle | null>;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleBoundsChange: (bounds: Bounds) => void;
}

type CameraTarget = (size: Size) => Viewport;

function toCamera(viewport: Viewport): MapCamera {
  return { bounds: getViewportBounds(viewport), zoom: viewport.zoom };
}

/**
 * Tracks and moves a map view's camera. Padding is resolved here into plain bounds, because Apple
 * Maps and Google Maps each apply it differently.
 */
export function useMapCamera(
  ref: Ref<CoastMapHandle> | undefined,
  initialBounds: Bounds,
  padding: EdgePadding,
): MapCameraControl {
  const initialTarget: CameraTarget = (size) =>
    fitViewport(initialBounds, size, padding, MAX_FIT_ZOOM);
  const mapViewRef = useRef<MapViewHandle>(null);
  // The window's size is an estimate until the first layout, which repeats the latest move.
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const unmeasuredTargetRef = useRef<CameraTarget | null>(initialTarget);
  const [camera, setCamera] = useState(() => toCamera(initialTarget(size)));

  function showViewport(viewport: Viewport, durationMs: number): void {
    const nextCamera = toCamera(viewport);
    setCamera(nextCamera);
    mapViewRef.current?.showBounds(nextCamera.bounds, durationMs);
  }

  const animationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  function moveCamera(target: CameraTarget): void {
    if (unmeasuredTargetRef.current) unmeasuredTargetRef.current = target;
    showViewport(target(size), unmeasuredTargetRef.current ? 0 : animationMs);
  }

  function fitBounds(bounds: Bounds, paddingOverrides?: Partial<EdgePadding>): void {
    moveCamera((mapSize) =>
      fitViewport(bounds, mapSize, { ...padding, ...paddingOverrides }, MAX_FIT_ZOOM),
    );
  }

  function centerOn(point: LatLon, zoom?: number): void {
    moveCamera((mapSize) =>
      centerViewport(point, Math.min(zoom ?? camera.zoom, MAX_MAP_ZOOM), mapSize, padding),
    );
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden behind another can report no size.
    if (layout.width === 0 || layout.height === 0) return;
    setSize({ width: layout.width, height: layout.height });
    if (unmeasuredTargetRef.current) showViewport(unmeasuredTargetRef.current(layout), 0);
    unmeasuredTargetRef.current = null;
  }

  function handleBoundsChange(bounds: Bounds): void {
    const worldWidth = (size.width * 360) / (bounds.east - bounds.west);
    setCamera({ bounds, zoom: Math.log2(worldWidth / TILE_SIZE_PT) });
  }

  useImperativeHandle(ref, () => ({ fitBounds, centerOn }));
  return { camera, size, mapViewRef, centerOn, handleLayout, handleBoundsChange };
}
