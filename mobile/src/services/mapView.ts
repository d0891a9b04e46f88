import type { ZoneType } from "@glannau/core/content/zone";
import type { Bounds, LatLon, LineGeometry, PolygonGeometry } from "@glannau/core/geo/geometry";
import type { Ref } from "react";

/** The dash and gap lengths of a dashed line. */
export const DASH_PATTERN_PT = [7, 5];

export interface MapPolygon {
  id: string;
  polygon: PolygonGeometry;
  /** Colours may carry alpha, as `#RRGGBBAA`. */
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapLine {
  id: string;
  line: LineGeometry;
  strokeColor: string;
  strokeWidth: number;
  isDashed?: boolean;
}

type MarkerIcon =
  | ZoneType
  | "archaeology"
  | "shipwreck"
  | "promontoryFort"
  | "ancientForest"
  | "geology"
  | "industry"
  | "route"
  | "report"
  | "pin";

export interface MapMarker {
  id: string;
  point: LatLon;
  /** A symbol, or a number to show in a disc. */
  icon: MarkerIcon | number;
  /** What a screen reader announces. */
  label: string;
}

/** A marker as a map view draws it: a square image centred on `point`. */
export interface ImageMarker {
  id: string;
  point: LatLon;
  /** A bundled image asset, `sizePt` wide. */
  image: number;
  sizePt: number;
  label: string;
  rotationDeg?: number;
  zIndex: number;
}

export interface MapViewHandle {
  /** Moves the camera so that `bounds`, which has the view's aspect ratio, fills the view. */
  showBounds(bounds: Bounds, durationMs: number): void;
}

/** `base`, `tileDirectory`, `colorScheme`, `initialBounds` and the zoom limits are read once, at mount. */
export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  /** `platform` is Apple or Google Maps; `bundled` is the offline basemap. */
  base: "platform" | "bundled";
  /** The bundled basemap's directory in the `TileStore`, once its tiles are unpacked. */
  tileDirectory?: string;
  colorScheme: "light" | "dark";
  /** Shows where the bundled basemap has no tile. */
  backgroundColor: string;
  initialBounds: Bounds;
  minZoom: number;
  maxZoom: number;
  height: number;
  /** The height at the foot of the view that other content covers; logos stay above it. */
  bottomInset: number;
  polygons: readonly MapPolygon[];
  lines: readonly MapLine[];
  markers: readonly ImageMarker[];
  accessibilityLabel: string;
  onPress?: (point: LatLon) => void;
  onMarkerPress: (markerId: string) => void;
  /** Called when the user drags the map. */
  onPan?: () => void;
  /** Called with the visible bounds each time the camera comes to rest. */
  onBoundsChange: (bounds: Bounds) => void;
}
