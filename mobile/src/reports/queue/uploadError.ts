import { REPORT_ERROR_CODES, toReportErrorCode } from "@glannau/core/reports/fieldErrors";

import { ApiError, type ApiFailure } from "@/network/apiClient";

/** Failures that say nothing about the report itself, so the same request can succeed later. */
const TRANSIENT_ERROR_CODES = [
  "network",
  "timeout",
  "invalidResponse",
  "rateLimited",
  "serverError",
  "unexpected",
] as const;

export const UPLOAD_ERROR_CODES = [
  ...TRANSIENT_ERROR_CODES,
  ...REPORT_ERROR_CODES,
  "photoMissing",
  "photoInvalid",
  "photoTooLarge",
  "refused",
] as const;

export type UploadErrorCode = (typeof UPLOAD_ERROR_CODES)[number];

export class MissingPhotoError extends Error {}

export function isTransientError(code: UploadErrorCode | undefined): boolean {
  return TRANSIENT_ERROR_CODES.some((transientCode) => transientCode === code);
}

function getApiErrorCode(failure: ApiFailure): UploadErrorCode {
  if (failure.kind !== "status") return failure.kind;

  const { status, body } = failure;
  if (status === 408) return "timeout";
  if (status === 429) return "rateLimited";
  if (status >= 500) return "serverError";
  if (status < 400) return "invalidResponse";
  // A proxy's 413 has no error body, and only a photo is large enough to cause one.
  if (status === 413) return "photoTooLarge";
  if (body?.code === "photoInvalid") return "photoInvalid";

  const fieldCode = Object.values(body?.fields ?? {}).at(0);
  return fieldCode === undefined ? "refused" : toReportErrorCode(fieldCode);
}

/** Returns the code that is stored in `Report.error`, and translated when it is shown. */
export function getUploadErrorCode(error: unknown): UploadErrorCode {
  if (error instanceof ApiError) return getApiErrorCode(error.failure);
  return error instanceof MissingPhotoError ? "photoMissing" : "unexpected";
}
