import { z } from "zod";

import { isWithinCoastLimit } from "../geo/coast";
import { getReportFieldErrors, type ReportErrorCode, type ReportFieldErrors } from "./fieldErrors";
import {
  FORM_TIME_TOLERANCE,
  MAX_REPORT_AGE_YEARS,
  SERVER_TIME_TOLERANCE,
  type TimeTolerance,
} from "./limits";
import { type ReportFields, reportFieldsSchema, reportRequestSchema } from "./report";

interface ReportRule {
  /** The field that shows the error. */
  field: keyof ReportFields | "location";
  code: ReportErrorCode;
  /** The fields that `isValid` reads. The rule is skipped while any of them is invalid. */
  inputs: (keyof ReportFields)[];
  isValid: (report: ReportFields) => boolean;
}

/** Returns the earliest `observedAt` that the form accepts at `now`, in epoch milliseconds. */
export function getEarliestObservationMs(now: Date): number {
  return new Date(now).setUTCFullYear(now.getUTCFullYear() - MAX_REPORT_AGE_YEARS);
}

function createRules(getNow: () => Date, tolerance: TimeTolerance): ReportRule[] {
  return [
    {
      field: "location",
      code: "locationOutsideCoast",
      inputs: ["lat", "lon"],
      isValid: ({ lat, lon }) => isWithinCoastLimit({ lat, lon }),
    },
    {
      field: "observedAt",
      code: "dateInFuture",
      inputs: ["observedAt"],
      isValid: ({ observedAt }) =>
        Date.parse(observedAt) <= getNow().getTime() + tolerance.futureMs,
    },
    {
      field: "observedAt",
      code: "dateTooOld",
      inputs: ["observedAt"],
      isValid: ({ observedAt }) =>
        Date.parse(observedAt) >= getEarliestObservationMs(getNow()) - tolerance.pastMs,
    },
    {
      field: "photoIds",
      code: "photoRequired",
      inputs: ["type", "photoIds"],
      isValid: ({ type, photoIds }) => type !== "archaeology" || photoIds.length > 0,
    },
    {
      field: "notes",
      code: "photoOrNotesRequired",
      inputs: ["type", "speciesId", "photoIds", "notes"],
      isValid: ({ type, speciesId, photoIds, notes }) =>
        type === "archaeology" || speciesId !== undefined || photoIds.length > 0 || notes !== "",
    },
  ];
}

/**
 * By default zod skips an object's checks once any field is missing; `when` narrows that to
 * `inputs`.
 */
function toCheck({ field, code, inputs, isValid }: ReportRule): z.core.$ZodCheck<ReportFields> {
  return z.refine<ReportFields>(isValid, {
    path: [field],
    error: code,
    when: ({ issues }) =>
      issues.every(
        ({ path = [] }) => path.length > 0 && !inputs.some((input) => input === path[0]),
      ),
  });
}

/**
 * Returns the form's errors by field; no keys if `values` is valid at `now`. Unknown keys are
 * ignored.
 */
export function validateReport(values: unknown, now: Date): ReportFieldErrors {
  const schema = reportFieldsSchema.check(
    ...createRules(() => now, FORM_TIME_TOLERANCE).map(toCheck),
  );
  return getReportFieldErrors(schema.safeParse(values).error?.issues ?? []);
}

/** Returns the server's schema: the form's rules with `SERVER_TIME_TOLERANCE`. */
export function createServerReportSchema(getNow: () => Date): typeof reportRequestSchema {
  return reportRequestSchema.check(...createRules(getNow, SERVER_TIME_TOLERANCE).map(toCheck));
}
