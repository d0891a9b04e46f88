/** Epoch milliseconds; `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}
