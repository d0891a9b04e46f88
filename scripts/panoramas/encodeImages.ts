import sharp from "sharp";

import type { Canvas } from "./canvas";
import { addVectors, normalizeVector, toDirection, toRadians } from "./math";

const MAX_PANORAMA_BYTES = 600_000;
const WEBP_QUALITIES = [80, 72, 64, 56, 48, 40];
const PREVIEW_SIZE_PX = 640;
const PREVIEW_PITCH_DEG = -10;
const PREVIEW_FIELD_OF_VIEW_DEG = 56;

/** Returns `canvas` as WebP, at the highest quality that fits `MAX_PANORAMA_BYTES`. */
export async function encodePanorama({ pixels, width, height }: Canvas): Promise<Buffer> {
  for (const quality of WEBP_QUALITIES) {
    const image = await sharp(pixels, { raw: { width, height, channels: 3 } })
      .webp({ quality, preset: "photo" })
      .toBuffer();
    if (image.length <= MAX_PANORAMA_BYTES) return image;
  }
  throw new Error(
    `The panorama exceeds ${MAX_PANORAMA_BYTES} bytes at quality ${WEBP_QUALITIES.at(-1)}`,
  );
}

/** Returns a square perspective view towards `yawDeg`, as WebP. */
export function encodePreview(canvas: Canvas, yawDeg: number): Promise<Buffer> {
  const sizePx = PREVIEW_SIZE_PX * 3;
  const forward = toDirection(toRadians(yawDeg), toRadians(PREVIEW_PITCH_DEG));
  const right = toDirection(toRadians(yawDeg + 90), 0);
  const down = toDirection(toRadians(yawDeg), toRadians(PREVIEW_PITCH_DEG - 90));
  const planeSize = 2 * Math.tan(toRadians(PREVIEW_FIELD_OF_VIEW_DEG / 2));
  const pixels = new Uint8Array(sizePx * sizePx * 3);

  for (let row = 0; row < sizePx; row++) {
    const rowCenter = addVectors(forward, down, (row / sizePx - 0.5) * planeSize);
    for (let column = 0; column < sizePx; column++) {
      const direction = normalizeVector(
        addVectors(rowCenter, right, (column / sizePx - 0.5) * planeSize),
      );
      const offset = canvas.getPixelIndex(direction) * 3;
      pixels.set(canvas.pixels.subarray(offset, offset + 3), (row * sizePx + column) * 3);
    }
  }
  return sharp(pixels, { raw: { width: sizePx, height: sizePx, channels: 3 } })
    .resize(PREVIEW_SIZE_PX)
    .webp()
    .toBuffer();
}
