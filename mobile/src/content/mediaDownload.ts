import { getMediaPaths } from "@glannau/core/content/media";
import { proxy, useSnapshot } from "valtio";

import { logFailure } from "@/logging/logFailure";
import { ApiError } from "@/network/apiClient";

import { getContent } from "./contentStore";
import { downloadMedia, isMediaDownloaded } from "./mediaFiles";

interface MediaDownload {
  status: "idle" | "downloading" | "failed";
  completedCount: number;
  totalCount: number;
}

const download = proxy<MediaDownload>({ status: "idle", completedCount: 0, totalCount: 0 });
let abortController: AbortController | undefined;

export function useMediaDownload(): Readonly<MediaDownload> {
  return useSnapshot(download);
}

/** Returns true if the server refused one file. Any other failure would recur for the next file. */
function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.failure.kind === "status";
}

/**
 * Downloads every published image that the phone lacks. Completed files survive a failure or a
 * cancellation.
 */
export async function startMediaDownload(): Promise<void> {
  if (download.status === "downloading") return;

  const mediaPaths = [...getMediaPaths(getContent())].filter((path) => !isMediaDownloaded(path));
  abortController = new AbortController();
  const { signal } = abortController;
  Object.assign(download, {
    status: "downloading",
    completedCount: 0,
    totalCount: mediaPaths.length,
  });

  for (const mediaPath of mediaPaths) {
    try {
      await downloadMedia(mediaPath, signal);
      if (signal.aborted) return;
      download.completedCount += 1;
    } catch (error) {
      if (signal.aborted) return;
      logFailure(`download ${mediaPath}`, error);
      if (!isRefusal(error)) break;
    }
  }
  download.status = download.completedCount === mediaPaths.length ? "idle" : "failed";
}

export function cancelMediaDownload(): void {
  abortController?.abort();
  download.status = "idle";
}
