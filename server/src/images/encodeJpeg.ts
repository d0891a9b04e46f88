import sharp from "sharp";

import { describeError } from "../describeError";
import { HttpError } from "../http/httpError";

const ALTERNATIVES_FORMAT = new Intl.ListFormat("en-GB", { type: "disjunction" });

interface EncodeOptions {
  /** Names the image at the start of an error message. */
  label: string;
  inputFormats: ("JPEG" | "PNG" | "WebP" | "TIFF")[];
  maxInputPixels: number;
  maxEdgePx: number;
  /** From 1 to 100. */
  quality: number;
}

/** Checks the format and size of `bytes` without decoding any pixels. */
async function checkHeader(
  bytes: Buffer,
  { label, inputFormats, maxInputPixels }: EncodeOptions,
): Promise<void> {
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!inputFormats.some((name) => name.toLowerCase() === format)) {
    throw new Error(`its format is ${format}`);
  }
  if (width * height > maxInputPixels) {
    throw new HttpError(
      413,
      "photoTooLarge",
      `${label} is ${width}×${height}: the limit is ${maxInputPixels / 1e6} megapixels`,
    );
  }
}

/**
 * Re-encodes the upload `bytes` as an upright JPEG of at most `maxEdgePx`, with no metadata. Throws
 * `HttpError` if it is too large, incomplete or not in one of `inputFormats`.
 */
export async function encodeJpeg(bytes: Buffer, options: EncodeOptions): Promise<Buffer> {
  const { label, inputFormats, maxEdgePx, quality } = options;
  try {
    await checkHeader(bytes, options);
    // sharp writes no EXIF, XMP or IPTC metadata by default.
    return await sharp(bytes)
      .autoOrient()
      .resize(maxEdgePx, maxEdgePx, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality })
      .toBuffer();
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw new HttpError(
      422,
      "photoInvalid",
      `${label} is not a complete ${ALTERNATIVES_FORMAT.format(inputFormats)} image: ${describeError(error)}`,
    );
  }
}
