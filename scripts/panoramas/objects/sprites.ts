import sharp, { type OutputInfo } from "sharp";

import type { Canvas } from "../canvas";
import { applyHaze } from "../color";
import { addHeight, getDotProduct, getLength, toDirection, toPoint, type Vector } from "../math";
import type { SpritePlacement } from "../scenes/sceneDesign";
import { getGround, type Terrain } from "../terrain/terrain";
import { drawShadow } from "./brush";
import type { SceneObject } from "./sceneObject";
import { getSpritePng, SPRITE_SOURCES } from "./spriteSources";

/** A sprite is filtered at its final size and then enlarged, so that nearest-pixel sampling is smooth. */
const OVERSAMPLING = 4;

/** Draws the RGBA `image` on a plane that faces the eye, with the middle of its bottom edge at `base`. */
function drawImage(
  canvas: Canvas,
  { data, info }: { data: Buffer; info: OutputInfo },
  base: Vector,
): void {
  const forward = canvas.getDirectionTo(base);
  const bearingRad = Math.atan2(forward.x, forward.y);
  const right = toDirection(bearingRad + Math.PI / 2, 0);
  const up = toDirection(bearingRad, Math.asin(forward.z) + Math.PI / 2);
  const texelAngleRad = canvas.pixelAngleRad / OVERSAMPLING;
  const coneRadiusRad = getLength(info.width / 2, info.height) * texelAngleRad;
  const distanceM = canvas.getDistanceToM(base);

  canvas.visitCone(
    forward,
    coneRadiusRad,
    canvas.getOcclusionDepthM(base),
    (pixelIndex, direction) => {
      const scale = 1 / (getDotProduct(direction, forward) * texelAngleRad);
      const column = Math.floor(info.width / 2 + getDotProduct(direction, right) * scale);
      const row = Math.floor(info.height - getDotProduct(direction, up) * scale);
      if (column < 0 || column >= info.width || row < 0 || row >= info.height) return;

      const offset = (row * info.width + column) * 4;
      const [red, green, blue, alpha] = data.subarray(offset, offset + 4);
      canvas.blendPixel(pixelIndex, applyHaze({ red, green, blue }, distanceM * 0.6), alpha / 255);
    },
  );
}

export async function createSprite(
  canvas: Canvas,
  terrain: Terrain,
  placement: SpritePlacement,
): Promise<SceneObject> {
  const { name, altitudeM, isMirrored = false, scale = 1 } = placement;
  const ground = getGround(terrain, toPoint(placement));
  const base = altitudeM === undefined ? ground : { ...ground, z: terrain.eye.z + altitudeM };
  const widthM = SPRITE_SOURCES[name].widthM * scale;
  const widthPx = Math.ceil(widthM / canvas.getDistanceToM(base) / canvas.pixelAngleRad);
  const png = await sharp(await getSpritePng(name))
    .resize(widthPx)
    .flop(isMirrored)
    .toBuffer();
  const image = await sharp(png)
    .resize(widthPx * OVERSAMPLING)
    .raw()
    .toBuffer({ resolveWithObject: true });

  return {
    distanceM: ground.distanceM,
    draw() {
      if (altitudeM === undefined && ground.shoreDistanceM > 0)
        drawShadow(canvas, addHeight(base, widthM * 0.03), widthM * 0.55, 0.35);
      drawImage(canvas, image, base);
    },
  };
}
