import { MAX_PHOTO_EDGE_PX, MAX_PHOTO_PIXELS } from "@glannau/core/reports/limits";

import { HttpError } from "../http/httpError";
import { encodeJpeg } from "../images/encodeJpeg";
import type { Parts } from "./multipart";
import type { EncodedPhoto } from "./photoQueries";

const JPEG_QUALITY = 88;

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
    const jpeg = await encodeJpeg(bytes, {
      label: `Photo ${photoId}`,
      inputFormats: ["JPEG", "PNG", "WebP"],
      maxInputPixels: MAX_PHOTO_PIXELS,
      maxEdgePx: MAX_PHOTO_EDGE_PX,
      quality: JPEG_QUALITY,
    });
    photos.push({ photoId, jpeg });
  }
  return photos;
}
