import { createRandom } from "../noise";
import type { SpritePlacement } from "./sceneDesign";

type Range = [min: number, max: number];

/** Returns `sheepCount` sheep, spread over `bearingsDeg` at random distances within `distancesM`. */
export function createFlock(
  sheepCount: number,
  bearingsDeg: Range,
  distancesM: Range,
): SpritePlacement[] {
  const [startDeg, endDeg] = bearingsDeg;
  const getRandom = createRandom(startDeg);
  return Array.from({ length: sheepCount }, (_, index) => ({
    name: getRandom() < 0.65 ? "grazingSheep" : "sheep",
    bearingDeg: startDeg + ((endDeg - startDeg) * (index + getRandom(0.2, 0.8))) / sheepCount,
    distanceM: getRandom(...distancesM),
    isMirrored: getRandom() < 0.5,
    scale: getRandom(0.85, 1.05),
  }));
}
