import type { LatLon } from "@glannau/core/geo/geometry";
import { REPORT_TYPES, SITE_CONDITIONS } from "@glannau/core/reports/report";
import { z } from "zod";

import { UPLOAD_ERROR_CODES } from "./queue/uploadError";

/** Relative to the documents directory. */
export const PHOTO_DIRECTORY = "report-photos";

const reportPhotoSchema = z.object({
  photoId: z.string(),
  /** Relative to the documents directory, whose absolute path changes when iOS updates the app. */
  localUri: z.string(),
  /** `<serverId>/<photoId>`, once the server has acknowledged the photo. */
  remoteKey: z.string().optional(),
});

/** The form's values. It checks only their types, because a draft is stored before it is valid. */
const reportValuesSchema = z.object({
  type: z.enum(REPORT_TYPES),
  speciesId: z.string().optional(),
  siteId: z.string().optional(),
  /** True if the user chose "Not sure" or "A new site", as opposed to choosing nothing yet. */
  isUnidentified: z.boolean().default(false),
  observedAt: z.iso.datetime(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  /** Absent for a position chosen on the map. */
  accuracyM: z.number().optional(),
  count: z.number().optional(),
  condition: z.enum(SITE_CONDITIONS).optional(),
  notes: z.string(),
  photos: z.array(reportPhotoSchema),
  contactName: z.string(),
  contactEmail: z.string(),
  consent: z.boolean(),
});

export const reportSchema = reportValuesSchema.extend({
  localId: z.string(),
  serverId: z.string().optional(),
  status: z.enum(["draft", "queued", "uploading", "sent", "failed"]),
  error: z.enum(UPLOAD_ERROR_CODES).optional(),
  /** The number of submissions: 0 for a draft. */
  revision: z.int(),
  /** The number of failed attempts since the user last submitted or retried. */
  attemptCount: z.int().default(0),
  /** True once any revision has started to upload. The server may then hold it, even with no `serverId`. */
  hasUploadStarted: z.boolean().optional(),
  /** Absent if no automatic retry is due. */
  nextAttemptAt: z.iso.datetime().optional(),
  editedAt: z.iso.datetime(),
  /** The form's values while a submitted report is being edited. The queue never sends them. */
  pendingEdit: reportValuesSchema.optional(),
});

export type ReportPhoto = z.infer<typeof reportPhotoSchema>;
export type ReportValues = z.infer<typeof reportValuesSchema>;
export type Report = z.infer<typeof reportSchema>;
export type ReportStatus = Report["status"];

/** Returns the values that the form opens with. */
export function getFormValues(report: Report): ReportValues {
  return reportValuesSchema.parse(report.pendingEdit ?? report);
}

/** Returns undefined for a draft that has no position yet. */
export function getReportPoint({ lat, lon }: ReportValues): LatLon | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

/** Returns the input of `validateReport` and of `POST /reports`, without the fields of other types. */
export function getRequestFields(values: ReportValues): Record<string, unknown> {
  const { speciesId, count, siteId, condition, photos, isUnidentified, ...commonFields } =
    reportValuesSchema.parse(values);
  return {
    ...commonFields,
    ...(values.type === "archaeology" ? { siteId, condition } : { speciesId, count }),
    photoIds: photos.map(({ photoId }) => photoId),
  };
}
