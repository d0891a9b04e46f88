import { photoUploadResponseSchema, reportResponseSchema } from "@glannau/core/reports/report";
import { SECOND_MS } from "@glannau/core/time/durations";

import { requestJson } from "@/network/apiClient";
import { getServices } from "@/services/services";

import { getRequestFields, type Report, type ReportPhoto } from "../report";
import { MissingPhotoError } from "./uploadError";

const REPORT_TIMEOUT_MS = 30 * SECOND_MS;
const PHOTO_TIMEOUT_MS = 120 * SECOND_MS;

/** Both requests are idempotent, and resolve only on the server's own acknowledgement. */
export interface ReportApi {
  /** Resolves to the report's `serverId`. */
  postReport(report: Report, signal: AbortSignal): Promise<string>;
  /** Sends one photo per request, because expo/fetch holds the whole body in memory. */
  postPhoto(serverId: string, photo: ReportPhoto, signal: AbortSignal): Promise<void>;
}

export function createReportApi({
  reportTimeoutMs = REPORT_TIMEOUT_MS,
  photoTimeoutMs = PHOTO_TIMEOUT_MS,
} = {}): ReportApi {
  return {
    async postReport(report, signal) {
      const { localId, revision } = report;
      const { serverId } = await requestJson(
        {
          method: "POST",
          path: "/reports",
          headers: { "content-type": "application/json" },
          body: JSON.stringify({ localId, revision, ...getRequestFields(report) }),
          timeoutMs: reportTimeoutMs,
          signal,
        },
        reportResponseSchema,
      );
      return serverId;
    },

    async postPhoto(serverId, { photoId, localUri }, signal) {
      const { files } = getServices();
      if (!files.hasFile(localUri)) throw new MissingPhotoError(`"${localUri}" does not exist`);

      const body = new FormData();
      body.append(photoId, files.getBlob(localUri));
      const path = `/reports/${encodeURIComponent(serverId)}/photos`;
      await requestJson(
        { method: "POST", path, body, timeoutMs: photoTimeoutMs, signal },
        photoUploadResponseSchema.refine(({ photoIds }) => photoIds.includes(photoId)),
      );
    },
  };
}
