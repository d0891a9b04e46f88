import { type Point, toRadians } from "../math";
import { getFractalNoise, getNoise, hashIntegers } from "../noise";
import type { Cover, VersionDesign } from "../scenes/sceneDesign";
import type { Ground } from "../terrain/terrain";

const FIELD_SIZE_M = 58;
const PATH_HALF_WIDTH_M = 0.3;

interface Field {
  /** From 0 to 1, and constant within one field. */
  value: number;
  boundaryDistanceM: number;
}

/** Returns the field at `ground`, or undefined on the open land of the hills, the coast and the viewpoint. */
export function findField(ground: Ground, version: VersionDesign): Field | undefined {
  const { x, y, z, distanceM, shoreDistanceM, beachWeight } = ground;
  if (distanceM < version.openRadiusM * 0.7) return undefined;
  const variation = 0.7 + 0.6 * getNoise(x / 60, y / 60);
  const isCoastal =
    shoreDistanceM < version.coastalStripM * variation * Math.max(1, z / 30) + 70 * beachWeight;
  if (
    isCoastal ||
    distanceM < version.openRadiusM * variation ||
    z > version.maxFieldHeightM * (0.62 + 0.7 * getNoise(x / 110, y / 110))
  )
    return undefined;

  const across = (0.83 * x + 0.56 * y) / FIELD_SIZE_M + 0.9 * getNoise(x / 170, y / 170);
  const along = (0.83 * y - 0.56 * x) / FIELD_SIZE_M + 0.9 * getNoise(x / 170 + 9, y / 170);
  const row = Math.floor(along);
  const column = across * (0.6 + 0.5 * hashIntegers(row, 1)) + hashIntegers(row, 2);
  const boundaryOffset = Math.min(
    Math.abs(along - Math.round(along)),
    Math.abs(column - Math.round(column)),
  );
  return {
    value: hashIntegers(Math.floor(column), row),
    boundaryDistanceM: boundaryOffset * FIELD_SIZE_M,
  };
}

/** Returns noise whose patches grow with distance, so that they show both underfoot and far away. */
export function getPatchNoise({ x, y, distanceM }: Ground, seed: number): number {
  const sizeM = 0.95 * (distanceM + 2) ** 0.58;
  return getFractalNoise(x / sizeM + seed * 13.7, y / sizeM - seed * 7.3);
}

/** Returns 0 along the middle of the footpath that passes under the viewer, and 1 at its edges. */
export function getPathOffset({ x, y }: Point, { pathBearingDeg }: VersionDesign): number {
  if (pathBearingDeg === undefined) return Infinity;
  const bearingRad = toRadians(pathBearingDeg);
  const alongM = x * Math.sin(bearingRad) + y * Math.cos(bearingRad);
  const acrossM = x * Math.cos(bearingRad) - y * Math.sin(bearingRad);
  return Math.abs(acrossM - 0.55 * Math.sin(alongM / 2.1)) / PATH_HALF_WIDTH_M;
}

/** Returns what grows on the open land at `ground`. */
export function getCover(ground: Ground, version: VersionDesign): Cover {
  const pathOffset = getPathOffset(ground, version);
  if (pathOffset < 0.9) return "path";
  return pathOffset < 2.3 ? "turf" : version.getCover(ground);
}
