import { MINUTE_MS, SECOND_MS } from "@glannau/core/time/durations";

import type { Report } from "../report";
import { isTransientError, type UploadErrorCode } from "./uploadError";

const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];

/** The OS can miss a reconnection, so the queue also polls. */
const POLL_INTERVAL_MS = 20 * SECOND_MS;

function getRetryDelayMs(attemptCount: number): number {
  return RETRY_DELAYS_MS[Math.min(attemptCount, RETRY_DELAYS_MS.length) - 1];
}

/** Returns when to retry after `attemptCount` failures, or undefined if only the user can retry. */
export function getNextAttemptAt(
  attemptCount: number,
  error: UploadErrorCode,
  now: Date,
): string | undefined {
  if (attemptCount > RETRY_DELAYS_MS.length && !isTransientError(error)) return undefined;
  return new Date(now.getTime() + getRetryDelayMs(attemptCount)).toISOString();
}

function isRetryDue({ status, nextAttemptAt, attemptCount }: Report, now: Date): boolean {
  if (status !== "failed" || nextAttemptAt === undefined) return false;

  const remainingMs = Date.parse(nextAttemptAt) - now.getTime();
  const wasClockSetBack = remainingMs > getRetryDelayMs(attemptCount);
  return remainingMs <= 0 || wasClockSetBack;
}

/** Queued reports come first, so that one that keeps timing out does not delay a new one. */
export function findDueReport(reports: readonly Report[], now: Date): Report | undefined {
  return (
    reports.find(({ status }) => status === "queued") ??
    reports.find((report) => isRetryDue(report, now))
  );
}

/** Returns the time until the earliest future retry, or `POLL_INTERVAL_MS` if that is shorter. */
export function getNextRunDelayMs(reports: readonly Report[], now: Date): number {
  const retryDelaysMs = reports
    .flatMap(({ nextAttemptAt }) => nextAttemptAt ?? [])
    .map((nextAttemptAt) => Date.parse(nextAttemptAt) - now.getTime())
    .filter((delayMs) => delayMs > 0);
  return Math.min(POLL_INTERVAL_MS, ...retryDelaysMs);
}
