import { DAY_MS, MINUTE_MS } from "../time/durations";

export const MIN_COUNT = 1;
export const MAX_COUNT = 9999;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_NAME_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_REPORT_AGE_YEARS = 1;
export const MAX_REPORT_JSON_BYTES = 64 * 1024;

export const MAX_PHOTO_COUNT = 5;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

/** How far `observedAt` may lie outside the year that ends now. */
export interface TimeTolerance {
  futureMs: number;
  pastMs: number;
}

export const FORM_TIME_TOLERANCE: TimeTolerance = { futureMs: 0, pastMs: 0 };

/** Allows for a phone whose clock is fast, and for the time that a report spends in the queue. */
export const SERVER_TIME_TOLERANCE: TimeTolerance = {
  futureMs: 10 * MINUTE_MS,
  pastMs: 30 * DAY_MS,
};
