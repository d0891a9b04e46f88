import { MINUTE_MS } from "@glannau/core/time/durations";

import { createSerialQueue } from "@/storage/serialQueue";

import type { Report } from "../report";
import { findDueReport } from "./retryPolicy";
import { requeueTransientFailure } from "./transitions";
import { type UploadDependencies, uploadReport } from "./uploadReport";

/** A pause expires, so that a form left open does not stop its report from being sent. */
const PAUSE_TIMEOUT_MS = 15 * MINUTE_MS;

interface QueueDependencies extends UploadDependencies {
  checkIsOnline: () => Promise<boolean>;
}

export interface ReportQueue {
  /** Uploads due reports, one at a time, until none is left or the phone is offline. */
  processReports(): Promise<void>;
  /** Like `processReports`, but transient failures do not wait for their `nextAttemptAt`. */
  processAfterReconnect(): Promise<void>;
  /** Starts no upload of the report for `PAUSE_TIMEOUT_MS`, or until `resumeReport`. Not stored. */
  pauseReport(localId: string): void;
  resumeReport(localId: string): void;
}

export function createReportQueue(dependencies: QueueDependencies): ReportQueue {
  const { repository, getNow, checkIsOnline } = dependencies;
  const enqueueRun = createSerialQueue();
  const pauseTimesMs = new Map<string, number>();

  function isPaused({ localId }: Report, now: Date): boolean {
    const pausedAtMs = pauseTimesMs.get(localId);
    // The absolute difference also ends a pause when the clock is set back.
    return pausedAtMs !== undefined && Math.abs(now.getTime() - pausedAtMs) < PAUSE_TIMEOUT_MS;
  }

  function findNextReport(): Report | undefined {
    const now = getNow();
    const unpausedReports = repository.state.reports.filter((report) => !isPaused(report, now));
    return findDueReport(unpausedReports, now);
  }

  async function uploadDueReports(): Promise<void> {
    while (findNextReport() && (await checkIsOnline())) {
      // The user may have paused or deleted a report during the network check.
      const report = findNextReport();
      if (report) await uploadReport(report.localId, dependencies);
    }
  }

  return {
    processReports: () => enqueueRun(uploadDueReports),
    // Enqueued whole, so that it also retries an upload that the disconnection is about to fail.
    processAfterReconnect: () =>
      enqueueRun(async () => {
        const failedReports = repository.state.reports.filter(({ status }) => status === "failed");
        for (const { localId } of failedReports) {
          await repository.updateUploadState(localId, requeueTransientFailure);
        }
        await uploadDueReports();
      }),
    pauseReport: (localId) => void pauseTimesMs.set(localId, getNow().getTime()),
    resumeReport: (localId) => void pauseTimesMs.delete(localId),
  };
}
