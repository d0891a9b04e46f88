import { createGradient, type Gradient } from "../color";
import { addVectors, FULL_TURN_RAD, toDirection, type Vector } from "../math";
import { drawDisc, drawStroke } from "./brush";
import type { PlantContext } from "./sceneObject";

const MAX_DETAIL_DISTANCE_M = 5;
const DEAD_WOOD = createGradient("#5E554B", "#968B7A", "#C4BAA5");

export interface ShrubStyle {
  radiusM: number;
  foliage: Gradient;
  flowers: Gradient;
  /** Roughly the share of sprigs in flower. */
  flowerShare: number;
  /** Heather flowers in spikes, and gorse in clusters among its spines. */
  kind: "heather" | "gorse";
  deadBranchCount?: number;
}

export interface Sprig {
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

export function drawHeatherSprig(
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

export function drawGorseSprig(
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

export function drawDeadBranch(context: PlantContext, center: Vector, domeRadiusM: number): void {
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
