import { createGradient, type Gradient, mixColors, parseColor } from "../color";
import { getPatchNoise } from "../landscape/cover";
import {
  addHeight,
  addVectors,
  FULL_TURN_RAD,
  getDotProduct,
  normalizeVector,
  smoothStep,
  toDirection,
  type Vector,
} from "../math";
import { getNoise3d } from "../noise";
import { drawDisc, drawShadow, drawStroke } from "./brush";
import type { DrawPlant, PlantContext } from "./sceneObject";

const MIN_SPRIG_RADIUS_M = 0.015;
/** Distant sprigs are drawn larger and fewer, at about this angular radius. */
const MIN_SPRIG_RADIUS_RAD = 0.0019;
const MAX_DETAIL_DISTANCE_M = 5;
const DISTANT_HEATH = parseColor("#7F8563");
const DEAD_WOOD = createGradient("#5E554B", "#968B7A", "#C4BAA5");

interface ShrubStyle {
  radiusM: number;
  foliage: Gradient;
  flowers: Gradient;
  /** Roughly the share of sprigs in flower. */
  flowerShare: number;
  /** Heather flowers in spikes, and gorse in clusters among its spines. */
  kind: "heather" | "gorse";
  deadBranchCount?: number;
}

interface Sprig {
  start: Vector;
  direction: Vector;
  radiusM: number;
  /** From 0 in shade to 1 in full sun. */
  tone: number;
  hasFlowers: boolean;
}

function getRandomOffset({ getRandom }: PlantContext): Vector {
  return { x: getRandom(-1, 1), y: getRandom(-1, 1), z: getRandom(-1, 1) };
}

function drawHeatherSprig(
  context: PlantContext,
  style: ShrubStyle,
  { start, direction, radiusM, tone, hasFlowers }: Sprig,
): void {
  const { canvas, ground } = context;
  const end = addVectors(start, direction, radiusM * 6.5);
  drawStroke(canvas, {
    start,
    end,
    startRadiusM: radiusM,
    endRadiusM: radiusM * 0.25,
    color: style.foliage(tone),
  });
  if (!hasFlowers) return;

  const spikeStart = addVectors(start, direction, radiusM * 2.8);
  drawStroke(canvas, {
    start: spikeStart,
    end,
    startRadiusM: radiusM,
    endRadiusM: radiusM * 0.45,
    color: style.flowers(tone),
  });
  if (ground.distanceM > MAX_DETAIL_DISTANCE_M) return;
  for (let index = 0; index < 5; index++) {
    const center = addVectors(
      addVectors(spikeStart, direction, radiusM * index * 0.9),
      getRandomOffset(context),
      radiusM * 0.55,
    );
    drawDisc(
      canvas,
      center,
      radiusM * (0.62 - index * 0.05),
      style.flowers(tone + 0.06 + index * 0.045),
    );
  }
}

function drawGorseSprig(
  context: PlantContext,
  style: ShrubStyle,
  { start, direction, radiusM, tone, hasFlowers }: Sprig,
): void {
  const { canvas, ground } = context;
  const isDetailed = ground.distanceM < MAX_DETAIL_DISTANCE_M;
  const lengthM = Math.min(radiusM * 6, 0.25 + radiusM);
  const center = addVectors(start, direction, lengthM * 0.5);
  for (let index = 0; index < (isDetailed ? 3 : 1); index++) {
    const end = addVectors(
      addVectors(start, direction, lengthM),
      getRandomOffset(context),
      lengthM * 0.4,
    );
    drawStroke(canvas, {
      start,
      end,
      startRadiusM: radiusM,
      endRadiusM: 0,
      color: style.foliage(tone - 0.2 + index * 0.17),
    });
  }
  if (!hasFlowers) return;
  for (let index = 0; index < (isDetailed ? 3 : 1); index++) {
    drawDisc(
      canvas,
      addVectors(center, getRandomOffset(context), radiusM * 1.2),
      radiusM * (isDetailed ? 0.9 : 1.2),
      style.flowers(tone + index * 0.12),
    );
  }
}

