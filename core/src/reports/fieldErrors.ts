import type { z } from "zod";

/** The stable reasons for refusing a report field. The app has a translation of each. */
export const REPORT_ERROR_CODES = [
  "locationRequired",
  "locationOutsideCoast",
  "dateInvalid",
  "dateInFuture",
  "dateTooOld",
  "countOutOfRange",
  "photoRequired",
  "tooManyPhotos",
  "photoOrNotesRequired",
  "notesTooLong",
  "nameRequired",
  "nameTooLong",
  "emailInvalid",
  "consentRequired",
  // A value that the form cannot produce, such as a malformed id.
  "invalid",
] as const;

export type ReportErrorCode = (typeof REPORT_ERROR_CODES)[number];

/** Error codes by field name. `lat` and `lon` share the name `location`. */
export type ReportFieldErrors = Record<string, ReportErrorCode>;

/** Returns `value` if it is a known code, and otherwise `invalid`. */
export function toReportErrorCode(value: string): ReportErrorCode {
  return REPORT_ERROR_CODES.find((code) => code === value) ?? "invalid";
}

/** Returns the code of the first of `issues` for each field. */
export function getReportFieldErrors(issues: readonly z.core.$ZodIssue[]): ReportFieldErrors {
  const errors: ReportFieldErrors = {};
  for (const { path, message } of issues) {
    const key = String(path.at(0) ?? "report");
    errors[key === "lat" || key === "lon" ? "location" : key] ??= toReportErrorCode(message);
  }
  return errors;
}
