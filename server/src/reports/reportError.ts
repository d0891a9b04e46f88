import { COAST_LIMIT_M } from "@glannau/core/geo/coast";
import type { ReportErrorCode, ReportFieldErrors } from "@glannau/core/reports/fieldErrors";
import * as limits from "@glannau/core/reports/limits";

import { HttpError } from "../http/httpError";

const REASONS: Record<ReportErrorCode, string> = {
  locationRequired: "needs lat and lon as numbers",
  locationOutsideCoast: `must be within ${COAST_LIMIT_M / 1000} km of the Welsh shoreline`,
  dateInvalid: "must be an ISO 8601 time with a UTC offset",
  dateInFuture: "must not be in the future",
  dateTooOld: `must be at most ${limits.MAX_REPORT_AGE_YEARS} year ago`,
  countOutOfRange: `must be an integer from ${limits.MIN_COUNT} to ${limits.MAX_COUNT}`,
  photoRequired: "must have at least 1 photo for archaeology",
  tooManyPhotos: `must have at most ${limits.MAX_PHOTO_COUNT} photos`,
  photoOrNotesRequired: "must not be empty if there is no speciesId and no photo",
  notesTooLong: `must have at most ${limits.MAX_NOTES_LENGTH} characters`,
  nameRequired: "is required",
  nameTooLong: `must have at most ${limits.MAX_NAME_LENGTH} characters`,
  emailInvalid: "must be an e-mail address",
  consentRequired: "must be true",
  invalid: "does not match its schema in /openapi.json",
};

/** Returns a 422 error with codes for the app in `fields`, and the broken rules in `message`. */
export function createReportError(fields: ReportFieldErrors): HttpError {
  const reasons = Object.entries(fields).map(([field, code]) => `${field} ${REASONS[code]}`);
  return new HttpError(422, "validationFailed", reasons.join("; "), fields);
}
