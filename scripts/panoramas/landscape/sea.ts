import { type Color, createGradient, mixColors, parseColor } from "../color";
import { smoothStep, type Vector } from "../math";
import { getFractalNoise, getNoise3d } from "../noise";
import type { Ground } from "../terrain/terrain";

const SEA = createGradient("#B4D4D0", "#7DBABE", "#44A1AC", "#238C9B", "#147888", "#0D6170");
const SHALLOWS = createGradient("#3DB0B2", "#63CFC0", "#BFE3CB");
const RIPPLE = parseColor("#CDEBE6");
const TROUGH = parseColor("#0E6678");
const GLITTER = parseColor("#FFF6DF");
const FOAM = parseColor("#F8FCF8");
const MAX_SURF_DISTANCE_M = 6000;

function addRipples(color: Color, { x, y }: Vector, nearness: number, sunWeight: number): Color {
  const ripple = getNoise3d(x * 36, y * 36, nearness * 165);
  const patch = getNoise3d(x * 7, y * 7, nearness * 22);
  const strength = smoothStep(0.03, 0.3, nearness);
  const threshold = 0.86 - 0.12 * patch - 0.08 * sunWeight;
  const troughColor = mixColors(color, TROUGH, 0.2 * strength * smoothStep(0.27, 0.2, ripple));
  return mixColors(
    troughColor,
    mixColors(RIPPLE, GLITTER, sunWeight),
    0.5 * strength * smoothStep(threshold, threshold + 0.07, ripple),
  );
}

function addSurf(color: Color, { x, y, shoreDistanceM, beachWeight, distanceM }: Ground): Color {
  // Distant surf is drawn wider, or it would be thinner than a pixel.
  const scaleM = (7 + distanceM * 0.016) * (1 + 0.5 * beachWeight);
  const offshore = -shoreDistanceM / scaleM;
  if (offshore > 9 || distanceM > MAX_SURF_DISTANCE_M) return color;

  const shallowness = smoothStep(9, 0, offshore) ** 2;
  const waterColor = mixColors(
    color,
    SHALLOWS(shallowness * (0.45 + 0.55 * beachWeight)),
    shallowness * (0.45 + 0.5 * beachWeight),
  );
  const noise = getFractalNoise(x / 11, y / 11);
  const edge = smoothStep(0.1, -0.1, offshore - (noise * 1.7 - 0.3) * (1 - 0.6 * beachWeight));
  const breaker =
    smoothStep(0.8, 0.95, Math.sin(offshore * 5 + noise * 3)) *
    smoothStep(0, 0.15, noise - 0.12 - offshore * 0.13);
  return mixColors(waterColor, FOAM, Math.max(0.92 * edge, 0.75 * breaker));
}

export function getSeaColor(ground: Ground, direction: Vector, sunDirection: Vector): Color {
  const { x, y, z } = direction;
  const nearness = Math.sqrt(Math.abs(z)) * 1.55;
  const current = getNoise3d(x * 4, y * 4, nearness * 30) - 0.5;
  const sunWeight = smoothStep(0.68, 0.82, x * sunDirection.x + y * sunDirection.y);
  const color = mixColors(SEA(nearness + current * 0.09), GLITTER, 0.2 * sunWeight);
  return addSurf(addRipples(color, direction, nearness, sunWeight), ground);
}
