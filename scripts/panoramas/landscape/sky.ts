import { type Color, createGradient, mixColors, parseColor } from "../color";
import { FULL_TURN_RAD, getDotProduct, smoothStep, type Vector } from "../math";
import { createRandom, getCellNoise, getFractalNoise, getNoise } from "../noise";

const SKY = createGradient("#FBF0D9", "#F4F0E0", "#DCEBE8", "#C2DEE4", "#AAD1DF", "#9CC8DC");
const CUMULUS = createGradient("#C6D5DD", "#E2E6E5", "#FDF7EA", "#FFFDF6");
const CIRRUS = parseColor("#FBFAF2");
const SUNLIGHT = parseColor("#FFF8E2");
const CUMULUS_COUNT = 22;

interface Cloud {
  bearingRad: number;
  /** The z component of the direction to the cloud's flat base. */
  baseZ: number;
  halfWidthRad: number;
  heightRad: number;
}

function createClouds(seed: number): Cloud[] {
  const getRandom = createRandom(seed);
  return Array.from({ length: CUMULUS_COUNT }, (_, index) => {
    const baseZ = index % 2 === 0 ? getRandom(0.035, 0.14) : getRandom(0.16, 0.46);
    const halfWidthRad = (0.12 + baseZ * 0.42) * getRandom(0.65, 1.5);
    return {
      bearingRad: ((index + getRandom()) / CUMULUS_COUNT) * FULL_TURN_RAD,
      baseZ,
      halfWidthRad,
      heightRad: halfWidthRad * (0.13 + baseZ * getRandom(0.3, 0.9)),
    };
  });
}

function addCumulus(color: Color, cloud: Cloud, bearingRad: number, z: number): Color {
  const up = (z - cloud.baseZ) / cloud.heightRad;
  if (up < -0.3 || up > 1.5) return color;
  const turnCount = (bearingRad - cloud.bearingRad) / FULL_TURN_RAD;
  const across = ((turnCount - Math.round(turnCount)) * FULL_TURN_RAD) / cloud.halfWidthRad;
  if (Math.abs(across) > 1.5) return color;

  const noiseX = across + cloud.bearingRad * 40;
  const billow =
    getCellNoise(noiseX * 3.2, up * 1.7).distance ** 2 +
    0.35 * getCellNoise(noiseX * 9, up * 4.5).distance ** 2;
  const outline = smoothStep(1.5, 0, Math.abs(across)) * (0.7 + 0.75 * getNoise(noiseX * 1.7, 0));
  const base = 0.22 * (getNoise(noiseX * 2.5, up * 9) - 0.5);
  const opacity =
    smoothStep(0, 0.07, outline - Math.abs(up) - 0.42 * billow) * smoothStep(-0.08, 0.1, up + base);
  return mixColors(color, CUMULUS(0.28 + up * 1.05 - billow * 0.32 + base), opacity * 0.93);
}

/** Returns a function that gives the colour of the sky in a direction. */
export function createSky(sunDirection: Vector, seed: number): (direction: Vector) => Color {
  const clouds = createClouds(seed);
  return (direction) => {
    const { x, y, z } = direction;
    const sunOffset = 1 - getDotProduct(direction, sunDirection);
    const glow = 0.42 * Math.exp(-sunOffset * 7) + 0.58 * Math.exp(-sunOffset * 130);
    const cirrus = getFractalNoise(
      (0.8 * x + 0.5 * y) / (z + 0.2) + seed,
      (4.4 * y - 2.8 * x) / (z + 0.2),
    );
    const ripple = getFractalNoise((x * 16) / (z + 0.2), (y * 16) / (z + 0.2));

    let color = mixColors(SKY(Math.sqrt(Math.max(0, z))), SUNLIGHT, glow);
    color = mixColors(
      color,
      CIRRUS,
      0.62 * smoothStep(0.52, 0.85, cirrus + 0.22 * (ripple - 0.5)) * smoothStep(0.28, 0.62, z),
    );
    const bearingRad = Math.atan2(x, y);
    for (const cloud of clouds) color = addCumulus(color, cloud, bearingRad, z);
    return color;
  };
}
