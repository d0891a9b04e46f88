import { type Color, createGradient, type Gradient } from "../color";
import { getPatchNoise } from "../landscape/cover";
import { addHeight, addVectors, FULL_TURN_RAD, toDirection, type Vector } from "../math";
import { drawDisc, drawLine, drawShadow, drawStroke } from "./brush";
import type { DrawPlant, PlantContext } from "./sceneObject";

const STEM = createGradient("#4F7A45", "#9DB064");
const THRIFT_LEAVES = createGradient("#24503F", "#47794A", "#86AB62");
const THRIFT_FLOWERS = createGradient("#C4588A", "#E683AE", "#F5AECB", "#FDDDE9");
const PEBBLE = createGradient("#77746C", "#A9A395", "#E2DAC6");
const MAX_PETAL_DISTANCE_M = 9;

/** Returns a tuft of curved blades whose tone follows that of the ground. */
export function createGrass(heightM: number, bladeCount: number, colors: Gradient): DrawPlant {
  return ({ canvas, ground, getRandom }) => {
    const radiusM = Math.max(0.0075, ground.distanceM * 0.0011);
    const tuftTone = getPatchNoise(ground, 9) + ground.light * 0.6 + getRandom(-0.2, 0.12);
    for (let index = 0; index < bladeCount; index++) {
      const bearingRad = getRandom(0, FULL_TURN_RAD);
      const segmentLengthM = (heightM * getRandom(0.55, 1.2)) / 3;
      const curvatureRad = getRandom(0.1, 0.42);
      const tone = tuftTone + getRandom(-0.12, 0.12);
      let start = addVectors(ground, toDirection(bearingRad, 0), radiusM * 3);
      for (let segment = 0; segment < 3; segment++) {
        const end = addVectors(
          start,
          toDirection(bearingRad, Math.PI / 2 - curvatureRad * (segment + 1)),
          segmentLengthM,
        );
        drawStroke(canvas, {
          start,
          end,
          startRadiusM: radiusM * (1 - segment * 0.28),
          endRadiusM: radiusM * (0.72 - segment * 0.28),
          color: colors(tone + segment * 0.09),
        });
        start = end;
      }
    }
  };
}

/** Draws a leaning stem from near the plant's base, and returns its tip. */
function drawStem(
  { canvas, ground, getRandom }: PlantContext,
  heightM: number,
  spreadM: number,
): Vector {
  const bearingRad = getRandom(0, FULL_TURN_RAD);
  const offset = Math.sqrt(getRandom());
  const base = addVectors(ground, toDirection(bearingRad, 0), spreadM * offset);
  const tip = addVectors(
    base,
    toDirection(bearingRad, Math.PI / 2 - 0.5 * offset),
    heightM * getRandom(0.75, 1.15),
  );
  if (ground.distanceM < MAX_PETAL_DISTANCE_M)
    drawLine(canvas, base, tip, 0.003, STEM(getRandom()));
  return tip;
}

interface FlowerStyle {
  heightM: number;
  radiusM: number;
  headCount: number;
  petalCount: number;
  petals: Gradient;
  centerColor: Color;
}

/** Returns a clump of flat, open flowers. */
export function createFlower({
  heightM,
  radiusM,
  headCount,
  petalCount,
  petals,
  centerColor,
}: FlowerStyle): DrawPlant {
  return (context) => {
    const { canvas, ground, getRandom } = context;
    for (let head = 0; head < headCount; head++) {
      const center = drawStem(context, heightM, 0.13 + ground.distanceM * 0.012);
      const headRadiusM = radiusM * getRandom(0.8, 1.15);
      if (ground.distanceM > MAX_PETAL_DISTANCE_M) {
        drawDisc(
          canvas,
          center,
          Math.max(headRadiusM * 0.75, ground.distanceM * 0.0014),
          petals(getRandom(0.4, 1)),
        );
        continue;
      }
      const rotationRad = getRandom(0, FULL_TURN_RAD);
      const petalRadiusM = (headRadiusM * 2.1) / petalCount;
      for (let petal = 0; petal < petalCount; petal++) {
        const angleRad = rotationRad + (petal / petalCount) * FULL_TURN_RAD;
        // Each head tilts towards the viewer, so that a distant one is not seen edge-on.
        const tiltRad = 0.5 * Math.cos(angleRad - Math.atan2(ground.x, ground.y));
        const end = addVectors(center, toDirection(angleRad, tiltRad), headRadiusM - petalRadiusM);
        drawStroke(canvas, {
          start: center,
          end,
          startRadiusM: petalRadiusM * 0.6,
          endRadiusM: petalRadiusM,
          color: petals(0.6 + tiltRad),
        });
      }
      drawDisc(canvas, center, headRadiusM * 0.28, centerColor);
    }
  };
}

