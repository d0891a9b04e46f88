import sharp from "sharp";

import { describeError } from "../database/describeError";
import { HttpError } from "../http/httpError";

export const MEDIA_KINDS = ["photo", "panorama"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** 4096 px is the widest texture that every phone's WebGL accepts. */
const MAX_EDGES_PX: Record<MediaKind, number> = { photo: 2048, panorama: 4096 };
/** Allows a panorama of 16384×8192. */
const MAX_INPUT_PIXELS = 150_000_000;
const INPUT_FORMATS = ["jpeg", "png", "webp", "tiff"];
const PANORAMA_ASPECT_RATIO = 2;
const ASPECT_RATIO_TOLERANCE = 0.01;
const JPEG_QUALITY = 82;

async function checkImageHeader(bytes: Buffer, kind: MediaKind): Promise<void> {
  const {
    format,
    autoOrient: { width, height },
  } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!INPUT_FORMATS.includes(format)) throw new Error(`its format is ${format}`);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new HttpError(
      413,
      "photoTooLarge",
      `The image is ${width}×${height}: the limit is ${MAX_INPUT_PIXELS / 1e6} megapixels`,
    );
  }
  if (
    kind === "panorama" &&
    Math.abs(width / height - PANORAMA_ASPECT_RATIO) > ASPECT_RATIO_TOLERANCE
  ) {
    throw new HttpError(
      422,
      "photoInvalid",
      `The image is ${width}×${height}: a panorama must be twice as wide as it is high`,
    );
  }
}

/** Re-encodes an editor's upload as an upright JPEG with no metadata, reduced to fit a phone. */
export async function encodeMedia(bytes: Buffer, kind: MediaKind): Promise<Buffer> {
  try {
    await checkImageHeader(bytes, kind);
    return await sharp(bytes)
      .autoOrient()
      .resize(MAX_EDGES_PX[kind], MAX_EDGES_PX[kind], { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw new HttpError(
      422,
      "photoInvalid",
      `The file is not a complete JPEG, PNG, WebP or TIFF image: ${describeError(error)}`,
    );
  }
}
