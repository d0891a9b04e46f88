import type { Canvas } from "../canvas";
import type { Vector } from "../math";
import type { GetRandom } from "../noise";
import type { Ground } from "../terrain/terrain";

/** Something that stands on the landscape. Objects are drawn from the furthest to the nearest. */
export interface SceneObject {
  distanceM: number;
  draw: () => void;
}

export interface PlantContext {
  canvas: Canvas;
  ground: Ground;
  sunDirection: Vector;
  getRandom: GetRandom;
}

export type DrawPlant = (context: PlantContext) => void;
