/** The largest body that an editor or a records centre may upload. */
export const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;

/**
 * Requests a minute from one address. A mobile carrier puts many phones behind one address: this
 * lets 200 of them each send a report with five photos in the same minute.
 */
export const DEFAULT_RATE_LIMIT_PER_MINUTE = 1200;

/** Formats a limit of whole kilobytes or megabytes, such as "64 KB" or "10 MB". */
export function formatByteLimit(byteCount: number): string {
  const kilobyteCount = byteCount / 1024;
  return kilobyteCount < 1024 ? `${kilobyteCount} KB` : `${kilobyteCount / 1024} MB`;
}
