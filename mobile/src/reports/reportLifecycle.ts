import { runInBackground } from "@/logging/logFailure";
import { onReconnect } from "@/network/connectionStore";
import { onForeground } from "@/services/appState";
import type { Unsubscribe } from "@/services/subscription";

import { recoverPendingPhotos } from "./form/photoFiles";
import { getNextRunDelayMs } from "./queue/retryPolicy";
import { getReports, reportQueue, reportRepository, triggerReportQueue } from "./reportStore";

export function loadReports(): Promise<void> {
  return reportRepository.loadReports();
}

export function processReportQueue(): Promise<void> {
  return reportQueue.processReports();
}

function startQueueTimer(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function runAndReschedule(): void {
    triggerReportQueue();
    timer = setTimeout(runAndReschedule, getNextRunDelayMs(getReports(), new Date()));
  }
  runAndReschedule();
  return () => clearTimeout(timer);
}

/** Runs the queue now, on its timer, on foreground and on reconnect. */
export function startReportQueue(): Unsubscribe[] {
  runInBackground("recover picked photos", recoverPendingPhotos());
  return [
    startQueueTimer(),
    onForeground(triggerReportQueue),
    onReconnect(() => runInBackground("retry reports", reportQueue.processAfterReconnect())),
  ];
}