/** Draws a round head of small florets. */
function drawFlowerHead(
  { canvas, ground, getRandom }: PlantContext,
  center: Vector,
  radiusM: number,
  colors: Gradient,
): void {
  const tone = getRandom(0.1, 0.45);
  drawDisc(canvas, center, radiusM, colors(tone));
  drawDisc(canvas, addHeight(center, radiusM * 0.3), radiusM * 0.75, colors(tone + 0.22));
  if (ground.distanceM > MAX_PETAL_DISTANCE_M / 2) return;
  for (let index = 0; index < 8; index++) {
    const normal = toDirection(getRandom(0, FULL_TURN_RAD), getRandom(0, 1.3));
    drawDisc(
      canvas,
      addVectors(center, normal, radiusM * 0.8),
      radiusM * 0.33,
      colors(tone + 0.15 + normal.z * 0.42),
    );
  }
}

export function createRoundFlower(heightM: number, colors: Gradient): DrawPlant {
  return (context) => {
    const radiusM = Math.max(0.026, context.ground.distanceM * 0.0015);
    for (let index = 0; index < 4; index++)
      drawFlowerHead(context, drawStem(context, heightM, 0.14), radiusM, colors);
  };
}

export function drawThrift(context: PlantContext): void {
  const { canvas, ground, getRandom } = context;
  const radiusM = getRandom(0.13, 0.24);
  drawShadow(canvas, ground, radiusM * 1.8, 0.4);
  drawDisc(canvas, ground, radiusM * 0.7, THRIFT_LEAVES(0.2));
  for (let index = 0; index < 400 / (ground.distanceM + 2); index++) {
    const normal = toDirection(getRandom(0, FULL_TURN_RAD), getRandom(-0.2, 1.4));
    const start = addVectors(ground, normal, radiusM * 0.55);
    const end = addVectors(ground, normal, radiusM * 1.1);
    drawStroke(canvas, {
      start,
      end,
      startRadiusM: 0.011,
      endRadiusM: 0.003,
      color: THRIFT_LEAVES(normal.z * 0.5 + getRandom(0.2, 0.5)),
    });
  }
  const tips = Array.from({ length: Math.round(radiusM * 75) }, () =>
    drawStem(context, 0.29, radiusM * 0.8),
  );
  for (const tip of tips)
    drawFlowerHead(
      context,
      tip,
      Math.max(getRandom(0.026, 0.036), ground.distanceM * 0.0018),
      THRIFT_FLOWERS,
    );
}

export function drawPebble({ canvas, ground, sunDirection, getRandom }: PlantContext): void {
  const radiusM = 0.008 + 0.03 * getRandom() ** 3;
  const end = addVectors(ground, toDirection(getRandom(0, FULL_TURN_RAD), 0), radiusM);
  const tone = getRandom(0.1, 0.45);
  drawShadow(canvas, ground, radiusM * 2.2, 0.2);
  drawStroke(canvas, {
    start: ground,
    end,
    startRadiusM: radiusM,
    endRadiusM: radiusM * 0.75,
    color: PEBBLE(tone),
  });
  drawLine(
    canvas,
    addVectors(ground, sunDirection, radiusM * 0.3),
    addVectors(end, sunDirection, radiusM * 0.2),
    radiusM * 0.62,
    PEBBLE(tone + 0.42),
  );
}
