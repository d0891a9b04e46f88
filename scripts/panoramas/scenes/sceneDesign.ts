import type { LatLon } from "@glannau/core/geo/geometry";

import { createGradient, type Gradient } from "../color";
import type { Point, PolarPosition } from "../math";
import type { SpriteName } from "../objects/spriteSources";
import type { Ground } from "../terrain/terrain";

export type Cover =
  | "path"
  | "turf"
  | "flowerTurf"
  | "pasture"
  | "meadow"
  | "thrift"
  | "heather"
  | "oldHeather"
  | "gorse"
  | "oldGorse";

export interface Circle extends PolarPosition {
  radiusM: number;
}

export interface SpritePlacement extends PolarPosition {
  name: SpriteName;
  /** The height of a flying bird above the eye. Without it, the sprite stands on the ground. */
  altitudeM?: number;
  isMirrored?: boolean;
  scale?: number;
}

/** What differs between Now and Changed. */
export interface VersionDesign {
  /** What grows on land that is not enclosed as fields. */
  getCover: (ground: Ground) => Cover;
  /** Fields start about this far from the viewpoint, and `coastalStripM` from the shore. */
  openRadiusM: number;
  coastalStripM: number;
  maxFieldHeightM: number;
  fieldColors: Gradient;
  /** Roughly the share of the field banks that carry bushes. */
  hedgeShare: number;
  pathBearingDeg?: number;
  fencePosts?: Point[];
  sprites: SpritePlacement[];
}

/** Distances are in the picture's own metres; see `MAP_SCALE`. */
export interface SceneDesign {
  /** The id of the scene in content/scenes. */
  id: string;
  viewpoint: LatLon;
  /** The rise on which the viewer stands. */
  knoll: { heightM: number; radiusM: number; steepestBearingDeg: number };
  sunBearingDeg: number;
  cloudSeed: number;
  /** Land that the composition adds to the real shoreline, and sea that it cuts out. */
  headlands: Circle[];
  coves: Circle[];
  beaches: Circle[];
  /** Shown in both versions. */
  sprites: SpritePlacement[];
  versions: { now: VersionDesign; changed: VersionDesign };
}

export const INTENSIVE_FIELD_COLORS = createGradient("#659C4E", "#8DB95E", "#74A853", "#9FC268");
export const MIXED_FIELD_COLORS = createGradient(
  "#6B9450",
  "#9DB45E",
  "#C4C276",
  "#82A558",
  "#A9BA64",
  "#DCC882",
);
