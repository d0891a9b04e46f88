import sharp from "sharp";

import { HttpError } from "../http/httpError";
import { encodeJpeg } from "../images/encodeJpeg";

export const MEDIA_KINDS = ["photo", "panorama"] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** 4096 px is the widest texture that every phone's WebGL accepts. */
const MAX_EDGES_PX: Record<MediaKind, number> = { photo: 2048, panorama: 4096 };
/** Allows a panorama of 16384×8192. */
const MAX_INPUT_PIXELS = 150_000_000;
const PANORAMA_ASPECT_RATIO = 2;
const ASPECT_RATIO_TOLERANCE = 0.01;
const JPEG_QUALITY = 82;

async function checkPanoramaAspectRatio(bytes: Buffer): Promise<void> {
  const { width, height } = (await sharp(bytes).metadata()).autoOrient;
  if (Math.abs(width / height - PANORAMA_ASPECT_RATIO) > ASPECT_RATIO_TOLERANCE) {
    throw new HttpError(
      422,
      "photoInvalid",
      `The image is ${width}×${height}: a panorama must be twice as wide as it is high`,
    );
  }
}

/** Re-encodes an editor's upload as an upright JPEG with no metadata, reduced to fit a phone. */
export async function encodeMedia(bytes: Buffer, kind: MediaKind): Promise<Buffer> {
  const jpeg = await encodeJpeg(bytes, {
    label: "The file",
    inputFormats: ["JPEG", "PNG", "WebP", "TIFF"],
    maxInputPixels: MAX_INPUT_PIXELS,
    maxEdgePx: MAX_EDGES_PX[kind],
    quality: JPEG_QUALITY,
  });
  if (kind === "panorama") await checkPanoramaAspectRatio(bytes);
  return jpeg;
}
