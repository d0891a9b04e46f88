/** Metres east (x) and north (y) of the viewpoint. */
export interface Point {
  x: number;
  y: number;
}

/** A position with z in metres above the sea, or a direction on the same axes. */
export interface Vector extends Point {
  z: number;
}

/** A position by its bearing and distance from the viewpoint. */
export interface PolarPosition {
  bearingDeg: number;
  distanceM: number;
}

export const FULL_TURN_RAD = 2 * Math.PI;

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function clampNumber(value: number, min = 0, max = 1): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Eases from 0 where `value` is `start` to 1 where it is `end`. `start` may exceed `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  const fraction = clampNumber((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Several times faster than `Math.hypot`, which matters once per pixel. */
export function getLength(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function getDistance(from: Point, to: Point): number {
  return getLength(to.x - from.x, to.y - from.y);
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function normalizeVector({ x, y, z }: Vector): Vector {
  const length = getLength(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}

export function addVectors(origin: Vector, offset: Vector, offsetScale = 1): Vector {
  return {
    x: origin.x + offset.x * offsetScale,
    y: origin.y + offset.y * offsetScale,
    z: origin.z + offset.z * offsetScale,
  };
}

export function addHeight({ x, y, z }: Vector, heightM: number): Vector {
  return { x, y, z: z + heightM };
}

export function toDirection(bearingRad: number, pitchRad: number): Vector {
  const horizontalLength = Math.cos(pitchRad);
  return {
    x: Math.sin(bearingRad) * horizontalLength,
    y: Math.cos(bearingRad) * horizontalLength,
    z: Math.sin(pitchRad),
  };
}

export function toPoint({ bearingDeg, distanceM }: PolarPosition): Point {
  const { x, y } = toDirection(toRadians(bearingDeg), 0);
  return { x: x * distanceM, y: y * distanceM };
}
