// Every change of a report's status:
//
//   draft -> queued -> uploading -> sent
//              ^         ^    |
//              |         |    v
//              +-------- failed
//
// Submitting an edit queues the next revision from any status. A transition that does not apply
// returns its argument.
import type { Report, ReportValues } from "../report";
import { getNextAttemptAt } from "./retryPolicy";
import { isTransientError, type UploadErrorCode } from "./uploadError";

export function createDraft(localId: string, values: ReportValues, now: Date): Report {
  const editedAt = now.toISOString();
  return { ...values, localId, status: "draft", revision: 0, attemptCount: 0, editedAt };
}

/** Stores unsubmitted `values`. A submitted report keeps its status and the values to be sent. */
export function applyEdit(report: Report, values: ReportValues, now: Date): Report {
  if (report.status === "draft") return createDraft(report.localId, values, now);
  return { ...report, pendingEdit: values, editedAt: now.toISOString() };
}

export function removePendingEdit({ pendingEdit, ...report }: Report): Report {
  return report;
}

export function queueRevision(report: Report, values: ReportValues, now: Date): Report {
  return {
    ...createDraft(report.localId, values, now),
    serverId: report.serverId,
    hasUploadStarted: report.hasUploadStarted,
    status: "queued",
    revision: report.revision + 1,
  };
}

export function markUploading(report: Report): Report {
  if (report.status !== "queued" && report.status !== "failed") return report;
  return {
    ...report,
    status: "uploading",
    hasUploadStarted: true,
    error: undefined,
    nextAttemptAt: undefined,
  };
}

export function markPhotoStored(report: Report, photoId: string, remoteKey: string): Report {
  const photos = report.photos.map((photo) =>
    photo.photoId === photoId ? { ...photo, remoteKey } : photo,
  );
  return { ...report, photos };
}

export function markSent(report: Report): Report {
  return report.status === "uploading" ? { ...report, status: "sent" } : report;
}

export function markFailed(report: Report, error: UploadErrorCode, now: Date): Report {
  if (report.status !== "uploading") return report;

  const attemptCount = report.attemptCount + 1;
  const nextAttemptAt = getNextAttemptAt(attemptCount, error, now);
  return { ...report, status: "failed", error, attemptCount, nextAttemptAt };
}

function markQueued(report: Report): Report {
  return { ...report, status: "queued", error: undefined, nextAttemptAt: undefined };
}

/** The user's Retry, which also restarts the backoff. */
export function requeueFailure(report: Report): Report {
  return report.status === "failed" ? { ...markQueued(report), attemptCount: 0 } : report;
}

export function requeueTransientFailure(report: Report): Report {
  return report.status === "failed" && isTransientError(report.error) ? markQueued(report) : report;
}

/** For a report read from storage, where `uploading` means that the process was killed. */
export function requeueInterruptedUpload(report: Report): Report {
  return report.status === "uploading" ? markQueued(report) : report;
}
