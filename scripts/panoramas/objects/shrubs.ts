import { mixColors, parseColor } from "../color";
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
import { drawDisc, drawShadow } from "./brush";
import type { DrawPlant, PlantContext } from "./sceneObject";
import {
  drawDeadBranch,
  drawGorseSprig,
  drawHeatherSprig,
  type ShrubStyle,
  type Sprig,
} from "./shrubParts";

const MIN_SPRIG_RADIUS_M = 0.015;
/** Distant sprigs are drawn larger and fewer, at about this angular radius. */
const MIN_SPRIG_RADIUS_RAD = 0.0019;
const MAX_BRANCH_DISTANCE_M = 15;
const DISTANT_HEATH = parseColor("#7F8563");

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

    if (ground.distanceM > MAX_BRANCH_DISTANCE_M) return;
    for (let index = 0; index < (style.deadBranchCount ?? 0); index++)
      drawDeadBranch(context, center, domeRadiusM);
  };
}
