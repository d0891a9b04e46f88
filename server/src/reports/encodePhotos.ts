import { MAX_PHOTO_EDGE_PX, MAX_PHOTO_PIXELS } from "@glannau/core/reports/limits";
import sharp from "sharp";

import { describeError } from "../database/describeError";
import { HttpError } from "../http/httpError";
import type { Parts } from "./multipart";
import type { EncodedPhoto } from "./photoQueries";

const PHOTO_FORMATS = ["jpeg", "png", "webp"];
const JPEG_QUALITY = 88;

async function encodePhoto(photoId: string, bytes: Buffer): Promise<Buffer> {
  // Reading the header decodes no pixels.
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!PHOTO_FORMATS.includes(format)) throw new Error(`its format is ${format}`);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new HttpError(
      413,
      "photoTooLarge",
      `Photo ${photoId} is ${width}×${height}: the limit is ${MAX_PHOTO_PIXELS / 1e6} megapixels`,
    );
  }
  // sharp writes no EXIF, XMP or IPTC metadata unless asked to.
  return sharp(bytes)
    .autoOrient()
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/**
 * Re-encodes each of `parts` as an upright JPEG with no metadata. Throws `HttpError` if any is
 * undeclared, too large or not a complete image.
 */
export async function encodePhotos(
  parts: Parts,
  declaredPhotoIds: string[],
): Promise<EncodedPhoto[]> {
  const photos: EncodedPhoto[] = [];
  for (const [photoId, bytes] of parts) {
    if (!declaredPhotoIds.includes(photoId)) {
      throw new HttpError(
        422,
        "photoNotDeclared",
        `Photo ${photoId} is not in the report's photoIds`,
      );
    }
    try {
      photos.push({ photoId, jpeg: await encodePhoto(photoId, bytes) });
    } catch (error) {
      if (error instanceof HttpError) throw error;
      throw new HttpError(
        422,
        "photoInvalid",
        `Photo ${photoId} is not a complete JPEG, PNG or WebP image: ${describeError(error)}`,
      );
    }
  }
  return photos;
}
