import type { Canvas } from "../canvas";
import type { Color } from "../color";
import {
  FULL_TURN_RAD,
  getLength,
  interpolateNumber,
  toDirection,
  toRadians,
  type Vector,
} from "../math";
import type { VersionDesign } from "../scenes/sceneDesign";
import { MAX_DISTANCE_M, toDistanceM } from "../terrain/polarGrid";
import { getGround, RING_COUNT, type Terrain } from "../terrain/terrain";
import { getLandColor } from "./land";
import { getSeaColor } from "./sea";
import { createSky } from "./sky";

/** Sub-pixel offsets. Only the band that holds skylines and cliffs needs antialiasing. */
const SAMPLING_PASSES = [
  { columnOffset: 0, rowOffset: 0, maxPitchDeg: 90, minPitchDeg: -90 },
  { columnOffset: -0.35, rowOffset: 0.33, maxPitchDeg: 13, minPitchDeg: -22 },
  { columnOffset: 0.35, rowOffset: 0.15, maxPitchDeg: 13, minPitchDeg: -22 },
  { columnOffset: 0.1, rowOffset: -0.38, maxPitchDeg: 13, minPitchDeg: -22 },
];

/** Returns the distance to the ground in each row at `bearingRad`, or `Infinity` for sky. */
function traceColumn(
  canvas: Canvas,
  terrain: Terrain,
  bearingRad: number,
  rowSlopes: Float64Array,
): Float32Array {
  const distancesM = new Float32Array(canvas.height).fill(Infinity);
  const bearingFraction = bearingRad / FULL_TURN_RAD + 0.5;
  let row = canvas.height - 1;
  let nearDistanceM = 0;
  let nearHeightM =
    terrain.heightsM.getValue({ bearingFraction, distanceFraction: 0 }) - terrain.eye.z;

  // Moving outwards, each ring of ground fills the rows that rise above all nearer rings.
  for (let ring = 0; ring < RING_COUNT; ring++) {
    const distanceFraction = ring / (RING_COUNT - 1);
    const distanceM = toDistanceM(distanceFraction);
    const heightM =
      terrain.heightsM.getValue({ bearingFraction, distanceFraction }) - terrain.eye.z;
    for (; rowSlopes[row] * distanceM <= heightM; row--) {
      const nearClearanceM = rowSlopes[row] * nearDistanceM - nearHeightM;
      const farClearanceM = rowSlopes[row] * distanceM - heightM;
      distancesM[row] = interpolateNumber(
        nearDistanceM,
        distanceM,
        nearClearanceM / (nearClearanceM - farClearanceM),
      );
    }
    nearDistanceM = distanceM;
    nearHeightM = heightM;
  }
  return distancesM.fill(MAX_DISTANCE_M, canvas.height / 2, row + 1);
}

/** Fills `canvas` with sky, sea and land, and records each pixel's depth. */
export function drawLandscape(
  canvas: Canvas,
  terrain: Terrain,
  version: VersionDesign,
  cloudSeed: number,
): void {
  const getSkyColor = createSky(terrain.sunDirection, cloudSeed);

  function getColor(direction: Vector, distanceM: number): Color {
    if (distanceM === Infinity) return getSkyColor(direction);
    const scale = distanceM / getLength(direction.x, direction.y);
    const ground = getGround(terrain, { x: direction.x * scale, y: direction.y * scale });
    const isSea = ground.shoreDistanceM < 0 && ground.z < 1;
    return isSea
      ? getSeaColor(ground, direction, terrain.sunDirection)
      : getLandColor(ground, version);
  }

  SAMPLING_PASSES.forEach(({ columnOffset, rowOffset, maxPitchDeg, minPitchDeg }, passIndex) => {
    const rowSlopes = new Float64Array(canvas.height).map((_, row) =>
      Math.tan(canvas.getPitchRad(row + rowOffset)),
    );
    const lastRow = canvas.getRow(toRadians(minPitchDeg));
    for (let column = 0; column < canvas.width; column++) {
      const bearingRad = canvas.getBearingRad(column + columnOffset);
      const distancesM = traceColumn(canvas, terrain, bearingRad, rowSlopes);
      for (let row = canvas.getRow(toRadians(maxPitchDeg)); row <= lastRow; row++) {
        const pixelIndex = row * canvas.width + column;
        const direction = toDirection(bearingRad, canvas.getPitchRad(row + rowOffset));
        canvas.blendPixel(pixelIndex, getColor(direction, distancesM[row]), 1 / (passIndex + 1));
        if (passIndex === 0) canvas.depthsM[pixelIndex] = distancesM[row];
      }
    }
  });
}
