// Every function here is deterministic, and its values run from 0 to 1.
import { getLength, interpolateNumber, smoothStep } from "./math";

/** Returns the next number from `min` up to `max`. */
export type GetRandom = (min?: number, max?: number) => number;

export function hashIntegers(x: number, y: number): number {
  let hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y + 0x3c6e, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d);
  hash = Math.imul(hash ^ (hash >>> 12), 0x297a2d39);
  return (hash >>> 8) / 2 ** 24;
}

export function createRandom(seed: number): GetRandom {
  let drawCount = 0;
  return (min = 0, max = 1) => interpolateNumber(min, max, hashIntegers(seed, drawCount++));
}

export function selectItem<Item>(items: readonly Item[], fraction: number): Item {
  return items[Math.floor(fraction * items.length)];
}

export function getNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const xWeight = smoothStep(0, 1, x - column);
  return interpolateNumber(
    interpolateNumber(hashIntegers(column, row), hashIntegers(column + 1, row), xWeight),
    interpolateNumber(hashIntegers(column, row + 1), hashIntegers(column + 1, row + 1), xWeight),
    smoothStep(0, 1, y - row),
  );
}

/** Noise of a view direction has no seam, and does not pinch at the poles. */
export function getNoise3d(x: number, y: number, z: number): number {
  const layer = Math.floor(z);
  return interpolateNumber(
    getNoise(x + layer * 37.3, y + layer * 17.7),
    getNoise(x + (layer + 1) * 37.3, y + (layer + 1) * 17.7),
    smoothStep(0, 1, z - layer),
  );
}

/** Three octaves, each rotated so that the lattice does not show. */
export function getFractalNoise(x: number, y: number): number {
  return (
    0.57 * getNoise(x, y) +
    0.29 * getNoise(1.6 * x + 1.2 * y + 11, 1.6 * y - 1.2 * x) +
    0.14 * getNoise(1.2 * x + 4.1 * y, 1.2 * y - 4.1 * x + 23)
  );
}

/** Returns the value of the Voronoi cell at a position, and the distance to the cell's centre. */
export function getCellNoise(x: number, y: number): { value: number; distance: number } {
  let value = 0;
  let distance = Infinity;
  for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 1; column++) {
    for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 1; row++) {
      const hash = hashIntegers(column, row);
      const cellDistance = getLength(column + hash - x, row + hashIntegers(row, column + 91) - y);
      if (cellDistance >= distance) continue;
      distance = cellDistance;
      value = hash;
    }
  }
  return { value, distance };
}
