import { clampNumber, FULL_TURN_RAD, getLength, interpolateNumber, type Point } from "../math";

const MIN_DISTANCE_M = 1;
export const MAX_DISTANCE_M = 28_000;
const LOG_DISTANCE_RANGE = Math.log(MAX_DISTANCE_M / MIN_DISTANCE_M);

/** A point's bearing and the logarithm of its distance, each from 0 to 1. */
interface GridPosition {
  bearingFraction: number;
  distanceFraction: number;
}

export function toGridPosition({ x, y }: Point): GridPosition {
  return {
    bearingFraction: Math.atan2(x, y) / FULL_TURN_RAD + 0.5,
    distanceFraction: clampNumber(Math.log(getLength(x, y) / MIN_DISTANCE_M) / LOG_DISTANCE_RANGE),
  };
}

export function toDistanceM(distanceFraction: number): number {
  return MIN_DISTANCE_M * Math.exp(distanceFraction * LOG_DISTANCE_RANGE);
}

/** Caches a function of the ground, at a spacing that grows with distance as a pixel's does. */
export class PolarGrid {
  private readonly rayCount: number;
  private readonly ringCount: number;
  private readonly values: Float32Array;

  constructor(rayCount: number, ringCount: number, getValue: (point: Point) => number) {
    this.rayCount = rayCount;
    this.ringCount = ringCount;
    this.values = new Float32Array(rayCount * ringCount).map((_, index) => {
      const bearingRad = (Math.floor(index / ringCount) / rayCount - 0.5) * FULL_TURN_RAD;
      const distanceM = toDistanceM((index % ringCount) / (ringCount - 1));
      return getValue({ x: Math.sin(bearingRad) * distanceM, y: Math.cos(bearingRad) * distanceM });
    });
  }

  getValue({ bearingFraction, distanceFraction }: GridPosition): number {
    const { rayCount, ringCount, values } = this;
    const ray = Math.floor(bearingFraction * rayCount);
    const ring = Math.min(Math.floor(distanceFraction * (ringCount - 1)), ringCount - 2);
    const ringWeight = distanceFraction * (ringCount - 1) - ring;
    const leftIndex = (ray % rayCount) * ringCount + ring;
    const rightIndex = ((ray + 1) % rayCount) * ringCount + ring;
    return interpolateNumber(
      interpolateNumber(values[leftIndex], values[leftIndex + 1], ringWeight),
      interpolateNumber(values[rightIndex], values[rightIndex + 1], ringWeight),
      bearingFraction * rayCount - ray,
    );
  }
}
