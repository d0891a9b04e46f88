import type { FastifyMultipartBaseOptions, MultipartFile } from "@fastify/multipart";
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_COUNT,
  MAX_REPORT_JSON_BYTES,
} from "@glannau/core/reports/limits";
import { REPORT_PART_NAME } from "@glannau/core/reports/report";
import type { FastifyRequest } from "fastify";

import { describeError } from "../describeError";
import { createMediaTypeError, HttpError } from "../http/httpError";
import { formatByteLimit } from "../http/limits";
import { createReportError } from "./reportError";

/** The bytes of each part of a multipart body, by part name. */
export type Parts = Map<string, Buffer>;

export const MULTIPART_OPTIONS: FastifyMultipartBaseOptions = {
  // Clients send the report part as either a field or a file; this reads both as files.
  isPartAFile: () => true,
  // One byte over, so that `readPart` sees the excess and refuses without waiting for the part's end.
  limits: { fileSize: MAX_PHOTO_BYTES + 1 },
};

async function readPart({ fieldname, file }: MultipartFile): Promise<Buffer> {
  const isReport = fieldname === REPORT_PART_NAME;
  const maxBytes = isReport ? MAX_REPORT_JSON_BYTES : MAX_PHOTO_BYTES;
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of file as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new HttpError(
        413,
        isReport ? "payloadTooLarge" : "photoTooLarge",
        `Part ${fieldname} exceeds the limit of ${formatByteLimit(maxBytes)}`,
      );
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Reads the multipart body of `request` into memory. Throws `HttpError` as soon as it passes a
 * limit.
 */
export async function readParts(request: FastifyRequest): Promise<Parts> {
  if (!request.isMultipart()) throw createMediaTypeError(request);

  const parts: Parts = new Map();
  let photoCount = 0;
  try {
    for await (const part of request.files()) {
      if (parts.has(part.fieldname)) throw new Error(`two parts are named ${part.fieldname}`);
      if (part.fieldname !== REPORT_PART_NAME) photoCount += 1;
      if (photoCount > MAX_PHOTO_COUNT) throw createReportError({ photoIds: "tooManyPhotos" });
      parts.set(part.fieldname, await readPart(part));
    }
    return parts;
  } catch (error) {
    // Discard the rest of the body: a client that is blocked writing it never reads the refusal.
    request.raw.unpipe().resume();
    if (error instanceof HttpError) throw error;
    throw new HttpError(
      422,
      "validationFailed",
      `Malformed multipart body: ${describeError(error)}`,
    );
  }
}

/** Removes the report part from `parts`, leaving the photos, and returns its parsed JSON. */
export function extractReportJson(parts: Parts): unknown {
  const bytes = parts.get(REPORT_PART_NAME);
  if (!bytes) throw new HttpError(422, "validationFailed", `No part is named ${REPORT_PART_NAME}`);

  parts.delete(REPORT_PART_NAME);
  try {
    return JSON.parse(bytes.toString());
  } catch (error) {
    throw new HttpError(
      422,
      "validationFailed",
      `Part ${REPORT_PART_NAME} is not JSON: ${describeError(error)}`,
    );
  }
}
