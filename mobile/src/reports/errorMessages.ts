import { COAST_LIMIT_M } from "@glannau/core/geo/coast";
import { type ReportErrorCode, toReportErrorCode } from "@glannau/core/reports/fieldErrors";
import {
  MAX_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHOTO_COUNT,
  MIN_COUNT,
} from "@glannau/core/reports/limits";
import type { TFunction } from "i18next";

import type { UploadErrorCode } from "./queue/uploadError";

const LIMITS = {
  coastLimitKm: COAST_LIMIT_M / 1000,
  minCount: MIN_COUNT,
  maxCount: MAX_COUNT,
  maxPhotoCount: MAX_PHOTO_COUNT,
  maxNotesLength: MAX_NOTES_LENGTH,
  maxNameLength: MAX_NAME_LENGTH,
};

function isFieldErrorCode(code: UploadErrorCode): code is ReportErrorCode {
  return toReportErrorCode(code) === code;
}

/** Returns the text for a field's error code, or for the reason that an upload failed. */
export function getErrorMessage(code: UploadErrorCode, t: TFunction): string {
  return isFieldErrorCode(code)
    ? t(`reports.fieldErrors.${code}`, LIMITS)
    : t(`reports.uploadErrors.${code}`);
}
