import { useSnapshot } from "valtio";

import { runInBackground } from "@/logging/logFailure";
import { checkIsOnline } from "@/network/connectionStore";

import { createReportApi } from "./queue/reportApi";
import { createReportQueue } from "./queue/reportQueue";
import { ReportRepository } from "./queue/reportRepository";
import { applyEdit, queueRevision, removePendingEdit, requeueFailure } from "./queue/transitions";
import type { Report, ReportValues } from "./report";
import { reportStorage } from "./reportStorage";

export const reportRepository = new ReportRepository(reportStorage);

export const reportQueue = createReportQueue({
  repository: reportRepository,
  api: createReportApi(),
  getNow: () => new Date(),
  checkIsOnline,
});

export function getReports(): readonly Report[] {
  return reportRepository.state.reports;
}

/** Returns every report on the phone, drafts included, in no particular order. */
export function useReports(): readonly Report[] {
  // The array is a ref(), so the snapshot holds the array itself.
  return useSnapshot(reportRepository.state).reports as readonly Report[];
}

/** Counts drafts too, because clearing the app's data would lose them. */
export function useUnsentReportCount(): number {
  return useReports().filter(({ status }) => status !== "sent").length;
}

export function useUnreadableReportCount(): number {
  return useSnapshot(reportRepository.state).unreadableCount;
}

export function triggerReportQueue(): void {
  runInBackground("process the report queue", reportQueue.processReports());
}

/** Keeps the queue from starting on a report until the returned function is called, or the pause expires. */
export function pauseUpload(localId: string): () => void {
  reportQueue.pauseReport(localId);
  return () => {
    reportQueue.resumeReport(localId);
    triggerReportQueue();
  };
}

/** Stores the unsubmitted `values` of the form that opened `baseReport`. */
export function saveDraft(baseReport: Report, values: ReportValues): Promise<void> {
  return reportRepository.saveEdit(baseReport, (report) => applyEdit(report, values, new Date()));
}

export function discardEdit(baseReport: Report): Promise<void> {
  return reportRepository.saveEdit(baseReport, removePendingEdit);
}

/** Queues valid `values` as the revision after `baseReport`. Resolves once stored, not once sent. */
export async function submitReport(baseReport: Report, values: ReportValues): Promise<void> {
  await reportRepository.saveEdit(baseReport, (report) =>
    queueRevision(report, values, new Date()),
  );
  reportQueue.resumeReport(baseReport.localId);
  triggerReportQueue();
}

export async function retryReport(localId: string): Promise<void> {
  await reportRepository.updateUploadState(localId, requeueFailure);
  triggerReportQueue();
}

/** Deletes the local copy only. */
export function deleteReport(localId: string): Promise<void> {
  return reportRepository.deleteReport(localId);
}

/** Deletes every report and photo on the phone, and aborts any upload. */
export function deleteAllReports(): Promise<void> {
  return reportRepository.deleteAllReports();
}