/** Returns the sprigs on the side of a dome that faces the viewer, furthest first. */
function createSprigs(
  { canvas, ground, sunDirection, getRandom }: PlantContext,
  style: ShrubStyle,
  center: Vector,
  domeRadiusM: number,
): Sprig[] {
  const radiusM = Math.min(
    domeRadiusM * 0.5,
    Math.max(MIN_SPRIG_RADIUS_M, ground.distanceM * MIN_SPRIG_RADIUS_RAD),
  );
  const viewDirection = canvas.getDirectionTo(center);
  const baseTone =
    getRandom(0.06, 0.34) + 0.5 * (getPatchNoise(ground, 11) - 0.5) + 0.35 * ground.light;

  return Array.from({ length: Math.ceil(4 + 1.05 * (domeRadiusM / radiusM) ** 2) }, () =>
    toDirection(getRandom(0, FULL_TURN_RAD), Math.asin(getRandom(-0.45, 1))),
  )
    .filter((normal) => getDotProduct(normal, viewDirection) < 0.3)
    .sort(
      (first, second) => getDotProduct(second, viewDirection) - getDotProduct(first, viewDirection),
    )
    .map((normal) => {
      const lobe = getNoise3d(
        normal.x * 2.2 + center.x * 9,
        normal.y * 2.2 + center.y * 9,
        normal.z * 2.2,
      );
      return {
        start: addVectors(
          center,
          { x: normal.x, y: normal.y, z: normal.z * 0.75 },
          domeRadiusM * (0.72 + 0.4 * lobe),
        ),
        direction: normalizeVector(addHeight(normal, getRandom(0.5, 1.3))),
        radiusM,
        tone:
          baseTone +
          0.32 * normal.z +
          0.2 * getDotProduct(normal, sunDirection) +
          0.25 * lobe +
          getRandom(-0.1, 0.1),
        hasFlowers:
          getRandom(0, 0.5) + (1 - lobe) * 0.5 < style.flowerShare * (0.62 + 0.55 * normal.z),
      };
    });
}

function drawDeadBranch(context: PlantContext, center: Vector, domeRadiusM: number): void {
  const { canvas, getRandom } = context;
  const direction = toDirection(getRandom(0, FULL_TURN_RAD), getRandom(0.5, 1.3));
  const color = DEAD_WOOD(getRandom());
  const fork = addVectors(center, direction, domeRadiusM * 1.05);
  drawStroke(canvas, {
    start: addVectors(center, direction, domeRadiusM * 0.75),
    end: fork,
    startRadiusM: 0.006,
    endRadiusM: 0.004,
    color,
  });
  for (let index = 0; index < 3; index++) {
    const end = addVectors(addVectors(fork, direction, 0.09), getRandomOffset(context), 0.07);
    drawStroke(canvas, { start: fork, end, startRadiusM: 0.004, endRadiusM: 0.001, color });
  }
}

/** Returns `style` as it looks from `distanceM`, where flowers and foliage merge. */
function fadeStyle(style: ShrubStyle, distanceM: number): ShrubStyle {
  const fraction = 0.36 * smoothStep(5, 70, distanceM);
  return {
    ...style,
    foliage: (tone) => mixColors(style.foliage(tone), DISTANT_HEATH, fraction * 0.6),
    flowers: (tone) => mixColors(style.flowers(tone), DISTANT_HEATH, fraction),
  };
}

export function createShrub(nearStyle: ShrubStyle): DrawPlant {
  const drawSprig = nearStyle.kind === "heather" ? drawHeatherSprig : drawGorseSprig;
  return (context) => {
    const { canvas, ground, sunDirection, getRandom } = context;
    const style = fadeStyle(nearStyle, ground.distanceM);
    const domeRadiusM =
      style.radiusM * getRandom(0.7, 1.25) + Math.min(0.55, ground.distanceM * 0.005);
    const center = addHeight(ground, domeRadiusM * 0.25);
    drawShadow(
      canvas,
      addVectors(ground, { ...sunDirection, z: 0 }, -domeRadiusM * 0.4),
      domeRadiusM * 1.6,
      0.5,
    );
    drawDisc(canvas, center, domeRadiusM * 0.72, style.foliage(0.12));
    for (const sprig of createSprigs(context, style, center, domeRadiusM))
      drawSprig(context, style, sprig);

    if (ground.distanceM > 3 * MAX_DETAIL_DISTANCE_M) return;
    for (let index = 0; index < (style.deadBranchCount ?? 0); index++)
      drawDeadBranch(context, center, domeRadiusM);
  };
}
